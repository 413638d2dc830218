import type {
  Exercise,
  ExerciseResult,
} from '@chalkspot/core/workouts/exerciseSchemas';
import type {ProgramProgress} from '@chalkspot/core/workouts/programs';
import type {ProgramDay} from '@chalkspot/core/workouts/programSchemas';
import type {
  WorkoutContent,
  WorkoutListItem,
} from '@chalkspot/core/workouts/workoutSchemas';
import type {GeneratedAlways, JSONColumnType} from 'kysely';

export interface WorkoutTables {
  exercises: Exercise & {
    gymId: string | null;
    ownerId: GeneratedAlways<string | null>;
  };
  programs: {
    id: string;
    sequenceNumber: GeneratedAlways<number>;
    gymId: string;
    memberId: string;
    title: string;
    assignedBy: string;
    progress: JSONColumnType<ProgramProgress>;
    days: JSONColumnType<ProgramDay[]>;
  };
  workoutRevisions: {memberId: string; revision: number};
  workouts: WorkoutListItem & {
    revision: number;
    sets: JSONColumnType<WorkoutContent['sets']>;
    entries: JSONColumnType<WorkoutContent['entries']>;
  };
  deletedWorkouts: {memberId: string; id: string; revision: number | null};
  exerciseResults: Omit<ExerciseResult, 'sets'> & {
    memberId: string;
    estimateScore: number;
    weightScore: number;
    repsScore: number;
    sets: JSONColumnType<ExerciseResult['sets']>;
  };
}
