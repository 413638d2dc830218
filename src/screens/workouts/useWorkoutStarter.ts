import type {Draft} from '@chalkspot/core/workouts/draft';
import {
  copyEntries,
  createBlankDraft,
  createCorrectionDraft,
} from '@chalkspot/core/workouts/draftCreation';
import type {ProgramDay} from '@chalkspot/core/workouts/programSchemas';
import type {WorkoutContent} from '@chalkspot/core/workouts/workoutSchemas';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import {useAppNavigation} from '../../components/useAppNavigation';
import {useSession} from '../../contexts/SessionContext';
import {useToast} from '../../contexts/ToastContext';
import {useExercises} from '../../queries/workouts';
import type {DraftSlot} from '../../routes';
import {useEntryFactory} from './useEntryFactory';

const EDITORS = {
  active: {screen: 'WorkoutLogger', conflictKey: 'workouts.start.alreadyOpen'},
  correction: {
    screen: 'WorkoutCorrection',
    conflictKey: 'workouts.correction.alreadyOpen',
  },
} as const;

/** Each function opens an editor. A draft with edits is resumed, never replaced. */
interface WorkoutStarter {
  startBlank(): void;
  startProgramDay(day: ProgramDay): void;
  startRepeat(workout: WorkoutContent): void;
  startCorrection(workout: WorkoutContent): void;
}

export const useWorkoutStarter = (): WorkoutStarter => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {showToast} = useToast();
  const {drafts} = useSession().workouts;
  const {exercises} = useExercises();
  const buildEntry = useEntryFactory();

  const openEditor = (slot: DraftSlot, draft: Draft): void => {
    const openDraft = drafts[slot].getState().draft;
    if (!openDraft?.isEdited) {
      const entries = draft.entries.map(entry => ({
        ...entry,
        exerciseName: exercises.get(entry.exerciseId)?.name,
      }));
      drafts[slot].setDraft({...draft, entries});
    } else if (openDraft.id !== draft.id) {
      showToast({tone: 'info', message: t(EDITORS[slot].conflictKey)});
    }
    navigation.navigate(EDITORS[slot].screen);
  };
  const startWorkout = (content: Partial<Draft>): void =>
    openEditor('active', {
      ...createBlankDraft(createUuid(), new Date()),
      ...content,
    });

  return {
    startBlank: () => startWorkout({}),
    startProgramDay: day =>
      startWorkout({
        title: day.title,
        programDayId: day.id,
        entries: day.exercises.map(({exerciseId, sets, reps, weightKg}) =>
          buildEntry(exerciseId, {sets, reps, weightKg}),
        ),
      }),
    startRepeat: workout =>
      startWorkout({
        title: workout.title,
        entries: copyEntries(workout, createUuid),
      }),
    startCorrection: workout =>
      openEditor('correction', createCorrectionDraft(workout)),
  };
};
