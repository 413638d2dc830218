import {listDoneLifts} from '@chalkspot/core/workouts/draft';
import {appendSet, numberSets} from '@chalkspot/core/workouts/draftEdits';
import type {SummariesByExercise} from '@chalkspot/core/workouts/overlay';
import {findNewRecords} from '@chalkspot/core/workouts/records';
import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {v4 as createUuid} from 'uuid';
import {useShallow} from 'zustand/react/shallow';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import type {ExercisesById} from '../../../queries/workouts';
import type {DraftState} from '../../../stores/workouts/draftStore';
import {spacing} from '../../../theme';
import {getExerciseName} from '../format';
import {useDraftState, useEditor} from './EditorContext';
import ExerciseHeader from './ExerciseHeader';
import SetColumns from './SetColumns';
import SetRow from './SetRow';

interface Props {
  entryId: string;
  exercises: ExercisesById;
  /** The history to compare with. Without it, no row shows last time or a trophy. */
  summaries?: SummariesByExercise;
}

/** Returns the sets that hold a new record, across every entry of the exercise. */
const selectRecordSetIds = (
  {draft}: DraftState,
  exerciseId: string | undefined,
  summaries: SummariesByExercise | undefined,
): string[] => {
  if (!draft || !exerciseId || !summaries) {
    return [];
  }
  const sets = draft.entries.flatMap(entry =>
    entry.exerciseId === exerciseId ? entry.sets : [],
  );
  return findNewRecords(
    summaries.get(exerciseId)?.bestLifts ?? [],
    listDoneLifts(sets),
  ).map(({lift}) => lift.id);
};

const AddSetButton = memo(
  ({
    entryId,
    exerciseName,
  }: {
    entryId: string;
    exerciseName: string;
  }): React.JSX.Element => {
    const {t, store, showLimitError} = useEditor();
    return (
      <Button
        variant="text"
        isCompact
        icon="plus"
        label={t('workouts.logger.addSet')}
        accessibilityLabel={t('workouts.logger.addSetTo', {
          exercise: exerciseName,
        })}
        onPress={() =>
          showLimitError(
            store.editEntry(entryId, current =>
              appendSet(current, createUuid()),
            ),
          )
        }
      />
    );
  },
);

/** Subscribes to its own entry, so an edit in another card does not render it. */
const ExerciseCard = ({
  entryId,
  exercises,
  summaries,
}: Props): React.JSX.Element | null => {
  const {t} = useEditor();
  const entry = useDraftState(({draft}) =>
    draft?.entries.find(({id}) => id === entryId),
  );
  const recordSetIds = useDraftState(
    useShallow(state =>
      selectRecordSetIds(state, entry?.exerciseId, summaries),
    ),
  );
  if (!entry) {
    return null;
  }
  const {exerciseId, target, note, sets} = entry;
  const exerciseName =
    entry.exerciseName ?? getExerciseName(t, exercises, exerciseId);
  const lastSets = summaries?.get(exerciseId)?.lastResult?.sets ?? [];
  return (
    <Card style={styles.card}>
      <ExerciseHeader
        entryId={entryId}
        exerciseName={exerciseName}
        target={target}
        note={note}
      />
      <SetColumns />
      {numberSets(sets, lastSets).map(numberedSet => (
        <SetRow
          key={numberedSet.set.id}
          {...numberedSet}
          entryId={entryId}
          exerciseId={exerciseId}
          exerciseName={exerciseName}
          isBarbell={exercises.get(exerciseId)?.equipment === 'barbell'}
          isRecord={recordSetIds.includes(numberedSet.set.id)}
        />
      ))}
      <AddSetButton entryId={entryId} exerciseName={exerciseName} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {padding: 0, paddingBottom: spacing.xs, gap: 0},
});

export default memo(ExerciseCard);
