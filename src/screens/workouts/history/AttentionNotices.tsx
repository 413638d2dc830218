import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import Notice from '../../../components/Notice';
import {useAppNavigation} from '../../../components/useAppNavigation';
import {useSession} from '../../../contexts/SessionContext';
import {formatWorkoutDate} from '../format';

/** Links to an unsaved correction and to the first parked workout, either of which may be far down History. */
const AttentionNotices = (): React.JSX.Element => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {workouts, uploadQueue} = useSession();
  const correctionDate = useStore(workouts.drafts.correction, ({draft}) =>
    draft?.isEdited ? draft.date : undefined,
  );
  const [parkedWorkout] = useStore(uploadQueue.items).flatMap(
    ({upload, refusalMessage}) =>
      upload.kind === 'workout' && refusalMessage !== null
        ? upload.workout
        : [],
  );
  return (
    <>
      {correctionDate !== undefined && (
        <Notice
          tone="warning"
          icon="pencil-outline"
          message={t('workouts.correction.pending', {
            date: formatWorkoutDate(correctionDate),
          })}
          onPress={() => navigation.navigate('WorkoutCorrection')}
        />
      )}
      {parkedWorkout && (
        <Notice
          tone="bad"
          message={t('workouts.sync.refusedOn', {
            date: formatWorkoutDate(parkedWorkout.date),
          })}
          onPress={() =>
            navigation.navigate('WorkoutDetail', {id: parkedWorkout.id})
          }
        />
      )}
    </>
  );
};

export default AttentionNotices;
