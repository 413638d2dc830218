import {expect, test} from 'vitest';
import {searchExercises} from '../../src/workouts/search';

const EXERCISES = [
  ['Back squat', 'quads', 'barbell'],
  ['Bench press', 'chest', 'barbell'],
  ['Développé couché', 'chest', 'other'],
  ['Pull-up', 'back', 'bodyweight'],
].map(([name, muscle, equipment]) => ({id: name, name, muscle, equipment}));

const SUMMARIES = new Map([
  ['Pull-up', {lastResult: {startedAt: '2027-01-04T17:00:00.000Z'}}],
]);

const searchNames = text =>
  searchExercises(EXERCISES, SUMMARIES, text).map(exercise => exercise.name);

test.for([
  [' PRESS  bench', ['Bench press']],
  ['pullups', ['Pull-up']],
  ['pull ups', ['Pull-up']],
  ['developpe', ['Développé couché']],
  ['legs', ['Back squat']],
  ['back', ['Back squat', 'Pull-up']],
  ['(.*', []],
])('finds exercises for "%s"', ([text, expected]) => {
  expect(searchNames(text)).toEqual(expected);
});

test('lists recently done exercises first', () => {
  expect(searchNames('')[0]).toBe('Pull-up');
});
