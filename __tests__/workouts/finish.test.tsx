import {DAY_MS} from '@chalkspot/core/time';
import {act, screen} from '@testing-library/react-native';
import {advanceTime} from '../support/app';
import {
  listUploadedWorkouts,
  pressControl,
  renderLogger,
  restartApp,
  typeInField,
} from '../support/workouts';

const BENCH_SET = ['Bench press', 100, 5];

const spyOnWrites = services => jest.spyOn(services.storage, 'setItem');

test('Finish warns of unticked sets before it saves', async () => {
  const {services} = await renderLogger([BENCH_SET, BENCH_SET]);
  await pressControl('Bench press set 1 done');

  await pressControl('Finish');

  expect(
    screen.getByText('1 set isn’t ticked, so it won’t count.'),
  ).toBeOnTheScreen();
  expect(listUploadedWorkouts(services)).toEqual([]);
});

test('Finish saves nothing without a ticked set', async () => {
  const {services} = await renderLogger([BENCH_SET]);

  await pressControl('Finish');

  expect(screen.getByText('Tick at least one set first.')).toBeOnTheScreen();
  expect(listUploadedWorkouts(services)).toEqual([]);
});

test('Finish stops at a ticked set whose weight was made invalid', async () => {
  const {services} = await renderLogger([BENCH_SET]);
  await pressControl('Bench press set 1 done');
  await typeInField('Bench press set 1 weight', '');

  await pressControl('Finish');

  expect(
    screen.getByText('Enter a weight from 0 to 500 kg.'),
  ).toBeOnTheScreen();
  expect(listUploadedWorkouts(services)).toEqual([]);
});

test('Finish three days late offers to end at the last ticked set', async () => {
  const {services} = await renderLogger([BENCH_SET]);
  jest.setSystemTime(new Date('2027-01-07T09:40:00Z'));
  await pressControl('Bench press set 1 done');
  jest.setSystemTime(Date.now() + 3 * DAY_MS);

  await pressControl('Finish');
  await pressControl('End at last set');

  expect(listUploadedWorkouts(services)).toMatchObject([
    {finishedAt: '2027-01-07T09:40:00.000Z'},
  ]);
});

test('Discard asks first', async () => {
  const {session} = await renderLogger([BENCH_SET]);

  await pressControl('Discard workout');
  await pressControl('Keep going');

  expect(session.workouts.drafts.active.getState().draft).not.toBeNull();
});

describe('on a full disk', () => {
  test('evicting the caches keeps the tick, with a warning', async () => {
    const started = await renderLogger([BENCH_SET]);
    spyOnWrites(started.services).mockRejectedValueOnce(new Error('ENOSPC'));

    await pressControl('Bench press set 1 done');

    expect(screen.getByText(/^Your phone is almost full/)).toBeOnTheScreen();
    await restartApp(started);
    expect(
      screen.getByText('In progress · 1 of 1 sets done'),
    ).toBeOnTheScreen();
  });

  test('an exercise keeps its name after an offline restart without the caches', async () => {
    const started = await renderLogger([]);
    await pressControl('Add exercise');
    spyOnWrites(started.services).mockRejectedValueOnce(new Error('ENOSPC'));
    await pressControl('Pull-up');

    act(() => started.services.setConnected(false));
    await restartApp(started);
    await pressControl('Resume Workout');

    expect(screen.getByText('Pull-up')).toBeOnTheScreen();
  });

  test('Finish uploads directly', async () => {
    const {services} = await renderLogger([BENCH_SET]);
    spyOnWrites(services).mockRejectedValue(new Error('ENOSPC'));
    await pressControl('Bench press set 1 done');

    await pressControl('Finish');

    expect(screen.getByText('Synced with your gym.')).toBeOnTheScreen();
    expect(listUploadedWorkouts(services)).toHaveLength(1);
  });

  test('a change made during a slow direct upload is uploaded too', async () => {
    const {services} = await renderLogger([BENCH_SET]);
    spyOnWrites(services).mockRejectedValue(new Error('ENOSPC'));
    services.api.faults.delayMs = 1000;
    await pressControl('Bench press set 1 done');
    await pressControl('Finish');

    await typeInField('Bench press set 1 reps', '6');
    await advanceTime(2000);

    expect(listUploadedWorkouts(services).at(-1).sets).toMatchObject([
      {reps: 6},
    ]);
  });

  test('Finish while offline keeps the workout open', async () => {
    const {services} = await renderLogger([BENCH_SET]);
    spyOnWrites(services).mockRejectedValue(new Error('ENOSPC'));
    act(() => services.setConnected(false));
    await pressControl('Bench press set 1 done');

    await pressControl('Finish');

    expect(screen.getByText('Not saved')).toBeOnTheScreen();
    expect(screen.getByLabelText('Bench press set 1 done')).toBeChecked();
  });
});
