import {expect, test} from '../support/fixtures';
import {logBenchSet, openWorkoutsView} from '../support/workouts';

test('check 6: a first bench press of 100 kg × 5 shows a 116.7 kg record in History', async ({
  member,
  phone,
}) => {
  await phone.signIn(member);
  await logBenchSet(phone);

  await phone.tapButton('Finish');

  await expect(phone.getText('New personal record')).toBeVisible();
  await expect(phone.getText('116.7 kg')).toBeVisible();
  await phone.tapButton('Done');
  await openWorkoutsView(phone, 'History');
  await expect(
    phone.getButton(/Bench press: 116.7 kg estimated 1RM Synced/),
  ).toBeVisible();
  await phone.tapTab('Records');
  await expect(
    phone.getButton(/^Bench press .* 116.7 kg Estimated 1RM/),
  ).toBeVisible();
});
