import type {Booking} from '@chalkspot/core/classes/records';
import {hasClassStarted} from '@chalkspot/core/classes/rules';
import type {Gym} from '@chalkspot/core/gyms/contract';
import {buildLink} from '@chalkspot/core/links';
import type {NotificationPrefs} from '@chalkspot/core/notifications/contract';
import {MINUTE_MS} from '@chalkspot/core/time';
import {formatLabelledGymTime} from '../../i18n/gymTime';
import type {ScheduledNotification} from '../../services/push';
import {getServerNow} from '../../stores/networkStore';
import type {Environment} from '../sessionBase';

export const REMINDER_ID_PREFIX = 'class-reminder:';

/** Android holds 50 scheduled notifications, and the rest timer needs one of them. */
const MAX_REMINDER_COUNT = 45;

/** Returns a reminder for each seat in `upcomingBookings`, which are sorted by start. */
export const planReminders = (
  {i18n: {t}, network}: Environment,
  {timezone, branches}: Gym,
  upcomingBookings: Booking[],
  {reminders, reminderLeadMin}: NotificationPrefs,
): ScheduledNotification[] => {
  if (!reminders) {
    return [];
  }
  const now = getServerNow(network);
  const {clockOffsetMs} = network.getState();
  return upcomingBookings
    .filter(
      ({status, session}) =>
        status === 'booked' && !hasClassStarted(session, now),
    )
    .slice(0, MAX_REMINDER_COUNT)
    .map(({id, session: {name, startsAt, branchId}}) => ({
      // With startsAt in the id, a moved class loses its reminder even when the new one is overdue.
      id: `${REMINDER_ID_PREFIX}${id}:${startsAt}`,
      title: t('classes.reminder.title', {name}),
      body: t('classes.reminder.body', {
        time: formatLabelledGymTime(t, startsAt, timezone),
        branch: branches.find(branch => branch.id === branchId)?.name ?? '',
      }),
      link: buildLink('bookings', id),
      triggerAtMs:
        Date.parse(startsAt) - reminderLeadMin * MINUTE_MS - clockOffsetMs,
    }));
};
