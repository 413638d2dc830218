import {
  buildTestProgram,
  buildTestWorkout,
  putProgram,
  putWorkout,
} from '../../dev/harness/workouts';
import {expect, test} from '../support/fixtures';
import {getTick} from '../support/workouts';

const expectAccessibleWith = async (phone, locator) => {
  await expect(locator).toBeVisible();
  await phone.expectAccessible();
};

test.beforeEach(async ({gym, member, phone}) => {
  await putProgram(
    gym.office,
    buildTestProgram(member.id, {Upper: [['Bench press', 2, 5, 100]]}),
  );
  await putWorkout(
    member,
    buildTestWorkout([['Bench press', 95, 5]], {title: 'Push'}),
  );
  await phone.signIn(member);
  await phone.tapTab('Workouts');
});

test('the program screens are accessible', async ({phone}) => {
  await expectAccessibleWith(phone, phone.getButton(/^Strength block/));
  await phone.tapButton(/^Strength block/);
  await expectAccessibleWith(phone, phone.getText('Up next'));
});

test('the logger, its sheets and the summary are accessible', async ({
  phone,
}) => {
  await phone.tapButton('Start Upper');
  await phone.tap(getTick(phone, 'Bench press set 1'));
  await phone.tapButton('Bench press set 2 weight: 100');
  await expectAccessibleWith(phone, phone.getButton('Skip'));
  await phone.tapButton('Type');
  await phone.getField('Bench press set 2 weight').fill('16.25');
  await expectAccessibleWith(phone, phone.getAlert('Use 16 or 16.5'));
  await phone.tapButton('Options for Bench press');
  await expectAccessibleWith(phone, phone.getSheet('Bench press'));
  await phone.tapButton('Close');
  await phone.tapButton('Discard workout');
  await expectAccessibleWith(phone, phone.getSheet('Discard this workout?'));
  await phone.tapButton('Keep going');
  await phone.tapButton('Finish');
  await expectAccessibleWith(phone, phone.getSheet('Finish this workout?'));
  await phone.tapButton('Finish workout');
  await expectAccessibleWith(phone, phone.getText('Synced with your gym.'));
});

test('the exercise picker is accessible', async ({phone}) => {
  await phone.tapButton('Start Upper');
  await phone.tapButton('Add exercise');
  await expectAccessibleWith(phone, phone.getHeading('Recent'));
  await phone.tapButton('New exercise');
  await expectAccessibleWith(phone, phone.getSheet('New exercise'));
});

test('History, a workout and its correction are accessible', async ({
  phone,
}) => {
  await phone.tapTab('History');
  await expectAccessibleWith(phone, phone.getText('This week'));
  await phone.tapButton(/Push/);
  await expectAccessibleWith(phone, phone.getButton('Repeat workout'));
  await phone.tapButton('Delete workout');
  await expectAccessibleWith(phone, phone.getSheet('Delete this workout?'));
  await phone.tapButton('Keep it');
  await phone.tapButton('Edit workout');
  await expectAccessibleWith(phone, phone.getButton('Save'));
  await phone.tapButton(/^Push /);
  await expectAccessibleWith(phone, phone.getSheet('Name, date and length'));
});

test('Records and the progress chart are accessible', async ({phone}) => {
  await phone.tapTab('Records');
  await expectAccessibleWith(phone, phone.getButton(/^Bench press/));
  await phone.tapButton(/^Bench press/);
  await expectAccessibleWith(phone, phone.getText('Top set'));
});
