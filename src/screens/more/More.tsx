import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import MenuRow from '../../components/MenuRow';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import {useAppNavigation} from '../../components/useAppNavigation';
import SignOutButton from '../auth/SignOutButton';
import BillingMenuRow from '../billing/BillingMenuRow';
import DocumentsMenuRow from '../documents/DocumentsMenuRow';
import MemberSummary from '../profile/MemberSummary';

const More = (): React.JSX.Element => {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  return (
    <Screen title={t('common.tabs.more')}>
      <ScrollContent>
        <MemberSummary
          action={
            <Button
              isCompact
              label={t('profile.edit')}
              onPress={() => navigate('Profile')}
            />
          }
        />
        <MenuRow
          icon="card-account-details-outline"
          label={t('membership.title')}
          onPress={() => navigate('Membership')}
        />
        <BillingMenuRow />
        <MenuRow
          icon="inbox-outline"
          label={t('more.inbox')}
          onPress={() => navigate('Inbox')}
        />
        <DocumentsMenuRow />
        <MenuRow
          icon="star-outline"
          label={t('more.reviewGym')}
          onPress={() => navigate('Review')}
        />
        <MenuRow
          icon="bell-cog-outline"
          label={t('more.notificationSettings')}
          onPress={() => navigate('NotificationSettings')}
        />
        <MenuRow
          icon="shield-lock-outline"
          label={t('auth.security.title')}
          onPress={() => navigate('Security')}
        />
        <SignOutButton />
      </ScrollContent>
    </Screen>
  );
};

export default More;
