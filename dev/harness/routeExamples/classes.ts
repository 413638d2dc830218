import {randomUUID} from 'node:crypto';
import {
  classOfficeRoutes,
  classRoutes,
  type OfficeClass,
} from '@chalkspot/core/classes/contract';
import type {Booking} from '@chalkspot/core/classes/records';
import {
  reviewOfficeRoutes,
  reviewRoutes,
} from '@chalkspot/core/reviews/contract';
import {MINUTE_MS} from '@chalkspot/core/time';
import {defineEmptyExample, defineExample, type Scenario} from './example';

/** Soon enough for the desk to mark attendance. */
const CLASS_START_DELAY_MS = 10 * MINUTE_MS;

const buildClass = ({branchId, now}: Scenario): OfficeClass => ({
  branchId,
  name: 'Spin 45',
  category: 'Cycle',
  coachName: 'Dana Reyes',
  description: 'Intervals on the bike.',
  startsAt: new Date(now.getTime() + CLASS_START_DELAY_MS).toISOString(),
  durationMin: 45,
  capacity: 20,
});

const prepareClass = async (
  scenario: Scenario,
): Promise<{params: {id: string}}> => {
  const params = {id: randomUUID()};
  await scenario.office.callRoute(classOfficeRoutes.putClass, {
    params,
    body: buildClass(scenario),
  });
  return {params};
};

const createBooking = async (scenario: Scenario): Promise<Booking> =>
  scenario.member.callRoute(
    classRoutes.bookClass,
    await prepareClass(scenario),
  );

const prepareBooking = async (
  scenario: Scenario,
): Promise<{params: {id: string}}> => ({
  params: {id: (await createBooking(scenario)).id},
});

const prepareBookedClass = async (
  scenario: Scenario,
): Promise<{params: {id: string}; query: object}> => ({
  params: {id: (await createBooking(scenario)).sessionId},
  query: {},
});

const prepareRosterEntry = async (
  scenario: Scenario,
): Promise<{params: {id: string; memberId: string}}> => {
  const {sessionId, memberId} = await createBooking(scenario);
  return {params: {id: sessionId, memberId}};
};

const prepareReview = async (
  scenario: Scenario,
): Promise<{body: {sessionId: string; rating: number; text: string}}> => {
  const {sessionId} = await scenario.office.callRoute(
    classOfficeRoutes.markAttendance,
    {
      ...(await prepareRosterEntry(scenario)),
      body: {status: 'attended'},
    },
  );
  return {body: {sessionId, rating: 5, text: 'Great playlist.'}};
};

export const classExamples = [
  defineExample(classRoutes.listClasses, async scenario => {
    await prepareClass(scenario);
    return {
      query: {date: scenario.today, days: 15, branchId: scenario.branchId},
    };
  }),
  defineEmptyExample(classRoutes.listCategories, prepareClass),
  defineEmptyExample(classRoutes.getUsualClass),
  defineExample(classRoutes.getClass, prepareClass),
  defineExample(classRoutes.getNextOccurrence, prepareClass),
  defineExample(classRoutes.bookClass, prepareClass),
  defineExample(classRoutes.cancelBooking, prepareBookedClass),
  defineEmptyExample(classRoutes.listBookings, createBooking),
  defineEmptyExample(classRoutes.getBookingTotals),
  defineExample(classRoutes.getBooking, prepareBooking),
  defineExample(classRoutes.downloadCalendarEvent, prepareBooking),
  defineExample(classOfficeRoutes.putClass, async scenario => ({
    params: {id: randomUUID()},
    body: buildClass(scenario),
  })),
  defineExample(classOfficeRoutes.cancelClass, prepareBookedClass),
  defineExample(classOfficeRoutes.listRoster, prepareBookedClass),
  defineExample(classOfficeRoutes.bookMember, async scenario => {
    const {params} = await prepareClass(scenario);
    return {params: {...params, memberId: scenario.member.id}};
  }),
  defineExample(classOfficeRoutes.removeMember, prepareRosterEntry),
  defineExample(classOfficeRoutes.markAttendance, async scenario => ({
    ...(await prepareRosterEntry(scenario)),
    body: {status: 'attended' as const},
  })),
  defineExample(reviewRoutes.createReview, prepareReview),
  defineEmptyExample(reviewOfficeRoutes.listReviews, async scenario =>
    scenario.member.callRoute(
      reviewRoutes.createReview,
      await prepareReview(scenario),
    ),
  ),
];
