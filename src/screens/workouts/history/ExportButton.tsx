import {workoutRoutes} from '@chalkspot/core/workouts/contract';
import {getLocalDate} from '@chalkspot/core/time';
import {useTranslation} from 'react-i18next';
import Button from '../../../components/Button';
import {useSession} from '../../../contexts/SessionContext';
import {useToast} from '../../../contexts/ToastContext';
import {useShareFile} from '../../../queries/files';
import {flushUploadQueue} from '../../../tasks/uploads/uploader';

const ExportButton = (): React.JSX.Element => {
  const {t} = useTranslation();
  const session = useSession();
  const {showToast} = useToast();
  const shareFile = useShareFile(workoutRoutes.exportWorkouts);

  const exportWorkouts = async (): Promise<void> => {
    await flushUploadQueue(session);
    await shareFile.mutateAsync({
      input: {},
      fileName: t('workouts.history.exportFileName', {
        date: getLocalDate(new Date()),
      }),
    });
    if (
      session.uploadQueue.items
        .getState()
        .some(item => item.upload.kind === 'workout')
    ) {
      showToast({
        tone: 'warning',
        message: t('workouts.history.exportIncomplete'),
      });
    }
  };
  return (
    <Button
      variant="text"
      isCompact
      needsConnection
      label={t('workouts.history.export')}
      accessibilityLabel={t('workouts.history.exportLabel')}
      onPress={exportWorkouts}
    />
  );
};

export default ExportButton;
