import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import {gymOfficeRoutes} from '@chalkspot/core/gyms/contract';
import {expect} from 'vitest';
import {createHttpClient} from '../../../dev/harness/httpClient';
import {newGymSchema} from '../../src/gyms/provisioning';
import {test} from '../support/fixtures';

/** Runs an npm script from the repository's root and parses the last line of its output. */
const runScript = async (server, script, args) => {
  const {stdout} = await promisify(execFile)(
    'npm',
    ['run', script, '--', ...args],
    {
      cwd: new URL('../../..', import.meta.url),
      env: {...process.env, DATABASE_URL: server.context.database.url},
    },
  );
  return JSON.parse(stdout.trim().split('\n').at(-1));
};

const putGymDetails = client =>
  client.callRoute(gymOfficeRoutes.putGymDetails, {body: {}});

test('gym:create prints keys for a gym with normalised settings', async ({
  server,
}) => {
  const keys = await runScript(server, 'gym:create', [
    '--code',
    'iron',
    '--name',
    'Iron Works',
    '--timezone',
    'asia/tokyo',
    '--currency',
    'jpy',
  ]);

  expect(
    await putGymDetails(createHttpClient(server.url, keys.officeKey)),
  ).toMatchObject({
    id: keys.gymId,
    code: 'IRON',
    name: 'Iron Works',
    timezone: 'Asia/Tokyo',
    currency: 'JPY',
  });
});

test('gym:rotate-keys replaces the office key', async ({server, gym}) => {
  const {officeKey} = await runScript(server, 'gym:rotate-keys', [
    '--code',
    gym.code,
  ]);

  await expect(putGymDetails(gym.office)).rejects.toMatchObject({status: 401});
  await expect(
    putGymDetails(createHttpClient(server.url, officeKey)),
  ).resolves.toMatchObject({id: gym.id});
});

test('the entry key opens no back-office route', async ({gym}) => {
  await expect(putGymDetails(gym.turnstile)).rejects.toMatchObject({
    status: 401,
  });
});

test.for([
  {timezone: 'Mars/Olympus'},
  {timezone: 'CET'},
  {currency: 'EUX'},
  {code: 'two words'},
])('a new gym cannot have %o', field => {
  const {error} = newGymSchema.safeParse({
    code: 'IRON',
    name: 'Iron',
    timezone: 'UTC',
    currency: 'EUR',
    ...field,
  });

  expect(error.issues.map(issue => issue.path)).toEqual([Object.keys(field)]);
});
