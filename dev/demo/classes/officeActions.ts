import {classOfficeRoutes, classRoutes} from '@chalkspot/core/classes/contract';
import type {Booking} from '@chalkspot/core/classes/records';
import {canCancelBooking} from '@chalkspot/core/classes/rules';
import {
  type Demo,
  DEMO_LOGINS,
  type OfficeAction,
  OTHER_DEMO_MEMBERS,
} from '../demo';
import {cancelClass, type ClassChange, postponeClass} from './classChanges';

const {longStanding, newcomer} = DEMO_LOGINS;

const listBookings = (
  demo: Demo,
  memberId: string,
  when: 'upcoming' | 'past',
): Promise<Booking[]> =>
  demo.runAsMember(memberId, async client => {
    const {items} = await client.callRoute(classRoutes.listBookings, {
      query: {when},
    });
    return items;
  });

const findNextBooking = async (
  demo: Demo,
  memberId: string,
  status: Booking['status'],
): Promise<Booking | undefined> => {
  const bookings = await listBookings(demo, memberId, 'upcoming');
  const now = demo.context.clock.getNow();
  return bookings.find(
    booking => booking.status === status && canCancelBooking(booking, now),
  );
};

const freeSeat = async (demo: Demo): Promise<string> => {
  const booking =
    (await findNextBooking(demo, newcomer.id, 'waitlisted')) ??
    (await findNextBooking(demo, longStanding.id, 'waitlisted'));
  if (!booking) {
    return 'Join a waitlist as Maya or Leo first.';
  }
  const {id, name} = booking.session;
  const roster = await demo.office.callRoute(classOfficeRoutes.listRoster, {
    params: {id},
    query: {},
  });
  const seat = roster.items.find(
    ({status, memberId}) =>
      status === 'booked' &&
      OTHER_DEMO_MEMBERS.some(member => member.id === memberId),
  );
  if (!seat) {
    return `Only test logins have seats in ${name}.`;
  }
  await demo.office.callRoute(classOfficeRoutes.removeMember, {
    params: {id, memberId: seat.memberId},
  });
  return `Removed ${seat.memberName} from ${name}.`;
};

const markAttendance = async (demo: Demo): Promise<string> => {
  const bookings = await listBookings(demo, longStanding.id, 'past');
  const booking = bookings.find(
    ({status}) => status === 'booked' || status === 'noShow',
  );
  if (!booking) {
    return 'Maya’s recent classes are all marked as attended.';
  }
  await demo.office.callRoute(classOfficeRoutes.markAttendance, {
    params: {id: booking.sessionId, memberId: booking.memberId},
    body: {status: 'attended'},
  });
  return `Maya attended ${booking.session.name} on ${booking.session.date}.`;
};

const changeNextClass = async (
  demo: Demo,
  changeClass: ClassChange,
): Promise<string> => {
  const booking = await findNextBooking(demo, longStanding.id, 'booked');
  return booking
    ? changeClass(demo, booking.session)
    : 'Book a class as Maya first.';
};

export const classOfficeActions: OfficeAction[] = [
  {label: 'Free a seat for the waitlist', run: freeSeat},
  {label: 'Mark Maya as attended', run: markAttendance},
  {
    label: 'Move Maya’s next class',
    run: demo => changeNextClass(demo, postponeClass),
  },
  {
    label: 'Cancel Maya’s next class',
    run: demo => changeNextClass(demo, cancelClass),
  },
];
