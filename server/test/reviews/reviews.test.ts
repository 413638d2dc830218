import {
  reviewOfficeRoutes,
  reviewRoutes,
} from '@chalkspot/core/reviews/contract';
import {DAY_MS} from '@chalkspot/core/time';
import {expect} from 'vitest';
import {
  createAttendedClass,
  createTestClass,
} from '../../../dev/harness/classes';
import {listBookings} from '../classes/support';
import {test as baseTest} from '../support/fixtures';

const test = baseTest.extend({
  attendedClass: async ({server, gym, member}, provide) =>
    provide(
      await createAttendedClass(server, gym, member, {
        startsAt: '2027-01-05T17:00:00Z',
      }),
    ),
});

const postReview = (member, body) =>
  member.callRoute(reviewRoutes.createReview, {body});

test('shows the rating on the booking', async ({member, attendedClass}) => {
  await postReview(member, {
    sessionId: attendedClass.id,
    rating: 4,
    text: 'x'.repeat(1000),
  });

  expect(await listBookings(member, 'past')).toMatchObject([{rating: 4}]);
});

test('stores a review that is sent twice once', async ({
  member,
  attendedClass,
}) => {
  const body = {sessionId: attendedClass.id, rating: 5, text: ' '};

  const [first, second] = await Promise.all([
    postReview(member, body),
    postReview(member, body),
  ]);

  expect(second).toEqual(first);
});

test('refuses a second review of a class', async ({member, attendedClass}) => {
  await postReview(member, {sessionId: attendedClass.id, rating: 5});

  await expect(
    postReview(member, {sessionId: attendedClass.id, rating: 1}),
  ).rejects.toMatchObject({code: 'already_reviewed'});
});

test.for(['noShow', 'booked'])(
  'refuses a review of a booking marked %s',
  async (status, {member, attendedClass}) => {
    await attendedClass.markAttendance(member, status);

    await expect(
      postReview(member, {sessionId: attendedClass.id, rating: 5}),
    ).rejects.toMatchObject({code: 'not_attended'});
  },
);

test('answers 404 for another gym’s class', async ({member, otherGym}) => {
  const {id} = await createTestClass(otherGym);

  await expect(
    postReview(member, {sessionId: id, rating: 5}),
  ).rejects.toMatchObject({status: 404});
});

test.for([
  {rating: 0},
  {rating: 6},
  {rating: 4.5},
  {rating: 5, text: 'x'.repeat(1001)},
])('refuses invalid review %#', async (body, {member}) => {
  await expect(postReview(member, body)).rejects.toMatchObject({status: 400});
});

test('refuses a second review of the gym on one day', async ({member}) => {
  await postReview(member, {rating: 5});

  await expect(postReview(member, {rating: 4})).rejects.toMatchObject({
    code: 'already_reviewed',
  });
});

test('lists only the gym’s own reviews for its office, newest first', async ({
  server,
  gym,
  otherGym,
  member,
}) => {
  await postReview(await otherGym.createMember(), {rating: 1});
  await postReview(member, {rating: 3, text: 'Cold showers'});
  server.clock.advanceBy(DAY_MS);
  await postReview(member, {rating: 5});

  const {items} = await gym.office.callRoute(
    reviewOfficeRoutes.listReviews,
    {},
  );

  expect(items).toMatchObject([
    {rating: 5, text: null, sessionId: null},
    {rating: 3, text: 'Cold showers'},
  ]);
});
