import {workoutRoutes} from '@chalkspot/core/workouts/contract';
import {computeProgress} from '@chalkspot/core/workouts/programs';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {createFakeServices} from '../../dev/fakes/fakeServices';
import {addWorkoutFixtures} from '../../dev/fakes/fixtures/workouts';
import {buildTestProgram, buildTestWorkout} from '../../dev/harness/workouts';
import {renderSignedInApp} from '../support/app';
import {
  createServicesWithHistory,
  listWeights,
  pressControl,
  refuseRoute,
  renderLogger,
  restartApp,
  typeInField,
} from '../support/workouts';

const HISTORY = [
  buildTestWorkout([['Bench press', 400, 5]], {title: 'Mistyped'}),
  buildTestWorkout(
    [
      ['Bench press', 100, 5],
      ['Bench press', 90, 5],
    ],
    {title: 'Push', startedAt: '2026-12-28T17:00:00Z'},
  ),
];

const openView = async name => {
  fireEvent.press(screen.getByRole('tab', {name: 'Workouts'}));
  await pressControl(name);
};

const finishBenchWorkout = async () => {
  for (const name of ['Bench press set 1 done', 'Finish', 'Done']) {
    await pressControl(name);
  }
};

test('an acknowledged workout keeps its row and record after an offline restart before any refetch', async () => {
  const started = await renderLogger([['Bench press', 100, 5]]);
  refuseRoute(started.services, workoutRoutes.listExerciseSummaries, 503);
  refuseRoute(started.services, workoutRoutes.listWorkouts, 503);
  await finishBenchWorkout();

  act(() => started.services.setConnected(false));
  await restartApp(started);
  await openView('History');

  expect(screen.getByLabelText('Synced')).toBeOnTheScreen();
  expect(
    screen.getByText('Bench press: 116.7 kg estimated 1RM'),
  ).toBeOnTheScreen();
});

test('a refused workout stays in view with its reason until a retry succeeds', async () => {
  const {services} = await renderLogger([['Bench press', 100, 5]]);
  refuseRoute(
    services,
    workoutRoutes.putWorkout,
    404,
    'not_found',
    'We couldn’t find that exercise.',
  );
  await finishBenchWorkout();
  await openView('History');
  await pressControl('Couldn’t sync · We couldn’t find that exercise.');

  addWorkoutFixtures(services.api);
  await pressControl('Try again');

  expect(screen.getByText('Synced with your gym.')).toBeOnTheScreen();
});

test('a record lowered offline is marked provisional', async () => {
  const {services} = await renderSignedInApp(
    createServicesWithHistory(HISTORY),
  );
  act(() => services.setConnected(false));
  await openView('History');
  await pressControl('Mistyped');
  await pressControl('Edit workout');
  await typeInField('Bench press set 1 weight', '40');

  for (const name of ['Save', 'Back', 'Records']) {
    await pressControl(name);
  }

  expect(screen.getByText('116.7 kg')).toBeOnTheScreen();
  expect(screen.getByText('Provisional')).toBeOnTheScreen();
});

test('an unsaved correction survives a restart', async () => {
  const started = await renderSignedInApp(createServicesWithHistory(HISTORY));
  await openView('History');
  await pressControl('Mistyped');
  await pressControl('Edit workout');
  await typeInField('Bench press set 1 weight', '40');

  await restartApp(started);
  await openView(/^Finish editing your workout/);

  expect(listWeights()).toEqual(['40']);
});

test('Repeat starts a workout with the same sets, unticked', async () => {
  await renderSignedInApp(createServicesWithHistory(HISTORY));
  await openView('History');
  await pressControl('Push');

  await pressControl('Repeat workout');

  expect(listWeights()).toEqual(['100', '90']);
  expect(screen.getByText('0 sets · 0 kg')).toBeOnTheScreen();
});

test('Repeat never replaces a workout in progress', async () => {
  await renderLogger(
    [['Bench press', 60, 5]],
    createServicesWithHistory(HISTORY),
  );
  await pressControl('Bench press set 1 done');
  await pressControl('Minimise workout');
  await openView('History');
  await pressControl('Push');

  await pressControl('Repeat workout');

  expect(listWeights()).toEqual(['60']);
});

test('a screen reader steps through the progress chart', async () => {
  await renderSignedInApp(createServicesWithHistory(HISTORY));
  await openView('Records');
  await pressControl('Bench press');
  const chart = await screen.findByLabelText('Progress chart');
  fireEvent(chart, 'layout', {nativeEvent: {layout: {width: 300}}});

  fireEvent(chart, 'accessibilityAction', {
    nativeEvent: {actionName: 'decrement'},
  });

  expect(screen.getByText('116.7 kg · 100 kg × 5')).toBeOnTheScreen();
});

test('a day finished offline advances the program', async () => {
  const services = createFakeServices();
  const {days, ...program} = buildTestProgram('member', {
    Push: [['Bench press', 1, 5, 100]],
    Pull: [['Pull-up', 3, 8]],
  });
  services.api.setResponder(workoutRoutes.listPrograms, () => ({
    items: [
      {
        ...program,
        id: 'program',
        days: days.map((day, order) => ({...day, order})),
        ...computeProgress(days, []),
      },
    ],
    nextCursor: null,
    revision: 0,
  }));
  await renderSignedInApp(services);
  act(() => services.setConnected(false));
  await openView('Strength block');

  await pressControl('Start Push');
  await finishBenchWorkout();

  expect(screen.getByText('Round 1 · 1 of 2 days done')).toBeOnTheScreen();
});
