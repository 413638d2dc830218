/**
 * Gyms' own systems depend on these paths, bodies and field names. They are
 * written out instead of imported, so that a change to the contract fails here.
 */
import {randomUUID} from 'node:crypto';
import {DAY_MS, MINUTE_MS} from '@chalkspot/core/time';
import {afterAll, test as baseTest, beforeAll, expect} from 'vitest';
import {createDocument} from '../../../dev/harness/documents';
import {createHttpClient} from '../../../dev/harness/httpClient';
import {extractLink} from '../../../dev/harness/mailbox';
import {buildTestProgram} from '../../../dev/harness/workouts';
import {
  DEV_WEBHOOK_SECRET,
  sendConfirmation,
} from '../../../dev/payments/paymentPage';
import {createGym} from '../../src/gyms/provisioning';
import {createDeployment} from '../faults/deployment';

const FIELDS_BY_RECORD = {
  Member:
    'id gymId authSubject name email phone birthDate photoUrl fitnessGoal stepGoal leaderboardOptIn homeBranchId',
  Gym: 'id code name timezone currency',
  Branch: 'id gymId name',
  Membership:
    'id memberId planName branchIds startDate endDate renewalDate autoRenew status freezeDaysAllowed freezeDaysUsed',
  FreezeRequest: 'id membershipId startDate days status',
  Invoice: 'id memberId date description amountMinor currency status pdfUrl',
  Wallet: 'memberId balanceMinor',
  WalletTxn: 'id memberId amountMinor kind paymentRef status createdAt',
  ClassSession:
    'id branchId name category coachName startsAt durationMin capacity bookedCount',
  Booking: 'id memberId sessionId status waitlistPos createdAt late',
  Program: 'id memberId title assignedBy',
  ProgramDay: 'id programId order title',
  PlannedExercise: 'id dayId exerciseId sets reps weightKg',
  Exercise: 'id name',
  WorkoutSession: 'id memberId programDayId startedAt finishedAt',
  SetLog: 'id sessionId exerciseId order reps weightKg done',
  PersonalRecord: 'memberId exerciseId best1RmKg bestWeightKg achievedAt',
  DailyActivity: 'memberId date steps calories activeMin source',
  Notification: 'id memberId type title body link readAt createdAt',
  NotificationPrefs:
    'memberId reminders payments announcements reminderLeadMin',
  Document: 'id memberId title fileUrl issuedAt',
  Review: 'id memberId sessionId rating text createdAt',
};

const GYM_CODE = 'IRON';
const BRANCH_ID = randomUUID();
const PASSWORD = 'correct horse battery';

let deployment;
let server;
let keys;

const getInstant = offsetMs => new Date(Date.now() + offsetMs).toISOString();
const getDate = dayOffset => getInstant(dayOffset * DAY_MS).slice(0, 10);

/** Sends `request`, such as `GET /me`, and resolves to the body. A refusal rejects with `status`, `code` and `message`. */
const callApi = async (token, request, body) => {
  const [method, path] = request.split(' ');
  const response = await fetch(server.url + path, {
    method,
    headers: {
      ...(token && {authorization: `Bearer ${token}`}),
      ...(body && {'content-type': 'application/json'}),
    },
    body: JSON.stringify(body),
  });
  const isJson = response.headers.get('content-type')?.includes('json');
  const content = await (isJson ? response.json() : response.text());
  if (!response.ok) {
    throw Object.assign(new Error(), content, {status: response.status});
  }
  return content;
};
const callPublic = (request, body) => callApi(null, request, body);
const callOffice = (request, body) => callApi(keys.officeKey, request, body);

const expectRecord = (record, recordName, values = {}) => {
  expect(Object.keys(record)).toEqual(
    expect.arrayContaining(FIELDS_BY_RECORD[recordName].split(' ')),
  );
  expect(record).toMatchObject(values);
};

const expectList = ({items, nextCursor}, recordName, firstValues) => {
  expect(nextCursor).toBeNull();
  expectRecord(items[0], recordName, firstValues);
};

const takeMailedLink = async email =>
  extractLink(await deployment.mailbox.takeMail(email));

const putClass = startsAt =>
  callOffice(`PUT /office/classes/${randomUUID()}`, {
    branchId: BRANCH_ID,
    name: 'Spin 45',
    category: 'Cycle',
    coachName: 'Dana',
    startsAt,
    durationMin: 45,
    capacity: 10,
  });

const putInvoice = memberId =>
  callOffice(`PUT /office/invoices/${randomUUID()}`, {
    memberId,
    date: getDate(0),
    description: 'Guest pass',
    amountMinor: 1500,
    currency: 'EUR',
    status: 'due',
  });

