import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import {useIsOffline} from '../../contexts/RuntimeContext';
import {useSession} from '../../contexts/SessionContext';
import {useWorkoutQueueItem} from '../../queries/workouts';
import {retryParkedUploads} from '../../tasks/uploads/uploader';

const SyncNotice = ({workoutId}: {workoutId: string}): React.JSX.Element => {
  const {t} = useTranslation();
  const session = useSession();
  const isOffline = useIsOffline();
  const queueItem = useWorkoutQueueItem(workoutId);
  if (!queueItem) {
    return (
      <Notice
        tone="good"
        icon="cloud-check-outline"
        message={t('workouts.sync.syncedHint')}
      />
    );
  }
  if (queueItem.refusalMessage === null) {
    return (
      <Notice
        tone="info"
        icon={isOffline ? 'cloud-off-outline' : 'cloud-upload-outline'}
        message={t(
          isOffline ? 'workouts.sync.offlineHint' : 'workouts.sync.waitingHint',
        )}
      />
    );
  }
  return (
    <>
      <Notice
        tone="bad"
        message={t('workouts.sync.refusedHint', {
          reason: queueItem.refusalMessage,
        })}
      />
      <Button
        variant="secondary"
        needsConnection
        label={t('common.retry')}
        onPress={() => retryParkedUploads(session)}
      />
    </>
  );
};

export default SyncNotice;
