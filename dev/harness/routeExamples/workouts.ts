import {randomUUID} from 'node:crypto';
import {HOUR_MS} from '@chalkspot/core/time';
import {
  workoutOfficeRoutes,
  workoutRoutes,
} from '@chalkspot/core/workouts/contract';
import type {OfficeProgram} from '@chalkspot/core/workouts/programSchemas';
import type {WorkoutContent} from '@chalkspot/core/workouts/workoutSchemas';
import {buildTestWorkout, putProgram, putWorkout} from '../workouts';
import {defineEmptyExample, defineExample, type Scenario} from './example';

const buildExerciseInput = (): {
  params: {id: string};
  body: {name: string};
} => ({
  params: {id: randomUUID()},
  body: {name: 'Sled push'},
});

const createExercise = async ({member}: Scenario): Promise<string> =>
  (await member.callRoute(workoutRoutes.putExercise, buildExerciseInput())).id;

const buildWorkout = ({now}: Scenario, exerciseId: string): WorkoutContent => {
  const entryId = randomUUID();
  return buildTestWorkout([['Sled push', 100, 5, {exerciseId, entryId}]], {
    title: 'Lower body',
    startedAt: new Date(now.getTime() - HOUR_MS).toISOString(),
    entries: [
      {
        id: entryId,
        note: 'Low handles',
        target: {sets: 1, reps: 5, weightKg: 100},
      },
    ],
  });
};

const prepareLoggedExercise = async (
  scenario: Scenario,
): Promise<{params: {id: string}; query: object}> => {
  const id = await createExercise(scenario);
  await putWorkout(scenario.member, buildWorkout(scenario, id));
  return {params: {id}, query: {}};
};

const prepareWorkout = async (
  scenario: Scenario,
): Promise<{params: {id: string}}> => {
  const workout = buildWorkout(scenario, await createExercise(scenario));
  await putWorkout(scenario.member, workout);
  return {params: {id: workout.id}};
};

const prepareProgramBody = async ({
  office,
  member,
}: Scenario): Promise<OfficeProgram> => {
  const {id: exerciseId} = await office.callRoute(
    workoutOfficeRoutes.putExercise,
    buildExerciseInput(),
  );
  const exercises = [
    {id: randomUUID(), exerciseId, sets: 3, reps: 5, weightKg: 80},
  ];
  return {
    memberId: member.id,
    title: 'Strength block',
    assignedBy: 'Dara Quinn',
    days: [{id: randomUUID(), title: 'Lower body', exercises}],
  };
};

const prepareProgram = async (
  scenario: Scenario,
): Promise<{params: {id: string}}> => {
  const {id} = await putProgram(
    scenario.office,
    await prepareProgramBody(scenario),
  );
  return {params: {id}};
};

export const workoutExamples = [
  defineEmptyExample(workoutRoutes.listExercises, createExercise),
  defineExample(workoutRoutes.putExercise, async () => buildExerciseInput()),
  defineExample(workoutRoutes.listExerciseResults, prepareLoggedExercise),
  defineExample(workoutRoutes.listExerciseProgress, prepareLoggedExercise),
  defineEmptyExample(workoutRoutes.listExerciseSummaries, prepareWorkout),
  defineEmptyExample(workoutRoutes.listRecords, prepareWorkout),
  defineEmptyExample(workoutRoutes.listPrograms, prepareProgram),
  defineEmptyExample(workoutRoutes.listWorkouts, prepareWorkout),
  defineEmptyExample(workoutRoutes.listTrendWorkouts, prepareWorkout),
  defineEmptyExample(workoutRoutes.exportWorkouts, prepareWorkout),
  defineExample(workoutRoutes.getWorkout, prepareWorkout),
  defineExample(workoutRoutes.putWorkout, async scenario => {
    const {id, ...body} = buildWorkout(
      scenario,
      await createExercise(scenario),
    );
    return {params: {id}, body: {...body, date: undefined}};
  }),
  defineExample(workoutRoutes.deleteWorkout, prepareWorkout),
  defineEmptyExample(workoutOfficeRoutes.listExercises, ({office}) =>
    office.callRoute(workoutOfficeRoutes.putExercise, buildExerciseInput()),
  ),
  defineExample(workoutOfficeRoutes.putExercise, async () =>
    buildExerciseInput(),
  ),
  defineExample(workoutOfficeRoutes.putProgram, async scenario => ({
    params: {id: randomUUID()},
    body: await prepareProgramBody(scenario),
  })),
  defineExample(workoutOfficeRoutes.deleteProgram, prepareProgram),
];