const test = baseTest.extend({
  member: async ({}, provide) => {
    const id = randomUUID();
    const email = `${id}@example.com`;
    await callOffice(`PUT /office/members/${id}`, {
      name: 'Maya Okafor',
      email,
      homeBranchId: BRANCH_ID,
    });
    const putMembership = changes =>
      callOffice(`PUT /office/memberships/${id}`, {
        memberId: id,
        planName: 'All-Access',
        branchIds: [BRANCH_ID],
        startDate: getDate(-30),
        endDate: getDate(300),
        autoRenew: false,
        freezeDaysAllowed: 10,
        ...changes,
      });
    await putMembership();
    await callOffice(`POST /office/members/${id}/invitation`);
    const token = (await takeMailedLink(email)).searchParams.get('token');
    await callPublic('POST /auth/reset', {token, password: PASSWORD});
    const signIn = () =>
      callPublic('POST /auth/login', {
        gymCode: GYM_CODE,
        email,
        password: PASSWORD,
      });
    const {accessToken, refreshToken} = await signIn();
    const call = (request, body) => callApi(accessToken, request, body);
    await provide({id, email, refreshToken, putMembership, signIn, call});
  },
});

beforeAll(async () => {
  deployment = await createDeployment();
  server = await deployment.startServer();
  keys = await createGym(deployment.database.db, {
    code: GYM_CODE,
    name: 'Iron Works',
    timezone: 'UTC',
    currency: 'EUR',
  });
  await callOffice(`PUT /office/branches/${BRANCH_ID}`, {name: 'Riverside'});
});

afterAll(() => deployment.destroy());

test('a refresh token is exchanged for a new pair', async ({member}) => {
  expect(
    await callPublic('POST /auth/refresh', {refreshToken: member.refreshToken}),
  ).toEqual({
    accessToken: expect.any(String),
    refreshToken: expect.any(String),
  });
});

test('a lapsed member gets no refresh token', async ({member}) => {
  await member.putMembership({endDate: getDate(-10)});

  expect(await member.signIn()).toEqual({accessToken: expect.any(String)});
});

test.for(['POST /auth/logout', 'POST /auth/logout-all'])(
  '%s ends the access token',
  async (request, {member}) => {
    await member.call(request);

    await expect(member.call('GET /me')).rejects.toMatchObject({
      status: 401,
      code: 'unauthorized',
    });
  },
);

test('a forgotten password mails a link to the reset page', async ({
  member,
}) => {
  await callPublic('POST /auth/forgot', {
    gymCode: GYM_CODE,
    email: member.email,
  });
  const {pathname, search} = await takeMailedLink(member.email);

  expect(pathname + search).toMatch(/^\/auth\/reset\?token=[\w-]+$/);
  expect(await callPublic(`GET /auth/reset${search}`)).toContain('<form');
});

test('a member reads and edits their record', async ({member}) => {
  expectRecord(await member.call('GET /me'), 'Member', {stepGoal: 8000});
  expectRecord(await member.call('PATCH /me', {stepGoal: 9000}), 'Member', {
    stepGoal: 9000,
  });
});

test('a member reads their gym and its branches', async ({member}) => {
  const gym = await member.call('GET /gym');

  expectRecord(gym, 'Gym');
  expectRecord(gym.branches[0], 'Branch');
});

test('an approved freeze moves the renewal date', async ({member}) => {
  await member.putMembership({
    endDate: '2900-01-31',
    renewalDate: '2900-02-01',
    autoRenew: true,
  });
  const freeze = await member.call('POST /freeze-requests', {
    startDate: getDate(5),
    days: 3,
  });
  await callOffice(`POST /office/freeze-requests/${freeze.id}/decision`, {
    status: 'approved',
  });

  expectRecord(freeze, 'FreezeRequest', {status: 'pending'});
  expectRecord(await member.call('GET /membership'), 'Membership', {
    renewalDate: '2900-02-04',
    freezeDaysUsed: 3,
  });
});

test('the turnstile admits an entry code', async ({member}) => {
  const {code, expiresAt} = await member.call('GET /entry-code');

  expect(Date.parse(expiresAt)).toBeGreaterThan(Date.now());
  expect(
    await callApi(keys.entryKey, 'POST /office/entries', {
      code,
      branchId: BRANCH_ID,
    }),
  ).toMatchObject({admitted: true, reason: null});
});

test('a member reads the schedule', async ({member}) => {
  const {id, startsAt} = await putClass(getInstant(5 * DAY_MS));

  expectList(
    await member.call(`GET /classes?date=${startsAt.slice(0, 10)}`),
    'ClassSession',
    {id},
  );
  expectRecord(await member.call(`GET /classes/${id}`), 'ClassSession');
});

test('a member books and cancels on the terms that they expect', async ({
  member,
}) => {
  const path = `/classes/${(await putClass(getInstant(DAY_MS))).id}/booking`;

  expectRecord(await member.call(`PUT ${path}`), 'Booking', {status: 'booked'});
  expectList(await member.call('GET /bookings?when=upcoming'), 'Booking');
  for (const terms of ['late', 'waitlist']) {
    await expect(
      member.call(`DELETE ${path}?expect=${terms}`),
    ).rejects.toMatchObject({status: 409});
  }
  expectRecord(await member.call(`DELETE ${path}?expect=free`), 'Booking', {
    status: 'cancelled',
    late: false,
  });
  expectList(await member.call('GET /bookings?when=past'), 'Booking');
});

