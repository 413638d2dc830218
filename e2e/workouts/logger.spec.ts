import {DAY_MS} from '@chalkspot/core/time';
import {
  buildTestProgram,
  buildTestWorkout,
  putProgram,
  putWorkout,
} from '../../dev/harness/workouts';
import {expect, test} from '../support/fixtures';
import {addExercise, getTick, startBlankWorkout} from '../support/workouts';

const assignProgram = (gym, member, benchSetCount = 3) =>
  putProgram(
    gym.office,
    buildTestProgram(member.id, {
      Upper: [
        ['Bench press', benchSetCount, 5, 97.5],
        ['Barbell row', 1, 8, 70],
      ],
    }),
  );

test.describe('on a program day', () => {
  test.beforeEach(async ({gym, member, phone}) => {
    await assignProgram(gym, member);
    await phone.signIn(member);
    await phone.tapButton('Start Upper');
  });

  test('the next day starts from Home in 1 tap', async ({phone}) => {
    await expect(phone.getText('Coach: 3 × 5 at 97.5 kg')).toBeVisible();
    expect(phone.tapCount).toBe(1);
  });

  test('a prefilled set takes 1 tap', async ({phone}) => {
    phone.tapCount = 0;

    await phone.tap(getTick(phone, 'Barbell row set 1'));

    await expect(phone.getText('1 set · 560 kg')).toBeVisible();
    expect(phone.tapCount).toBe(1);
  });

  test('2.5 kg more and done takes 3 taps and no keyboard', async ({phone}) => {
    phone.tapCount = 0;

    await phone.tapButton('Bench press set 1 weight: 97.5');
    await phone.tapButton('+2.5 kg');
    await expect(phone.page.getByRole('textbox')).toHaveCount(0);
    await phone.tap(getTick(phone, 'Bench press set 1'));

    await expect(phone.getText('1 set · 500 kg')).toBeVisible();
    expect(phone.tapCount).toBe(3);
  });

  test('an added exercise keeps its position after a kill and a night', async ({
    phone,
  }) => {
    await addExercise(phone, 'Face pull');

    await phone.page.clock.fastForward(DAY_MS);
    await phone.restartApp();
    await phone.tapButton('Resume Upper');

    await expect(
      phone.page
        .getByRole('heading')
        .filter({hasText: /^(Bench|Barbell|Face)/}),
    ).toHaveText(['Bench press', 'Barbell row', 'Face pull']);
  });

  test('the workout goes on after going back, and the rest alert reopens it', async ({
    phone,
  }) => {
    await phone.tap(getTick(phone, 'Bench press set 1'));
    await phone.tapButton('Minimise workout');

    await phone.page.clock.fastForward(90_000);
    await phone.tap(
      phone.getNotificationBanners().filter({hasText: 'Rest is over'}),
    );

    await expect(getTick(phone, 'Bench press set 1')).toBeChecked();
  });
});

test('a blank workout offers last time’s 100, 90 and 80', async ({
  member,
  phone,
}) => {
  const weights = [100, 90, 80];
  await putWorkout(
    member,
    buildTestWorkout(weights.map(weightKg => ['Bench press', weightKg, 5])),
  );
  await phone.signIn(member);
  await phone.tapButton('Start a blank workout');
  await phone.tapButton('Add exercise');

  await phone.tapButton(/^Bench press .* last 100 kg × 5/);

  await expect(phone.getButton(/^Bench press set \d weight/)).toHaveText(
    weights.map(String),
  );
});

test('a weight typed with a decimal comma is logged', async ({
  member,
  phone,
}) => {
  await phone.signIn(member);
  await startBlankWorkout(phone, 'Bench press');
  await phone.tapButton('Bench press set 1 weight: empty');

  await phone.page.keyboard.type('65,5\n8');
  await phone.tap(getTick(phone, 'Bench press set 1'));

  await expect(phone.getButton('Bench press set 1 weight: 65.5')).toBeVisible();
  await expect(phone.getText('1 set · 524 kg')).toBeVisible();
});

test.describe('on a small phone with 20 sets', () => {
  test.beforeEach(async ({gym, member, phone}) => {
    await assignProgram(gym, member, 20);
    await phone.page.setViewportSize({width: 320, height: 568});
    await phone.signIn(member);
    await phone.tapButton('Start Upper');
  });

  test('row 20 stays in view from its weight to its reps when the viewport shrinks by a keyboard’s height', async ({
    phone,
  }) => {
    await phone.tapButton('Bench press set 20 weight: 97.5');
    await phone.tapButton('Type');

    await phone.page.setViewportSize({width: 320, height: 310});
    await expect(getTick(phone, 'Bench press set 20')).toBeInViewport({
      ratio: 1,
    });

    await phone.tap(phone.getField('Bench press set 20 reps'));
    await expect(phone.getField('Bench press set 20 reps')).toBeFocused();
    await expect(phone.getButton('Hide keyboard')).toBeInViewport();
  });

  test('an added exercise scrolls into view', async ({phone}) => {
    await addExercise(phone, 'Face pull');
    await expect(phone.getButton('Add set to Face pull')).toBeInViewport({
      ratio: 1,
    });
  });
});
