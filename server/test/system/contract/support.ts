import {buildHttpRequest} from '../../../../dev/harness/routeExamples/request';
import {TEST_NOW} from '../../../../dev/harness/testServer';

export const isMemberRoute = ({route}) =>
  route.access === 'anyMember' || route.access === 'activeMember';

/** Returns the rows of `test.for`, whose title then shows the route's name for `%s`. */
export const nameExamples = examples =>
  examples.map(example => [example.name, example]);

/** Prepares `example` for a new member of `gym`. */
export const prepareRequest = async (server, gym, {route, prepareInput}) => {
  const member = await gym.createMember();
  const input = await prepareInput({
    serverUrl: server.url,
    now: new Date(TEST_NOW),
    today: TEST_NOW.slice(0, 10),
    mailbox: server.mailbox,
    branchId: gym.branchId,
    office: gym.office,
    member,
  });
  const clientByAccess = {
    anyMember: member,
    activeMember: member,
    office: gym.office,
    turnstile: gym.turnstile,
  };

  /** Sends `sentInput` as the caller that the route admits. */
  const sendRequest = (sentInput = input) => {
    if (route.access !== 'public') {
      return clientByAccess[route.access].fetchRoute(route, sentInput);
    }
    const {path, ...options} = buildHttpRequest(route, sentInput);
    return fetch(server.url + path, options);
  };
  return {member, input, sendRequest};
};

/** Lists every value inside `parent`, at any depth, with the keys that lead to it. */
const listDescendants = (parent, parentPath) =>
  Object.entries(parent ?? {}).flatMap(([key, value]) => {
    const path = [...parentPath, key];
    const children =
      typeof value === 'object' ? listDescendants(value, path) : [];
    return [{path, value}, ...children];
  });

/** Lists the fields of `input`, and the optional top-level fields of `route` that it omits. */
export const listFields = (route, input) =>
  ['params', 'query', 'body'].flatMap(part => {
    const omittedFields = Object.fromEntries(
      Object.keys(route[part]?.shape ?? {}).map(key => [key, undefined]),
    );
    return listDescendants({...omittedFields, ...input[part]}, [part]);
  });

export const replaceField = (parent, [key, ...remainingPath], value) =>
  Object.assign(Array.isArray(parent) ? [...parent] : {...parent}, {
    [key]:
      remainingPath.length > 0
        ? replaceField(parent?.[key], remainingPath, value)
        : value,
  });

/** Resolves to the status, with the `code` and `message` of a refusal. */
export const readOutcome = async pendingResponse => {
  const response = await pendingResponse;
  const text = await response.text();
  return {status: response.status, ...(response.ok ? {} : JSON.parse(text))};
};
