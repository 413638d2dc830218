import {buildLink} from '@chalkspot/core/links';
import fc from 'fast-check';
import {expect} from 'vitest';
import {createTestClass} from '../../../dev/harness/classes';
import {test} from '../support/fixtures';
import {
  buildSequence,
  createMembers,
  getClass,
  listPositions,
  listRoster,
  registerDevice,
} from './support';

const MEMBER_COUNT = 10;
const CLASS_COUNT = 2;

const commandArbitrary = fc.record({
  type: fc.constantFrom(
    'book',
    'book',
    'book',
    'book',
    'cancel',
    'remove',
    'resize',
    'changeBranch',
  ),
  classIndex: fc.nat(CLASS_COUNT - 1),
  memberIndex: fc.nat(MEMBER_COUNT - 1),
  capacity: fc.integer({min: 1, max: 5}),
});

const batchesArbitrary = fc.array(
  fc.array(commandArbitrary, {minLength: 8, maxLength: 20}),
  {minLength: 3, maxLength: 5},
);

/** A reduced capacity hides an overbooking from a later read, so this checks each write. */
const OVERBOOKING_TRIGGER = `
  CREATE FUNCTION reject_overbooking() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN RAISE 'booked_count % exceeds capacity %', NEW.booked_count, NEW.capacity; END $$;
  CREATE TRIGGER reject_overbooking BEFORE UPDATE ON class_sessions FOR EACH ROW
  WHEN (NEW.booked_count > OLD.booked_count AND NEW.booked_count > NEW.capacity)
  EXECUTE FUNCTION reject_overbooking()`;

const ignoreExpectedRefusal = error => {
  if (!['not_found', 'branch_not_covered'].includes(error.code)) {
    throw error;
  }
};

const expectConsistentSeats = (session, roster) => {
  const countStatus = status =>
    roster.filter(booking => booking.status === status).length;
  const freeSeatCount = Math.max(session.capacity - session.bookedCount, 0);
  expect(session.bookedCount).toBe(countStatus('booked'));
  expect(session.waitlistCount).toBe(countStatus('waitlisted'));
  expect(Math.min(freeSeatCount, session.waitlistCount)).toBe(0);
  expect(listPositions(roster)).toEqual(buildSequence(session.waitlistCount));
};

const expectOneNotificationPerPromotion = async (pool, {id}) => {
  const {rows} = await pool.query(
    `SELECT
      (SELECT count(*) FROM booking_events WHERE booking_id = $1 AND type = 'promoted') AS promotions,
      (SELECT count(*) FROM notifications WHERE link = $2 AND title LIKE 'You’re in%') AS notifications`,
    [id, buildLink('bookings', id)],
  );
  expect(rows[0].notifications).toBe(rows[0].promotions);
};

test('concurrent books, cancels, resizes and plan changes keep the seats consistent', async ({
  server,
  gym,
}) => {
  const {pool} = server.context.database;
  await pool.query(OVERBOOKING_TRIGGER);
  const otherBranchId = await gym.createBranch('Harbour');
  const members = await createMembers(gym, MEMBER_COUNT);
  // A second device makes each change also lock that member's sync row.
  for (const member of members) {
    await registerDevice(await member.signIn());
  }
  const commandHandlers = {
    book: (testClass, member) => testClass.bookAs(member),
    cancel: (testClass, member) => testClass.cancelAs(member),
    remove: (testClass, member) => testClass.removeMember(member),
    resize: (testClass, _member, capacity) => testClass.putClass({capacity}),
    changeBranch: async (_testClass, member) => {
      await member.putMembership({branchIds: [otherBranchId]});
      await member.putMembership();
    },
  };
  let hasPromoted = false;

  const property = fc.asyncProperty(batchesArbitrary, async batches => {
    const classes = await Promise.all(
      buildSequence(CLASS_COUNT).map(capacity =>
        createTestClass(gym, {capacity}),
      ),
    );
    for (const batch of batches) {
      await Promise.all(
        batch.map(({type, classIndex, memberIndex, capacity}) =>
          commandHandlers[type](
            classes[classIndex],
            members[memberIndex],
            capacity,
          ).catch(ignoreExpectedRefusal),
        ),
      );
      for (const testClass of classes) {
        const roster = await listRoster(gym, testClass);
        expectConsistentSeats(await getClass(members[0], testClass), roster);
        await Promise.all(
          roster.map(booking =>
            expectOneNotificationPerPromotion(pool, booking),
          ),
        );
        hasPromoted ||= roster.some(booking => booking.promotedAt !== null);
      }
    }
  });

  await fc.assert(property, {seed: 20270107, numRuns: 20, endOnFailure: true});
  expect(hasPromoted).toBe(true);
});
