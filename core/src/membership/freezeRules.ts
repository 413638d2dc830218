import {z} from 'zod';
import {dateSchema} from '../contract/schemas';
import {addCalendarDays, type CalendarDate, formatCalendarDate} from '../time';
import type {FreezePeriod, Membership} from './contract';

/** A whole number, as in `7`, `7,0` or `7 days`. */
const DAY_COUNT_PATTERN = /^\d{1,4}([.,]0{0,2})?\s*(d|days?)?$/i;

export type FreezeBlocker = 'pending' | 'noDaysLeft' | 'termEnding';

export interface FreezeIssue {
  field: keyof FreezePeriod;
  message: string;
}

export type FreezeForm = Record<keyof FreezePeriod, string>;

const formatDate = (date: CalendarDate): string =>
  formatCalendarDate(date, 'd MMM yyyy');

/** Returns the last frozen day. */
const getFreezeEndDate = ({startDate, days}: FreezePeriod): CalendarDate =>
  addCalendarDays(startDate, days - 1);

export const formatFreezePeriod = (period: FreezePeriod): string =>
  period.days === 1
    ? formatDate(period.startDate)
    : `${formatDate(period.startDate)} – ${formatDate(getFreezeEndDate(period))}`;

export const countFreezeDaysLeft = (membership: Membership): number =>
  Math.max(membership.freezeDaysAllowed - membership.freezeDaysUsed, 0);

/** Returns why no freeze of any dates can be requested, or undefined. */
export const findFreezeBlocker = (
  membership: Membership,
  today: CalendarDate,
): FreezeBlocker | undefined => {
  if (membership.freezes.some(freeze => freeze.status === 'pending')) {
    return 'pending';
  }
  if (countFreezeDaysLeft(membership) === 0) {
    return 'noDaysLeft';
  }
  return membership.endDate <= today ? 'termEnding' : undefined;
};

/** Checks `period` against the term's dates, its allowance and its approved freezes. */
export const findTermIssue = (
  period: FreezePeriod,
  membership: Membership,
): FreezeIssue | undefined => {
  const {startDate, days} = period;
  const daysLeft = countFreezeDaysLeft(membership);
  if (startDate < membership.startDate || startDate > membership.endDate) {
    return {
      field: 'startDate',
      message: `A freeze must start within the membership, which ends on ${formatDate(membership.endDate)}.`,
    };
  }
  if (daysLeft === 0) {
    return {field: 'days', message: 'There are no freeze days left.'};
  }
  if (days < 1 || days > daysLeft) {
    return {
      field: 'days',
      message:
        daysLeft === 1
          ? 'There is only 1 freeze day left.'
          : `A freeze can last from 1 to ${daysLeft} days.`,
    };
  }
  const overlappingFreeze = membership.freezes.find(
    freeze =>
      freeze.status === 'approved' &&
      freeze.startDate <= getFreezeEndDate(period) &&
      freeze.endDate >= startDate,
  );
  return (
    overlappingFreeze && {
      field: 'startDate',
      message: `This overlaps your freeze of ${formatFreezePeriod(overlappingFreeze)}.`,
    }
  );
};

export const findFreezeRequestIssue = (
  period: FreezePeriod,
  membership: Membership,
  today: CalendarDate,
): FreezeIssue | undefined =>
  period.startDate <= today
    ? {
        field: 'startDate',
        message: 'A freeze can start tomorrow at the earliest.',
      }
    : findTermIssue(period, membership);

/** Parses the form's text, without the rules that need a membership. */
const freezeFieldsSchema = z.object({
  startDate: z
    .string()
    .refine(
      text => dateSchema.safeParse(text).success,
      'Choose a real start date.',
    ),
  days: z
    .string()
    .normalize('NFKC')
    .trim()
    .regex(DAY_COUNT_PATTERN, 'Enter a whole number of days, like 7.')
    .transform(text => Number.parseInt(text, 10)),
});

export const createFreezeFormSchema = (
  membership: Membership,
  today: CalendarDate,
): z.ZodType<FreezePeriod, FreezeForm> =>
  freezeFieldsSchema.transform((period, context) => {
    const issue = findFreezeRequestIssue(period, membership, today);
    if (issue) {
      context.addIssue({
        code: 'custom',
        path: [issue.field],
        message: issue.message,
      });
    }
    return period;
  });
