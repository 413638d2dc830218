import {addCalendarDays} from '@chalkspot/core/time';
import {buildTestWorkout, putWorkout} from '../../dev/harness/workouts';
import {expect, test} from '../support/fixtures';
import {getTick, openWorkoutsView} from '../support/workouts';

const logBench = (member, title, date, weightKg) =>
  putWorkout(
    member,
    buildTestWorkout([['Bench press', weightKg, 5]], {
      title,
      startedAt: `${date}T17:00:00Z`,
    }),
  );

test.describe('with two workouts', () => {
  test.beforeEach(async ({member, phone}) => {
    await logBench(member, 'Push', '2026-12-28', 100);
    await logBench(member, 'Mistyped', '2027-01-04', 400);
    await phone.signIn(member);
    await openWorkoutsView(phone, 'History');
  });

  test('correcting 400 kg to 40 brings back the record of 116.7', async ({
    phone,
  }) => {
    await phone.tapButton(/Mistyped/);
    await phone.tapButton('Edit workout');
    await phone.tapButton('Bench press set 1 weight: 400');
    await phone.tapButton('Type');
    await phone.getField('Bench press set 1 weight').fill('40');

    await phone.tapButton('Save');
    await phone.tapButton('Back');
    await phone.tapTab('Records');

    await expect(
      phone.getButton(
        'Bench press 100 kg × 5 · 28 Dec 2026 116.7 kg Estimated 1RM',
      ),
    ).toBeVisible();
  });

  test('a corrected date moves the workout to its month', async ({phone}) => {
    await phone.tapButton(/Push/);
    await phone.tapButton('Edit workout');
    await phone.tapButton(/^Push /);
    await phone.page.getByLabel('Date: Month').selectOption('Nov');

    await phone.tapButton('Done');
    await phone.tapButton('Save');
    await expect(phone.getText('Synced with your gym.')).toBeVisible();
    await phone.tapButton('Back');

    await expect(phone.getHeading('November 2026')).toBeVisible();
    await expect(phone.getHeading('December 2026')).toHaveCount(0);
  });

  test('deleting a workout hands its record back', async ({phone}) => {
    await phone.tapButton(/Mistyped/);

    await phone.tapButton('Delete workout');
    await phone.tapButton(
      'Delete workout',
      phone.getSheet('Delete this workout?'),
    );

    await expect(
      phone.getButton(/Push .*116.7 kg estimated 1RM/),
    ).toBeVisible();
    await expect(phone.getButton(/Mistyped/)).toHaveCount(0);
  });

  test('the summary gives the previous best and the change since last time', async ({
    phone,
  }) => {
    await phone.tapButton(/Mistyped .*estimated 1RM/);
    await phone.tapButton('Repeat workout');
    await phone.tapButton('Bench press set 1 reps: 5');
    await phone.tapButton('+1 rep');
    await phone.tap(getTick(phone, 'Bench press set 1'));

    await phone.tapButton('Finish');

    await expect(
      phone.getText('400 kg × 6 · up 13.3 kg from 466.7 kg'),
    ).toBeVisible();
    await expect(phone.getText('+1 rep')).toBeVisible();
  });

  test('a tap on the chart reads the nearest workout', async ({phone}) => {
    await phone.tapTab('Records');
    await phone.tapButton(/^Bench press/);
    const chart = phone.page.getByRole('slider', {name: 'Progress chart'});
    await expect(chart).toContainText('28 Dec');

    await chart.click({position: {x: 70, y: 100}});

    await expect(phone.getText('116.7 kg · 100 kg × 5')).toBeVisible();
  });

  test('the trend gives this week’s workouts and volume', async ({phone}) => {
    await expect(phone.getText('1 workout · 2,000 kg')).toBeVisible();
  });

  test('Export shares every set as CSV', async ({phone}) => {
    await phone.tapButton('Export as CSV');

    const {fileName, content} = await phone.saveSharedFile();

    expect(fileName).toBe('workouts-2027-01-07.csv');
    expect(content.toString()).toMatch(
      /Push,Bench press,1,100,5.*\n.*Mistyped,Bench press,1,400,5/,
    );
  });
});

test('History loads older months as it scrolls', async ({member, phone}) => {
  await Promise.all(
    Array.from({length: 40}, (_value, index) =>
      logBench(
        member,
        `Workout ${index}`,
        addCalendarDays('2026-11-25', index),
        60,
      ),
    ),
  );
  await phone.signIn(member);
  await openWorkoutsView(phone, 'History');
  await phone.getText('Workout 39').hover();

  await expect(async () => {
    await phone.page.mouse.wheel(0, 5000);
    await expect(phone.getText('Workout 0')).toBeVisible({timeout: 500});
  }).toPass();
});
