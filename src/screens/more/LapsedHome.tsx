import {useTranslation} from 'react-i18next';
import Card from '../../components/Card';
import DetailRow from '../../components/DetailRow';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import Text from '../../components/Text';
import {useGym} from '../../queries/gyms';
import SignOutButton from '../auth/SignOutButton';
import BillingMenuRow from '../billing/BillingMenuRow';
import MembershipCard from '../membership/MembershipCard';

const LapsedHome = (): React.JSX.Element => {
  const {t} = useTranslation();
  const {name, contactPhone, contactEmail} = useGym();
  return (
    <Screen title={name}>
      <ScrollContent>
        <Notice tone="warning" message={t('auth.noMembership')} />
        <MembershipCard />
        <Card>
          <Text>{t('more.readOnlyHint')}</Text>
          {contactPhone !== null && (
            <DetailRow label={t('more.contactPhone')} value={contactPhone} />
          )}
          {contactEmail !== null && (
            <DetailRow label={t('more.contactEmail')} value={contactEmail} />
          )}
        </Card>
        <BillingMenuRow />
        <SignOutButton />
      </ScrollContent>
    </Screen>
  );
};

export default LapsedHome;
