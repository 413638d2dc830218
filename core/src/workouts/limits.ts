export const MAX_WEIGHT_KG = 500;
export const WEIGHT_STEP_KG = 0.5;
export const MIN_REPS = 1;
export const MAX_REPS = 100;
export const MAX_SETS_PER_WORKOUT = 500;
export const MAX_ENTRIES_PER_WORKOUT = 50;
export const MAX_NOTE_LENGTH = 500;
export const MAX_TITLE_LENGTH = 120;
/** Applies separately to each member's own exercises and to each gym's. */
export const MAX_CUSTOM_EXERCISES = 300;
export const MAX_PROGRAMS_PER_MEMBER = 20;
export const MAX_DAYS_PER_PROGRAM = 60;
export const MAX_EXERCISES_PER_DAY = 20;
export const MAX_TARGET_SETS = 20;

export const SET_LIMIT_MESSAGE = `A workout holds at most ${MAX_SETS_PER_WORKOUT} sets.`;
export const ENTRY_LIMIT_MESSAGE = `A workout holds at most ${MAX_ENTRIES_PER_WORKOUT} exercises.`;
export const EXERCISE_LIMIT_MESSAGE = `You can add at most ${MAX_CUSTOM_EXERCISES} exercises of your own.`;
