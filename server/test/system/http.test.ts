import {systemRoutes} from '@chalkspot/core/contract/system';
import {expect} from 'vitest';
import {TEST_NOW} from '../../../dev/harness/testServer';
import {test} from '../support/fixtures';

const postLogin = (server, body) =>
  fetch(`${server.url}/auth/login`, {
    method: 'POST',
    headers: {'content-type': 'application/json'},
    body,
  });

test('a response carries the server’s time and forbids caching', async ({
  server,
}) => {
  const {headers} = await server.publicClient.fetchRoute(
    systemRoutes.getHealth,
    {},
  );

  expect(Object.fromEntries(headers)).toMatchObject({
    'server-time': TEST_NOW,
    'cache-control': 'no-store',
  });
});

test('the OpenAPI document describes a route from the contract', async ({
  server,
}) => {
  const {paths} = await (await fetch(`${server.url}/openapi.json`)).json();

  expect(paths['/office/branches/{id}'].put).toMatchObject({
    security: [{officeKey: []}],
    requestBody: {
      content: {'application/json': {schema: {required: ['name']}}},
    },
  });
});

test('malformed JSON gets a 400 with a code and a message', async ({
  server,
}) => {
  const response = await postLogin(server, '{"gymCode":');

  expect(response.status).toBe(400);
  expect(await response.json()).toEqual({
    code: 'invalid_request',
    message: expect.stringContaining('JSON'),
  });
});

test('an unknown path gets a 404 with a code and a message', async ({
  server,
}) => {
  const response = await fetch(`${server.url}/unknown`);

  expect(response.status).toBe(404);
  expect(await response.json()).toEqual({
    code: 'not_found',
    message: 'We couldn’t find that address.',
  });
});
