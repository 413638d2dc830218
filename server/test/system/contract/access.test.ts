import {expect} from 'vitest';
import {createHttpClient} from '../../../../dev/harness/httpClient';
import {ROUTE_EXAMPLES} from '../../../../dev/harness/routeExamples';
import {test} from '../../support/fixtures';
import {
  isMemberRoute,
  nameExamples,
  prepareRequest,
  readOutcome,
} from './support';

const PUBLIC_ROUTES = [
  'GET /health',
  'POST /auth/login',
  'POST /auth/refresh',
  'POST /auth/forgot',
  'POST /auth/reset',
  'POST /payments/confirmations',
];

const TURNSTILE_ROUTE = 'POST /office/entries';

const LAPSED_MEMBER_ROUTES = [
  'POST /auth/logout',
  'POST /auth/logout-all',
  'POST /auth/password',
  'GET /gym',
  'GET /me',
  'GET /me/photo',
  'GET /me/photo/thumbnail',
  'GET /membership',
  'GET /documents',
  'GET /documents/:id/file',
  'GET /billing/summary',
  'GET /invoices',
  'GET /invoices/:id',
  'GET /invoices/:id/pdf',
  'GET /wallet',
  'GET /wallet/transactions',
  'GET /statement',
  'GET /statement/pdf',
  'GET /statement/csv',
];

const guardedExamples = ROUTE_EXAMPLES.filter(
  ({name}) => !PUBLIC_ROUTES.includes(name),
);
const memberExamples = ROUTE_EXAMPLES.filter(isMemberRoute);
const admitsLapsedMember = ({name}) => LAPSED_MEMBER_ROUTES.includes(name);

/** Decides by the path, so that a wrong `access` in the contract fails the test. */
const getAdmittedCredential = ({name, route}) => {
  if (name === TURNSTILE_ROUTE) {
    return 'entry key';
  }
  return route.path.startsWith('/office/') ? 'office key' : 'access token';
};

const sendAsLapsedMember = async (server, gym, example) => {
  const {member, sendRequest} = await prepareRequest(server, gym, example);
  await member.putMembership({endDate: '2026-12-31'});
  return readOutcome(sendRequest());
};

test.for(nameExamples(guardedExamples))(
  '%s refuses every credential but its own',
  async ([, example], {server, gym}) => {
    const {member, input} = await prepareRequest(server, gym, example);
    const clientByCredential = {
      'no token': server.publicClient,
      'unknown token': createHttpClient(server.url, 'unknown'),
      'access token': member,
      'office key': gym.office,
      'entry key': gym.turnstile,
    };
    delete clientByCredential[getAdmittedCredential(example)];

    for (const [credential, client] of Object.entries(clientByCredential)) {
      const outcome = await readOutcome(
        client.fetchRoute(example.route, input),
      );

      expect({credential, ...outcome}).toMatchObject({
        credential,
        status: 401,
        code: 'unauthorized',
      });
    }
  },
);

test.for(nameExamples(memberExamples.filter(admitsLapsedMember)))(
  '%s admits a lapsed member',
  async ([, example], {server, gym}) => {
    expect(await sendAsLapsedMember(server, gym, example)).toEqual({
      status: expect.toBeOneOf([200, 204]),
    });
  },
);

test.for(
  nameExamples(memberExamples.filter(example => !admitsLapsedMember(example))),
)('%s refuses a lapsed member', async ([, example], {server, gym}) => {
  expect(await sendAsLapsedMember(server, gym, example)).toMatchObject({
    status: 403,
    code: 'membership_lapsed',
  });
});
