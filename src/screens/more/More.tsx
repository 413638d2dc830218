import {useTranslation} from 'react-i18next';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import {useGym} from '../../queries/gyms';
import {useMember} from '../../queries/profile';
import SignOutButton from '../auth/SignOutButton';
import BillingMenuRow from '../billing/BillingMenuRow';

const More = (): React.JSX.Element => {
  const {t} = useTranslation();
  const member = useMember();
  const gym = useGym();
  return (
    <Screen title={t('common.tabs.more')}>
      <ScrollContent>
        <ListRow title={member.name} subtitle={gym.name} />
        <BillingMenuRow />
        <SignOutButton />
      </ScrollContent>
    </Screen>
  );
};

export default More;
