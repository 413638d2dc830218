import type {LeaderboardEntry} from '@chalkspot/core/activity/contract';
import type {ActivityTotals} from '@chalkspot/core/activity/days';
import type {TFunction} from 'i18next';

const COUNT_FORMAT = new Intl.NumberFormat('en');

export const formatCount = (count: number): string =>
  COUNT_FORMAT.format(count);

export const formatSteps = (t: TFunction, count: number): string =>
  t('activity.stepCount', {count, value: formatCount(count)});

export const formatCalories = (
  t: TFunction,
  totals?: ActivityTotals,
): string =>
  totals
    ? t('activity.kcal', {value: formatCount(totals.calories)})
    : t('activity.noValue');

export const formatActiveTime = (
  t: TFunction,
  totals?: ActivityTotals,
): string =>
  totals
    ? t('activity.minutes', {value: formatCount(totals.activeMin)})
    : t('activity.noValue');

export const getEntryName = (t: TFunction, entry: LeaderboardEntry): string =>
  entry.isMe ? t('activity.leaderboard.you') : entry.name;

export const describeEntry = (t: TFunction, entry: LeaderboardEntry): string =>
  t('activity.leaderboard.entryLabel', {
    rank: entry.rank,
    name: getEntryName(t, entry),
    steps: formatSteps(t, entry.steps),
  });
