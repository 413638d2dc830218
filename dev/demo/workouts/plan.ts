export interface PlannedLift {
  name: string;
  sets: number;
  reps: number;
  /** The working weight a year ago and now. Both are 0 for a bodyweight exercise. */
  firstKg: number;
  currentKg: number;
  stepKg: number;
  hasWarmUp?: boolean;
  note?: string;
}

export interface PlannedDay {
  title: string;
  lifts: PlannedLift[];
}

const defineLift = (
  name: string,
  sets: number,
  reps: number,
  firstKg: number,
  currentKg: number,
  extras: Partial<PlannedLift> = {},
): PlannedLift => ({
  name,
  sets,
  reps,
  firstKg,
  currentKg,
  stepKg: 2.5,
  ...extras,
});

export const STRENGTH_DAYS: PlannedDay[] = [
  {
    title: 'Lower body',
    lifts: [
      defineLift('Back squat', 4, 5, 70, 112.5, {hasWarmUp: true}),
      defineLift('Romanian deadlift', 3, 8, 55, 90),
      defineLift('Leg press', 3, 10, 110, 180, {
        stepKg: 5,
        note: 'Seat on 4, feet high',
      }),
      defineLift('Lying leg curl', 3, 12, 25, 40),
      defineLift('Standing calf raise', 3, 15, 40, 65, {stepKg: 5}),
    ],
  },
  {
    title: 'Upper body',
    lifts: [
      defineLift('Bench press', 4, 5, 45, 72.5, {hasWarmUp: true}),
      defineLift('Barbell row', 3, 8, 40, 62.5),
      defineLift('Overhead press', 3, 8, 25, 40),
      defineLift('Pull-up', 3, 9, 0, 0),
      defineLift('Face pull', 3, 15, 12.5, 22.5, {note: 'Pulley at eye level'}),
    ],
  },
  {
    title: 'Full body',
    lifts: [
      defineLift('Deadlift', 3, 5, 85, 135, {hasWarmUp: true}),
      defineLift('Incline dumbbell press', 3, 10, 14, 24, {stepKg: 2}),
      defineLift('Bulgarian split squat', 3, 8, 10, 22, {stepKg: 2}),
      defineLift('Lat pulldown', 3, 10, 37.5, 57.5),
      defineLift('Hanging leg raise', 3, 12, 0, 0),
    ],
  },
];

export const BEGINNER_DAYS: PlannedDay[] = [
  {
    title: 'Foundations A',
    lifts: [
      defineLift('Goblet squat', 3, 10, 12, 12, {stepKg: 2}),
      defineLift('Machine chest press', 3, 10, 25, 25),
      defineLift('Seated cable row', 3, 10, 30, 30),
    ],
  },
  {
    title: 'Foundations B',
    lifts: [
      defineLift('Leg press', 3, 10, 60, 60),
      defineLift('Lat pulldown', 3, 10, 30, 30),
      defineLift('Push-up', 3, 8, 0, 0),
    ],
  },
];
