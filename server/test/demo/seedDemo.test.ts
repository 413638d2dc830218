import {billingRoutes} from '@chalkspot/core/billing/contract';
import {classRoutes} from '@chalkspot/core/classes/contract';
import {membershipRoutes} from '@chalkspot/core/membership/contract';
import {notificationRoutes} from '@chalkspot/core/notifications/contract';
import {profileRoutes} from '@chalkspot/core/profile/contract';
import {DAY_MS} from '@chalkspot/core/time';
import {afterAll, beforeAll, describe, expect, test} from 'vitest';
import {
  buildDemoClass,
  listStartTimes,
} from '../../../dev/demo/classes/timetable';
import {DEMO_BRANCHES, DEMO_LOGINS} from '../../../dev/demo/demo';
import {seedDemo} from '../../../dev/demo/seedDemo';
import {putWalletTxn} from '../../../dev/harness/billing';
import {startTestServer} from '../../../dev/harness/testServer';

const APP_URL = 'http://localhost';
const {longStanding, newcomer, frozen, expired} = DEMO_LOGINS;
const BOOKED_CLASS = buildDemoClass('2027-01-14', '18:30');
/** The first run books this class for the long-standing member. */
const CANCELLED_CLASS = buildDemoClass('2027-01-12', '19:30');

describe('seeding the demo gym again after 4 days', () => {
  let server;
  let demo;
  let expectedBalanceMinor;

  const callAs = (member, route, input = {}) =>
    demo.runAsMember(member.id, client => client.callRoute(route, input));

  const listUpcomingClassIds = async member => {
    const {items} = await callAs(member, classRoutes.listBookings, {query: {}});
    return items.map(booking => booking.sessionId);
  };

  beforeAll(async () => {
    server = await startTestServer();
    demo = await seedDemo(server, APP_URL);
    await callAs(newcomer, classRoutes.bookClass, {
      params: {id: BOOKED_CLASS.id},
    });
    await callAs(longStanding, classRoutes.cancelBooking, {
      params: {id: CANCELLED_CLASS.id},
    });
    await callAs(longStanding, profileRoutes.updateMember, {
      body: {name: 'Maya Lind', fitnessGoal: 'Swim 1 km'},
    });
    await callAs(newcomer, membershipRoutes.cancelAutoRenew);
    await putWalletTxn(demo.office, longStanding.id);
    const wallet = await callAs(longStanding, billingRoutes.getWallet);
    expectedBalanceMinor = wallet.balanceMinor;

    server.clock.advanceBy(4 * DAY_MS);
    demo = await seedDemo(server, APP_URL);
  });

  afterAll(() => server.stop());

  test('keeps a booking', async () => {
    expect(await listUpcomingClassIds(newcomer)).toEqual([BOOKED_CLASS.id]);
  });

  test('does not restore a cancelled booking', async () => {
    expect(await listUpcomingClassIds(longStanding)).not.toContain(
      CANCELLED_CLASS.id,
    );
  });

  test('keeps a profile edit', async () => {
    expect(await callAs(longStanding, profileRoutes.getMember)).toMatchObject({
      name: 'Maya Lind',
      fitnessGoal: 'Swim 1 km',
    });
  });

  test('keeps auto-renew cancelled', async () => {
    const membership = await callAs(newcomer, membershipRoutes.getMembership);

    expect(membership.autoRenew).toBe(false);
  });

  test('keeps the wallet balance', async () => {
    const wallet = await callAs(longStanding, billingRoutes.getWallet);

    expect(wallet.balanceMinor).toBe(expectedBalanceMinor);
  });

  test('does not repeat an invoice', async () => {
    const {items} = await callAs(newcomer, billingRoutes.listInvoices, {
      query: {},
    });

    expect(items).toHaveLength(1);
  });

  test('extends the timetable past the last day of the first run', async () => {
    const date = '2027-01-31';

    const {items} = await callAs(longStanding, classRoutes.listClasses, {
      query: {date},
    });

    expect(items).toHaveLength(listStartTimes(date).length);
  });

  test('leaves a full class and one with one spot at the newcomer’s branch', async () => {
    const {items} = await callAs(newcomer, classRoutes.listClasses, {
      query: {date: '2027-01-12', branchId: DEMO_BRANCHES.riverside.id},
    });

    expect(items.map(item => item.capacity - item.bookedCount)).toEqual(
      expect.arrayContaining([0, 1]),
    );
  });

  test.each([
    ['active', longStanding],
    ['frozen', frozen],
    ['expired', expired],
  ])('keeps the status of the %s login', async (expectedStatus, member) => {
    const {status} = await callAs(member, membershipRoutes.getMembership);

    expect(status).toBe(expectedStatus);
  });

  test('leaves the Inbox in date order', async () => {
    const {items} = await callAs(
      longStanding,
      notificationRoutes.listNotifications,
      {query: {}},
    );
    const instants = items.map(item => item.createdAt);

    expect(instants.length).toBeGreaterThan(1);
    expect(instants).toEqual(instants.toSorted().reverse());
  });
});