test('a workout of a member’s own exercise sets a record', async ({member}) => {
  const exercise = await member.call(`PUT /exercises/${randomUUID()}`, {
    name: 'Sled push',
  });
  const path = `/workouts/${randomUUID()}`;
  await member.call(`PUT ${path}`, {
    startedAt: getInstant(-45 * MINUTE_MS),
    finishedAt: getInstant(0),
    editedAt: getInstant(0),
    sets: [
      {
        id: randomUUID(),
        exerciseId: exercise.id,
        order: 1,
        reps: 5,
        weightKg: 100,
        done: true,
      },
    ],
  });

  expectList(await member.call('GET /exercises'), 'Exercise');
  expectList(await member.call('GET /workouts'), 'WorkoutSession');
  expectRecord((await member.call(`GET ${path}`)).sets[0], 'SetLog');
  expectList(await member.call('GET /records'), 'PersonalRecord', {
    best1RmKg: 116.7,
  });
  await member.call(`DELETE ${path}`);
  await expect(member.call(`GET ${path}`)).rejects.toMatchObject({status: 404});
});

test('a member reads an assigned program', async ({member}) => {
  await callOffice(
    `PUT /office/programs/${randomUUID()}`,
    buildTestProgram(member.id, {Push: [['Bench press', 3, 5]]}),
  );
  const programs = await member.call('GET /programs');
  const [day] = programs.items[0].days;

  expectList(programs, 'Program');
  expectRecord(day, 'ProgramDay');
  expectRecord(day.exercises[0], 'PlannedExercise');
});

test('a member reads an invoice, its PDF and its notification', async ({
  member,
}) => {
  const {id} = await putInvoice(member.id);

  expectList(await member.call('GET /invoices'), 'Invoice', {id});
  expectRecord(await member.call(`GET /invoices/${id}`), 'Invoice');
  expect(await member.call(`GET /invoices/${id}/pdf`)).toMatch(/^%PDF-/);
  expectList(await member.call('GET /notifications'), 'Notification');
});

test('a member tops up and pays an invoice from the wallet', async ({
  member,
}) => {
  const {id} = await putInvoice(member.id);
  await callOffice('PUT /office/payment-page', {
    url: 'http://localhost/pay',
    webhookSecret: DEV_WEBHOOK_SECRET,
  });
  const {paymentRef, checkoutUrl} = await member.call('POST /wallet/top-ups', {
    amountMinor: 2000,
  });
  const confirmation = await sendConfirmation(server.url, {
    paymentRef,
    status: 'succeeded',
    amountMinor: 2000,
    currency: 'EUR',
  });

  expect(checkoutUrl).toMatch(/^http:\/\/localhost\/pay\?/);
  expect(confirmation.url).toBe(`${server.url}/payments/confirmations`);
  expectList(await member.call('GET /wallet/transactions'), 'WalletTxn', {
    paymentRef,
    kind: 'topup',
    status: 'succeeded',
  });
  expectRecord(await member.call(`POST /invoices/${id}/pay`), 'Invoice', {
    status: 'paid',
  });
  expectRecord(await member.call('GET /wallet'), 'Wallet', {balanceMinor: 500});
});

test('uploaded steps rank a member who has opted in', async ({member}) => {
  const totals = {
    steps: 7400,
    calories: 310,
    activeMin: 42,
    source: 'healthKit',
  };
  const entry = {rank: 1, name: 'Maya O.', steps: expect.any(Number)};
  // Tomorrow's upload keeps the member ranked if the week ends during this test.
  for (const date of [getDate(0), getDate(1)]) {
    expectRecord(
      await member.call(`PUT /activity/${date}`, totals),
      'DailyActivity',
      totals,
    );
  }

  expect(await member.call('GET /leaderboard')).toMatchObject({me: null});
  await member.call('PATCH /me', {leaderboardOptIn: true});
  expect(await member.call('GET /leaderboard')).toMatchObject({
    items: [entry],
    me: entry,
  });
});

test('the back office sends an announcement', async () => {
  const announcement = {title: 'Sauna closed', body: 'It reopens at 16:00.'};

  expect(
    await callOffice(`PUT /office/announcements/${randomUUID()}`, announcement),
  ).toMatchObject(announcement);
});

test('a member registers a device and reads their notification preferences', async ({
  member,
}) => {
  await member.call('POST /devices', {token: 'device-token', platform: 'ios'});

  expectRecord(
    await member.call('GET /notification-prefs'),
    'NotificationPrefs',
  );
});

test('a member reads their documents', async ({member}) => {
  await createDocument(
    {office: createHttpClient(server.url, keys.officeKey)},
    member.id,
  );

  expectList(await member.call('GET /documents'), 'Document');
});

test('a member reviews the gym', async ({member}) => {
  expectRecord(await member.call('POST /reviews', {rating: 5}), 'Review', {
    sessionId: null,
  });
});
