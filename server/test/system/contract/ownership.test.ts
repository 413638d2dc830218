import {expect} from 'vitest';
import {ROUTE_EXAMPLES} from '../../../../dev/harness/routeExamples';
import {test} from '../../support/fixtures';
import {
  isMemberRoute,
  listFields,
  nameExamples,
  prepareRequest,
  readOutcome,
  replaceField,
} from './support';

/** Version 4 only: the ids of the exercise catalogue, which everyone shares, are version 3. */
const RECORD_ID_PATTERN = /\w{8}-\w{4}-4\w{3}-\w{4}-\w{12}/g;

/** Matches the path of a field that names a stored record. */
const REFERENCE_PATH_PATTERN =
  /^params\.(id|paymentRef)$|(?<!entry|sellerTax)Id$|Ids\.\d+$/;

/** The routes that name or return classes, which the whole gym shares. */
const GYM_WIDE_ROUTES = [
  'GET /classes',
  'GET /classes/:id',
  'GET /classes/:id/next',
  'PUT /classes/:id/booking',
  'POST /reviews',
];

const guardedExamples = ROUTE_EXAMPLES.filter(
  ({route}) => route.access !== 'public',
);
const personalExamples = ROUTE_EXAMPLES.filter(
  example => isMemberRoute(example) && !GYM_WIDE_ROUTES.includes(example.name),
);
const isReference = ({path}) => REFERENCE_PATH_PATTERN.test(path.join('.'));
const takesReference = ({route}) => listFields(route, {}).some(isReference);
const isJsonRead = ({route}) => route.method === 'GET' && route.response;

/** Sends a valid request from `callerGym` once for each reference, with that one taken from `ownerGym`. */
const expectForeignIdsNotFound = async (
  server,
  ownerGym,
  callerGym,
  example,
) => {
  const owner = await prepareRequest(server, ownerGym, example);
  const caller = await prepareRequest(server, callerGym, example);
  if (example.route.method === 'PUT') {
    await readOutcome(owner.sendRequest());
  }
  const references = listFields(example.route, owner.input).filter(
    field => isReference(field) && field.value,
  );

  expect(references).not.toEqual([]);
  for (const {path, value} of references) {
    const outcome = await readOutcome(
      caller.sendRequest(replaceField(caller.input, path, value)),
    );

    expect({path, ...outcome}).toMatchObject({
      path,
      status: 404,
      code: 'not_found',
    });
  }
};

const readRecordIds = async (server, gym, example) => {
  const {sendRequest} = await prepareRequest(server, gym, example);
  const text = await (await sendRequest()).text();
  return text.match(RECORD_ID_PATTERN) ?? [];
};

/** Returns the ids that a new member of `ownerGym` and a new member of `callerGym` both receive. */
const listSharedIds = async (server, ownerGym, callerGym, example) => {
  const ownerIds = await readRecordIds(server, ownerGym, example);
  const callerIds = await readRecordIds(server, callerGym, example);
  return callerIds.filter(id => ownerIds.includes(id));
};

test.for(nameExamples(personalExamples.filter(takesReference)))(
  '%s answers 404 to another member’s ids',
  async ([, example], {server, gym}) => {
    await expectForeignIdsNotFound(server, gym, gym, example);
  },
);

test.for(nameExamples(guardedExamples.filter(takesReference)))(
  '%s answers 404 to another gym’s ids',
  async ([, example], {server, gym, otherGym}) => {
    await expectForeignIdsNotFound(server, gym, otherGym, example);
  },
);

test.for(nameExamples(personalExamples.filter(isJsonRead)))(
  '%s returns no record of another member',
  async ([, example], {server, gym}) => {
    const sharedIds = await listSharedIds(server, gym, gym, example);

    expect(
      sharedIds.filter(id => id !== gym.id && id !== gym.branchId),
    ).toEqual([]);
  },
);

test.for(nameExamples(guardedExamples.filter(isJsonRead)))(
  '%s returns no record of another gym',
  async ([, example], {server, gym, otherGym}) => {
    expect(await listSharedIds(server, gym, otherGym, example)).toEqual([]);
  },
);
