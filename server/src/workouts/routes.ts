import {
  workoutOfficeRoutes,
  workoutRoutes,
} from '@chalkspot/core/workouts/contract';
import type {ServerContext} from '../context';
import type {Router} from '../http/router';
import {exportWorkouts} from './csvExport';
import {listExerciseProgress, listExerciseResults} from './exerciseResults';
import {listExercises, saveExercise} from './exercises';
import {getWorkout, listTrendWorkouts, listWorkouts} from './history';
import {deleteProgram, listPrograms, saveProgram} from './programs';
import {listExerciseSummaries, listPersonalRecords} from './records';
import {readWithRevision} from './revisions';
import {deleteWorkout, saveWorkout} from './workoutWrites';

export const registerWorkoutRoutes = (
  router: Router,
  {database: {db}}: ServerContext,
): void => {
  router.addRoute(workoutRoutes.listExercises, ({caller}) =>
    listExercises(db, caller),
  );
  router.addRoute(workoutRoutes.putExercise, ({caller, params, body}) =>
    saveExercise(db, caller, params.id, body),
  );
  router.addRoute(
    workoutRoutes.listExerciseResults,
    ({caller, params, query}) =>
      readWithRevision(db, caller.memberId, () =>
        listExerciseResults(db, caller, params.id, query.cursor),
      ),
  );
  router.addRoute(workoutRoutes.listExerciseProgress, ({caller, params}) =>
    readWithRevision(db, caller.memberId, () =>
      listExerciseProgress(db, caller, params.id),
    ),
  );
  router.addRoute(workoutRoutes.listExerciseSummaries, ({caller}) =>
    readWithRevision(db, caller.memberId, () =>
      listExerciseSummaries(db, caller),
    ),
  );
  router.addRoute(workoutRoutes.listRecords, ({caller}) =>
    listPersonalRecords(db, caller),
  );
  router.addRoute(workoutRoutes.listPrograms, ({caller: {memberId}}) =>
    readWithRevision(db, memberId, () => listPrograms(db, memberId)),
  );
  router.addRoute(workoutRoutes.listWorkouts, ({caller: {memberId}, query}) =>
    readWithRevision(db, memberId, () =>
      listWorkouts(db, memberId, query.cursor),
    ),
  );
  router.addRoute(workoutRoutes.listTrendWorkouts, ({caller}) =>
    readWithRevision(db, caller.memberId, () => listTrendWorkouts(db, caller)),
  );
  router.addRoute(workoutRoutes.exportWorkouts, async ({caller}) =>
    exportWorkouts(db, caller),
  );
  router.addRoute(workoutRoutes.getWorkout, ({caller, params}) =>
    getWorkout(db, caller.memberId, params.id),
  );
  router.addRoute(workoutRoutes.putWorkout, ({caller, params, body}) =>
    saveWorkout(db, caller, params.id, body),
  );
  router.addRoute(workoutRoutes.deleteWorkout, ({caller, params}) =>
    deleteWorkout(db, caller, params.id),
  );

  router.addRoute(workoutOfficeRoutes.listExercises, ({caller}) =>
    listExercises(db, caller),
  );
  router.addRoute(workoutOfficeRoutes.putExercise, ({caller, params, body}) =>
    saveExercise(db, caller, params.id, body),
  );
  router.addRoute(workoutOfficeRoutes.putProgram, ({caller, params, body}) =>
    saveProgram(db, caller.gymId, params.id, body),
  );
  router.addRoute(workoutOfficeRoutes.deleteProgram, ({caller, params}) =>
    deleteProgram(db, caller.gymId, params.id),
  );
};
