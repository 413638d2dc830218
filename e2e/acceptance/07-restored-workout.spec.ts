import {expect, test} from '../support/fixtures';
import {getTick, logBenchSet} from '../support/workouts';

test('check 7: a workout and its 2 sets are restored after a force-quit', async ({
  member,
  phone,
}) => {
  await phone.signIn(member);
  await logBenchSet(phone);
  await phone.tapButton('Add set to Bench press');
  await phone.tap(getTick(phone, 'Bench press set 2'));

  await phone.restartApp();
  await phone.tapButton('Resume Workout');

  for (const setName of ['Bench press set 1', 'Bench press set 2']) {
    await expect(getTick(phone, setName)).toBeChecked();
    await expect(phone.getButton(`${setName} weight: 100`)).toBeVisible();
    await expect(phone.getButton(`${setName} reps: 5`)).toBeVisible();
  }
});
