import {MINUTE_MS} from '@chalkspot/core/time';
import {workoutRoutes} from '@chalkspot/core/workouts/contract';
import {buildTestWorkout, putWorkout} from '../../dev/harness/workouts';
import {expect, test} from '../support/fixtures';
import {
  finishWorkout,
  logBenchSet,
  logSet,
  openWorkoutsView,
} from '../support/workouts';

const listWorkouts = async member =>
  (await member.callRoute(workoutRoutes.listWorkouts, {query: {}})).items;

test('an own exercise and its workout, logged offline, sync after a restart', async ({
  member,
  phone,
}) => {
  await phone.signIn(member);
  await phone.tapButton('Start a blank workout');
  await phone.tapButton('Add exercise');
  await phone.getField('Search by name or muscle').fill('Sled push');
  await phone.tapButton('Add “Sled push”');
  await phone.setControls({isOffline: true});
  await phone.tapButton('Add to workout');
  await logSet(phone, 'Sled push set 1', '80', '10');
  await finishWorkout(phone);
  await phone.restartApp();
  await openWorkoutsView(phone, 'History');
  await expect(phone.getButton(/Sled push.* Waiting to sync/)).toBeVisible();

  await phone.setControls({isOffline: false});

  await expect(phone.getButton(/Sled push.* Synced/)).toBeVisible();
  expect(await listWorkouts(member)).toMatchObject([{volumeKg: 800}]);
});

test('an unsent workout stays listed when History refreshes before its upload', async ({
  member,
  phone,
}) => {
  await phone.signIn(member);
  await logBenchSet(phone);
  await phone.setControls({isOffline: true});
  await finishWorkout(phone);
  await openWorkoutsView(phone, 'History');
  await putWorkout(
    member,
    buildTestWorkout([['Deadlift', 140, 5]], {title: 'From another phone'}),
  );
  let releaseUpload;
  const uploadReleased = new Promise(resolve => (releaseUpload = resolve));
  await phone.page.route(/\/workouts\/[\da-f-]{36}$/, route =>
    uploadReleased.then(() => route.continue()),
  );

  await phone.setControls({isOffline: false});
  await expect(phone.getText('From another phone')).toBeVisible();
  await expect(phone.getButton(/Bench press.* Waiting to sync/)).toBeVisible();

  releaseUpload();
  await expect(phone.getButton(/Bench press.* Synced/)).toBeVisible();
});

test('a retry after a lost reply gives one workout', async ({
  member,
  phone,
}) => {
  await phone.signIn(member);
  await logBenchSet(phone);
  await phone.setControls({failure: 'lostReply'});
  await finishWorkout(phone);
  await openWorkoutsView(phone, 'History');
  await expect.poll(() => listWorkouts(member)).toHaveLength(1);

  await phone.setControls({failure: 'none'});

  await expect(phone.getButton(/Bench press.* Synced/)).toHaveCount(1);
  expect(await listWorkouts(member)).toHaveLength(1);
});

for (const [timezoneId, startedAt, expectedDay] of [
  ['Europe/Berlin', '2026-12-17T23:50:00+01:00', 'Thu 17'],
  ['Asia/Kolkata', '2026-12-18T00:55:00+05:30', 'Fri 18'],
]) {
  test(`a 30-minute workout from ${startedAt} is listed under ${expectedDay}`, async ({
    server,
    member,
    openPhone,
  }) => {
    server.clock.setNow(startedAt);
    const phone = await openPhone({timezoneId});
    await phone.signIn(member);
    await phone.page.clock.setFixedTime(startedAt);
    await logBenchSet(phone);

    await phone.page.clock.setFixedTime(Date.parse(startedAt) + 30 * MINUTE_MS);
    await finishWorkout(phone);
    await openWorkoutsView(phone, 'History');

    await expect(
      phone.getButton(
        new RegExp(`^${expectedDay} Workout 30 min.* Synced`, 'i'),
      ),
    ).toBeVisible();
  });
}

test('an exercise first logged offline has its chart', async ({
  member,
  phone,
}) => {
  await phone.signIn(member);
  await logBenchSet(phone);
  await phone.setControls({isOffline: true});
  await finishWorkout(phone);

  await openWorkoutsView(phone, 'Records');
  await phone.tapButton(/^Bench press/);

  await expect(
    phone.page.getByRole('slider', {name: 'Progress chart'}),
  ).toBeVisible();
});
