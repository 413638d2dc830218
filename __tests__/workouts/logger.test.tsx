import {buildLink} from '@chalkspot/core/links';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {DeviceEventEmitter, TextInput} from 'react-native';
import {buildTestWorkout} from '../../dev/harness/workouts';
import Card from '../../src/components/Card';
import {advanceTime, renderSignedInApp} from '../support/app';
import {
  createServicesWithHistory,
  listWeights,
  pressControl,
  renderLogger,
  typeInField,
} from '../support/workouts';

const buildBenchSets = (...weights) =>
  weights.map(weightKg => ['Bench press', weightKg, 5]);

const listExerciseNames = () =>
  screen
    .getAllByLabelText(/^Options for/)
    .map(({props}) => props.accessibilityLabel.replace('Options for ', ''));

const countInputs = () => screen.UNSAFE_queryAllByType(TextInput).length;

describe('changing a number', () => {
  test('the first tap shows steppers without an input, and the second an input with a decimal keypad', async () => {
    await renderLogger(buildBenchSets(100));

    await pressControl('Bench press set 1 weight: 100');
    expect(screen.getByText('+2.5')).toBeOnTheScreen();
    expect(countInputs()).toBe(0);

    await pressControl('Bench press set 1 weight: 100');
    expect(
      screen.getByLabelText('Bench press set 1 weight').props,
    ).toMatchObject({inputMode: 'decimal', autoFocus: true});
  });

  test('a tap on the row’s other input selects its text, so typing replaces it', async () => {
    await renderLogger([['Bench press', 100, 12]]);
    await typeInField('Bench press set 1 weight', '102.5');

    fireEvent(screen.getByLabelText('Bench press set 1 reps'), 'focus');

    expect(TextInput.prototype.setSelection).toHaveBeenLastCalledWith(0, 2);
  });

  test('closing the keyboard returns to the steppers', async () => {
    await renderLogger(buildBenchSets(100));
    await typeInField('Bench press set 1 weight', '60');

    act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));

    expect(countInputs()).toBe(0);
    expect(screen.getByText('Each side of a 20 kg bar: 20')).toBeOnTheScreen();
  });

  test('a weight carries only to later unticked rows that had the same value', async () => {
    await renderLogger(buildBenchSets(100, 100, 100, 100, 90, 100));
    for (const setNumber of [1, 2, 4]) {
      await pressControl(`Bench press set ${setNumber} done`);
    }

    await pressControl('Bench press set 3 weight: 100');
    await pressControl('+2.5 kg');

    expect(listWeights()).toEqual([
      '100',
      '100',
      '102.5',
      '100',
      '90',
      '102.5',
    ]);
  });

  test('stepping past another row’s weight leaves that row alone', async () => {
    await renderLogger(buildBenchSets(100, 97.5));

    await pressControl('Bench press set 1 weight: 100');
    await pressControl('−2.5 kg');
    await pressControl('−2.5 kg');

    expect(listWeights()).toEqual(['95', '97.5']);
  });

  test('a refused weight does not carry', async () => {
    await renderLogger(buildBenchSets(100, 100));

    await typeInField('Bench press set 1 weight', '60');
    await typeInField('Bench press set 1 weight', '600');

    expect(listWeights()).toEqual(['600', '100']);
  });

  test('a weight off the step offers the nearest two', async () => {
    await renderLogger(buildBenchSets(15));
    await typeInField('Bench press set 1 weight', '16,25');

    expect(screen.getByText('Use 16 kg')).toBeOnTheScreen();
    await pressControl('Use 16.5 kg');
    expect(listWeights()).toEqual(['16.5']);
  });

  test('a set with 101 reps cannot be ticked', async () => {
    await renderLogger(buildBenchSets(100));
    await typeInField('Bench press set 1 reps', '101');

    await pressControl('Bench press set 1 done');

    expect(screen.getByLabelText('Bench press set 1 done')).not.toBeChecked();
    expect(
      screen.getByText('Enter whole reps from 1 to 100.'),
    ).toBeOnTheScreen();
  });
});

