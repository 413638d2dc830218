import {type CalendarDate, getCalendarDate} from '@chalkspot/core/time';
import {useMemo} from 'react';
import {useServerNow} from '../contexts/useServerNow';
import {useGym} from './gyms';

/** Returns the server's time and its date in the gym's zone. */
export const useGymClock = (): {now: Date; today: CalendarDate} => {
  const now = useServerNow();
  const {timezone} = useGym();
  return useMemo(
    () => ({now, today: getCalendarDate(now, timezone)}),
    [now, timezone],
  );
};
