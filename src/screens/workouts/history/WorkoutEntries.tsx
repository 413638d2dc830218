import {findHeldRecord} from '@chalkspot/core/workouts/records';
import {listEntries} from '@chalkspot/core/workouts/results';
import type {WorkoutContent} from '@chalkspot/core/workouts/workoutSchemas';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {useDeferredItems} from '../../../components/useDeferredItems';
import {useExercises, useExerciseSummaries} from '../../../queries/workouts';
import {getExerciseName} from '../format';
import DeleteWorkoutButton from './DeleteWorkoutButton';
import EntryCard from './EntryCard';

const INITIAL_CARD_COUNT = 3;

/** A card for each exercise of `workout`, then its Delete button. */
const WorkoutEntries = ({
  workout,
}: {
  workout: WorkoutContent;
}): React.JSX.Element => {
  const {t} = useTranslation();
  const {exercises} = useExercises();
  const {summaries} = useExerciseSummaries();
  const entries = useDeferredItems(listEntries(workout), INITIAL_CARD_COUNT);
  return (
    <>
      {entries.map(entry => (
        <EntryCard
          key={entry.id}
          entry={entry}
          exerciseName={getExerciseName(t, exercises, entry.exerciseId)}
          record={findHeldRecord(summaries.get(entry.exerciseId), workout.id)}
        />
      ))}
      <DeleteWorkoutButton workoutId={workout.id} />
    </>
  );
};

export default memo(WorkoutEntries);
