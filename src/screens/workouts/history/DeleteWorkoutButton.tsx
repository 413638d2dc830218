import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../../components/Button';
import ConfirmSheet from '../../../components/ConfirmSheet';
import {useAppNavigation} from '../../../components/useAppNavigation';
import {useSession} from '../../../contexts/SessionContext';
import {useToast} from '../../../contexts/ToastContext';
import {submitUpload} from '../../../tasks/uploads/uploader';

const DeleteWorkoutButton = ({
  workoutId,
}: {
  workoutId: string;
}): React.JSX.Element => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const session = useSession();
  const {showToast} = useToast();
  const [isConfirming, setIsConfirming] = useState(false);

  const deleteWorkout = async (): Promise<void> => {
    if (await submitUpload(session, {kind: 'workoutDeletion', workoutId})) {
      const {correction} = session.workouts.drafts;
      if (correction.getState().draft?.id === workoutId) {
        correction.setDraft(null);
      }
      navigation.goBack();
      showToast({tone: 'good', message: t('workouts.detail.deleted')});
    } else {
      showToast({tone: 'bad', message: t('workouts.storeFailed')});
    }
  };
  return (
    <>
      <Button
        variant="text"
        icon="trash-can-outline"
        label={t('workouts.detail.delete')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('workouts.detail.deleteTitle')}
          message={t('workouts.detail.deleteHint')}
          confirmButton={{
            variant: 'danger',
            label: t('workouts.detail.delete'),
            onPress: deleteWorkout,
          }}
          dismissLabel={t('workouts.detail.keep')}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};

export default DeleteWorkoutButton;
