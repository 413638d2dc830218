import type {OfficeClass} from '@chalkspot/core/classes/contract';
import {
  type CalendarDate,
  formatCalendarDate,
  getZonedInstant,
} from '@chalkspot/core/time';
import {DEMO_BRANCHES, DEMO_GYM, getDemoId} from '../demo';

const CLASS_TYPES = {
  spin: {
    name: 'Spin 45',
    category: 'Cycle',
    coachName: 'Dana',
    durationMin: 45,
    capacity: 20,
    description:
      'Hills, sprints and a loud playlist. Come five minutes early to set up your bike.',
  },
  yoga: {
    name: 'Power Yoga',
    category: 'Yoga',
    coachName: 'Lena',
    durationMin: 60,
    capacity: 16,
    description:
      'A strong, steady flow for hips, shoulders and core. Mats and blocks are provided.',
  },
  barbell: {
    name: 'Barbell Basics',
    category: 'Strength',
    coachName: 'Omar',
    durationMin: 60,
    capacity: 10,
    description:
      'Learn to squat, press and deadlift in a small group. No experience needed.',
  },
  hiit: {
    name: 'Lunch HIIT',
    category: 'HIIT',
    coachName: 'Priya',
    durationMin: 30,
    capacity: 12,
    description:
      'Short, hard intervals on the rower and the floor, with time left for a shower.',
  },
  boxing: {
    name: 'Boxfit',
    category: 'Boxing',
    coachName: 'Marek',
    durationMin: 50,
    capacity: 14,
    description:
      'Pads, bags and footwork, without sparring. Bring wraps; we have the gloves.',
  },
  pilates: {
    name: 'Mat Pilates',
    category: 'Yoga',
    coachName: 'Niamh',
    durationMin: 50,
    capacity: 14,
    description:
      'Slow, controlled work for posture and a strong back. Suits every level.',
  },
  kettlebell: {
    name: 'Kettlebell Club',
    category: 'Strength',
    coachName: 'Omar',
    durationMin: 45,
    capacity: 12,
    description:
      'Swings, cleans and carries in timed rounds, at a weight that suits you.',
  },
};

type ClassType = keyof typeof CLASS_TYPES;

type WeeklySlot = [
  time: string,
  type: ClassType,
  branch: keyof typeof DEMO_BRANCHES,
  weekdays: string,
];

const EVERY_DAY = 'Mon Tue Wed Thu Fri Sat Sun';

const WEEKLY_SLOTS: WeeklySlot[] = [
  ['06:30', 'spin', 'oldTown', 'Mon Wed Fri'],
  ['07:00', 'yoga', 'riverside', 'Tue Thu'],
  ['09:30', 'barbell', 'oldTown', EVERY_DAY],
  ['10:00', 'spin', 'riverside', 'Sat Sun'],
  ['11:00', 'pilates', 'harbour', 'Mon Wed Sat Sun'],
  ['12:15', 'hiit', 'riverside', EVERY_DAY],
  ['17:30', 'kettlebell', 'riverside', 'Mon Tue Wed Thu Fri'],
  ['18:00', 'yoga', 'harbour', EVERY_DAY],
  ['18:30', 'spin', 'riverside', EVERY_DAY],
  ['19:30', 'boxing', 'oldTown', EVERY_DAY],
  ['20:30', 'pilates', 'riverside', 'Tue Thu Fri'],
];

export interface DemoClass extends OfficeClass {
  id: string;
  gymId: string;
  date: CalendarDate;
}

const listSlots = (date: CalendarDate): WeeklySlot[] => {
  const weekday = formatCalendarDate(date, 'EEE');
  return WEEKLY_SLOTS.filter(([, , , weekdays]) => weekdays.includes(weekday));
};

export const listStartTimes = (date: CalendarDate): string[] =>
  listSlots(date).map(([time]) => time);

export const buildDemoClass = (date: CalendarDate, time: string): DemoClass => {
  const slot = listSlots(date).find(([slotTime]) => slotTime === time);
  if (!slot) {
    throw new Error(`The timetable has no class on ${date} at ${time}`);
  }
  const [, type, branch] = slot;
  return {
    ...CLASS_TYPES[type],
    id: getDemoId(`class:${date}:${time}`),
    gymId: DEMO_GYM.id,
    branchId: DEMO_BRANCHES[branch].id,
    date,
    startsAt: getZonedInstant(date, time, DEMO_GYM.timezone).toISOString(),
  };
};

/** Returns a pseudo-random integer below `limit` that is the same at every start. */
export const getStableInteger = ({id}: DemoClass, limit: number): number =>
  Number.parseInt(id.slice(0, 8), 16) % limit;
