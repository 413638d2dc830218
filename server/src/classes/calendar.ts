import type {Booking} from '@chalkspot/core/classes/records';
import {getClassEnd} from '@chalkspot/core/classes/rules';
import createCalendar, {ICalEventStatus} from 'ical-generator';
import type {MemberCaller} from '../auth/callers';
import type {Queryable} from '../database/connection';
import {getGym} from '../gyms/gyms';
import type {FileResponse} from '../http/router';
import {getBooking} from './bookings';

const EVENT_STATUSES: Record<Booking['status'], ICalEventStatus> = {
  booked: ICalEventStatus.CONFIRMED,
  attended: ICalEventStatus.CONFIRMED,
  noShow: ICalEventStatus.CONFIRMED,
  waitlisted: ICalEventStatus.TENTATIVE,
  cancelled: ICalEventStatus.CANCELLED,
};

export const buildCalendarFile = async (
  db: Queryable,
  {gymId, memberId, now}: MemberCaller,
  bookingId: string,
): Promise<FileResponse> => {
  const {session, status, events} = await getBooking(db, memberId, bookingId);
  const gym = await getGym(db, gymId);
  const branch = gym.branches.find(({id}) => id === session.branchId);
  const calendar = createCalendar({
    prodId: {company: 'Chalkspot', product: 'Chalkspot'},
  });
  calendar.createEvent({
    // The same id with a higher sequence makes a calendar update its copy.
    id: bookingId,
    sequence: events.length,
    stamp: now,
    start: new Date(session.startsAt),
    end: getClassEnd(session),
    summary: session.name,
    description: `With ${session.coachName}. ${session.description}`.trim(),
    location: `${gym.name}, ${branch?.name}`,
    status: EVENT_STATUSES[status],
  });
  return {fileName: `class-${session.date}.ics`, content: calendar.toString()};
};
