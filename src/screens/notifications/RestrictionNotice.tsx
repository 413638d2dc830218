import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import {useSession} from '../../contexts/SessionContext';
import {useToast} from '../../contexts/ToastContext';
import {useNotificationRestriction} from '../../queries/notifications';

const RestrictionNotice = (): React.JSX.Element | null => {
  const {t} = useTranslation();
  const {notifier} = useSession().services;
  const {showErrorToast} = useToast();
  const restriction = useNotificationRestriction();
  if (restriction === null) {
    return null;
  }
  return (
    <>
      <Notice
        tone="warning"
        message={t(
          `notifications.settings.restrictions.${restriction}.message`,
        )}
      />
      <Button
        variant="secondary"
        label={t(`notifications.settings.restrictions.${restriction}.action`)}
        onPress={() => notifier.openSettings(restriction).catch(showErrorToast)}
      />
    </>
  );
};

export default RestrictionNotice;
