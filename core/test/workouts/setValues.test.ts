import {expect, test} from 'vitest';
import {listPlatesPerSide} from '../../src/workouts/plates';
import {parseSetField, stepSetField} from '../../src/workouts/setValues';

test.for(['65,5', ' 65.5 ', '65.50', '65.5 kg', '65,5KG'])(
  'reads the weight "%s" as 65.5',
  text => {
    expect(parseSetField('weight', text)).toEqual({value: 65.5});
  },
);

test('refuses 16.25 kg and offers 16 and 16.5', () => {
  expect(parseSetField('weight', '16.25')).toEqual({
    errorMessage: 'Weights go in steps of 0.5 kg. Use 16 or 16.5.',
    suggestions: [16, 16.5],
  });
});

test.for(['-5', '−5', '500.5', '500.25', '1e2', '1,000', '1.500', '', 'heavy'])(
  'refuses the weight "%s" with the limit',
  text => {
    expect(parseSetField('weight', text)).toEqual({
      errorMessage: 'Enter a weight from 0 to 500 kg.',
    });
  },
);

test.for(['6.7', '0', '101', ''])(
  'refuses the reps "%s" with the limit',
  text => {
    expect(parseSetField('reps', text)).toEqual({
      errorMessage: 'Enter whole reps from 1 to 100.',
    });
  },
);

test.for([
  ['weight', 0],
  ['weight', 500],
  ['reps', 1],
  ['reps', 100],
])('accepts %s at the limit of %d', ([field, value]) => {
  expect(parseSetField(field, String(value))).toEqual({value});
});

test.for([
  ['weight', '97,5', 2.5, '100'],
  ['weight', '1', -2.5, '0'],
  ['weight', '499', 2.5, '500'],
  ['reps', '1', -1, '1'],
  ['reps', '', 1, '1'],
])('steps %s "%s" by %d to %s', ([field, text, delta, expected]) => {
  expect(stepSetField(field, text, delta)).toBe(expected);
});

test.for([
  [100, [25, 15]],
  [97.5, [25, 10, 2.5, 1.25]],
  [20.5, [0.25]],
  [20, []],
])('lists the plates on each side for %d kg', ([weightKg, expected]) => {
  expect(listPlatesPerSide(weightKg)).toEqual(expected);
});