describe('sets', () => {
  test('Undo puts a removed set back in its position', async () => {
    await renderLogger(buildBenchSets(100, 90, 80));
    await pressControl('Bench press set 2 weight: 90');
    await pressControl('Remove set');
    expect(listWeights()).toEqual(['100', '80']);

    await pressControl('Undo');

    expect(listWeights()).toEqual(['100', '90', '80']);
  });

  test('a warm-up is not numbered among the working sets', async () => {
    await renderLogger(buildBenchSets(60, 100));

    await pressControl('Bench press set 1 weight: 60');
    await pressControl('Warm-up');

    expect(
      screen.getByLabelText('Bench press set 1 weight: 100'),
    ).toBeOnTheScreen();
  });

  test('a trophy shows for beating a record and not for equalling it', async () => {
    await renderLogger(
      buildBenchSets(100, 102.5),
      createServicesWithHistory([buildTestWorkout(buildBenchSets(100))]),
    );

    await pressControl('Bench press set 1 done');
    expect(screen.queryByLabelText('New personal record')).toBeNull();

    await pressControl('Bench press set 2 done');
    expect(screen.getByLabelText('New personal record')).toBeOnTheScreen();
  });

  test('ticking and typing in one of 50 rows renders no other exercise', async () => {
    const names = [
      'Bench press',
      'Barbell row',
      'Back squat',
      'Lat pulldown',
      'Pull-up',
    ];
    await renderLogger(names.flatMap(name => Array(10).fill([name, 50, 5])));
    // A render gives an exercise's Card a new props object.
    const listCardProps = () =>
      screen
        .UNSAFE_getAllByType(Card)
        .slice(-names.length)
        .map(element => element.props);
    const initialProps = listCardProps();

    await pressControl('Back squat set 1 done');
    await typeInField('Back squat set 2 weight', '55');

    const currentProps = listCardProps();
    expect(
      names.filter(
        (_name, index) => currentProps[index] !== initialProps[index],
      ),
    ).toEqual(['Back squat']);
  });
});

describe('exercises', () => {
  test.each([
    [
      ['Add exercise', 'Bench press'],
      ['Bench press', 'Barbell row', 'Bench press'],
    ],
    [
      ['Options for Barbell row', 'Move up'],
      ['Barbell row', 'Bench press'],
    ],
    [
      ['Options for Bench press', 'Swap exercise', 'Pull-up'],
      ['Pull-up', 'Barbell row'],
    ],
    [['Options for Bench press', 'Remove exercise'], ['Barbell row']],
    [
      ['Options for Bench press', 'Remove exercise', 'Undo'],
      ['Bench press', 'Barbell row'],
    ],
  ])('%j gives the order %j', async (controlNames, expected) => {
    await renderLogger([
      ['Bench press', 100, 5],
      ['Barbell row', 70, 8],
    ]);

    for (const name of controlNames) {
      await pressControl(name);
    }

    expect(listExerciseNames()).toEqual(expected);
  });

  test('a note shows next time, also before the workout has synced', async () => {
    const {services} = await renderLogger(buildBenchSets(100));
    act(() => services.setConnected(false));
    await pressControl('Options for Bench press');
    fireEvent.changeText(screen.getByLabelText('Note'), 'Rack on 7');

    for (const name of [
      'Close',
      'Bench press set 1 done',
      'Finish',
      'Done',
      'Start a blank workout',
      'Add exercise',
      'Bench press',
    ]) {
      await pressControl(name);
    }

    expect(screen.getByText('Rack on 7')).toBeOnTheScreen();
  });
});

test('a rest alert tapped after the workout has ended says so', async () => {
  const {services} = await renderSignedInApp();

  act(() => services.notifier.emitTap(buildLink('workout')));
  await advanceTime();

  expect(screen.getByText('No workout in progress')).toBeOnTheScreen();
});
