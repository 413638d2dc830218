import {expect} from '@playwright/test';
import type {Phone} from './Phone';

export const getTick = (phone: Phone, setName: string) =>
  phone.page.getByRole('checkbox', {name: `${setName} done`, exact: true});

/** From Home, opens the logger on a blank workout with one exercise. */
export const startBlankWorkout = async (phone: Phone, exerciseName: string) => {
  await phone.tapButton('Start a blank workout');
  await addExercise(phone, exerciseName);
};

export const addExercise = async (phone: Phone, exerciseName: string) => {
  await phone.tapButton('Add exercise');
  await phone.getField('Search by name or muscle').fill(exerciseName);
  await phone.tapButton(new RegExp(`^${exerciseName} `));
};

/** Types into an empty row and ticks it. */
export const logSet = async (
  phone: Phone,
  setName: string,
  weight: string,
  reps: string,
) => {
  await phone.tapButton(`${setName} weight: empty`);
  await phone.getField(`${setName} weight`).fill(weight);
  await phone.getField(`${setName} reps`).fill(reps);
  await phone.tap(getTick(phone, setName));
  await expect(getTick(phone, setName)).toBeChecked();
};

/** Leaves the logger open with 100 kg × 5 ticked. */
export const logBenchSet = async (phone: Phone) => {
  await startBlankWorkout(phone, 'Bench press');
  await logSet(phone, 'Bench press set 1', '100', '5');
};

export const finishWorkout = async (phone: Phone) => {
  await phone.tapButton('Finish');
  await phone.tapButton('Done');
};

export const openWorkoutsView = async (phone: Phone, viewName: string) => {
  await phone.tapTab('Workouts');
  await phone.tapTab(viewName);
};
