import type {ActivityTotals} from '@chalkspot/core/activity/days';
import type {TFunction} from 'i18next';
import type {Stat} from '../../components/StatTiles';
import {colors} from '../../theme';
import {formatActiveTime, formatCalories} from './format';

export const listActivityStats = (
  t: TFunction,
  totals: ActivityTotals | undefined,
): Stat[] => [
  {
    value: formatCalories(t, totals),
    label: t('activity.calories'),
    icon: 'fire',
    iconColor: colors.flame,
  },
  {
    value: formatActiveTime(t, totals),
    label: t('activity.activeTime'),
    icon: 'timer-outline',
  },
];
