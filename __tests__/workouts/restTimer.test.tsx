import {screen} from '@testing-library/react-native';
import {advanceTime} from '../support/app';
import {pressControl, renderLogger, restartApp} from '../support/workouts';

const startResting = async () => {
  const started = await renderLogger([
    ['Bench press', 100, 5],
    ['Bench press', 100, 5],
    ['Barbell row', 70, 8],
  ]);
  await pressControl('Bench press set 1 done');
  return started;
};

const listAlertDelays = ({notifier}) =>
  [...notifier.scheduled.values()].map(alert => alert.triggerAtMs - Date.now());

test('a tick starts the rest and schedules its alert', async () => {
  const {services} = await startResting();

  expect(screen.getByText('Rest 1:30')).toBeOnTheScreen();
  expect(listAlertDelays(services)).toEqual([90_000]);
});

test('taking 15 s off moves the alert', async () => {
  const {services} = await startResting();

  await pressControl('−15 s');

  expect(listAlertDelays(services)).toEqual([75_000]);
});

test('each exercise remembers its own length across a restart', async () => {
  const started = await startResting();
  await pressControl('+15 s');
  await restartApp(started);
  await pressControl('Resume Workout');

  await pressControl('Barbell row set 1 done');
  expect(screen.getByText('Rest 1:30')).toBeOnTheScreen();

  await pressControl('Bench press set 2 done');
  expect(screen.getByText('Rest 1:45')).toBeOnTheScreen();
});

test('the rest keeps counting while the app is closed', async () => {
  const started = await startResting();

  jest.setSystemTime(Date.now() + 50_000);
  await restartApp(started);
  await pressControl('Resume Workout');

  expect(screen.getByText('Rest 0:40')).toBeOnTheScreen();
});

test('the bar goes when the rest ends during a screen lock', async () => {
  await startResting();

  jest.setSystemTime(Date.now() + 90_000);
  await advanceTime(250);

  expect(screen.queryByText(/^Rest /)).toBeNull();
});

test.each([
  [['Skip']],
  [['Finish', 'Finish workout']],
  [['Discard workout', 'Discard workout']],
])('%j cancels the alert', async controlNames => {
  const {services} = await startResting();

  for (const name of controlNames) {
    await pressControl(name);
  }

  expect(listAlertDelays(services)).toEqual([]);
});
