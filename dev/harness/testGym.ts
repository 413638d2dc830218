import {randomBytes, randomUUID} from 'node:crypto';
import {
  authRoutes,
  type Credentials,
  type TokenPair,
} from '@chalkspot/core/auth/contract';
import {gymOfficeRoutes} from '@chalkspot/core/gyms/contract';
import {
  membershipOfficeRoutes,
  type OfficeMembership,
} from '@chalkspot/core/membership/contract';
import {profileOfficeRoutes} from '@chalkspot/core/profile/contract';
import {hashPassword} from '@chalkspot/server/auth/passwordHashing';
import {createAuthSession} from '@chalkspot/server/auth/sessions';
import {createGym} from '@chalkspot/server/gyms/provisioning';
import {createHttpClient, type HttpClient} from './httpClient';
import type {TestServer} from './testServer';

const TEST_PASSWORD = 'correct horse battery';
const testPasswordHash = hashPassword(TEST_PASSWORD);

/** A token issued at this time stays valid wherever a test moves the clock. */
const FAR_FUTURE = new Date('2100-01-01T00:00:00Z');

export interface TestMember extends HttpClient {
  id: string;
  email: string;
  credentials: Credentials;
  accessToken: string;
  membershipId: string;
  /** Sends the membership again from the back office, with `changes`. */
  putMembership(changes?: Partial<OfficeMembership>): Promise<void>;
  /** Signs in through the API, as another device would. */
  signIn(): Promise<HttpClient & TokenPair>;
}

interface TestMemberOptions {
  name?: string;
  email?: string;
  membership?: Partial<OfficeMembership>;
}

export interface TestGym {
  id: string;
  code: string;
  /** The branch named Riverside, which every membership covers by default. */
  branchId: string;
  office: HttpClient;
  turnstile: HttpClient;
  createBranch(name: string): Promise<string>;
  /** Creates a signed-in member, by default active for all of 2026 and 2027. */
  createMember(options?: TestMemberOptions): Promise<TestMember>;
}

const createTestMember = async (
  server: TestServer,
  {code, branchId, office}: TestGym,
  {
    name = 'Maya Okafor',
    email = `${randomBytes(6).toString('hex')}@example.com`,
    membership,
  }: TestMemberOptions,
): Promise<TestMember> => {
  const {db} = server.context.database;
  const id = randomUUID();
  const membershipId = randomUUID();
  const credentials = {gymCode: code, email, password: TEST_PASSWORD};

  const putMembership = async (
    changes?: Partial<OfficeMembership>,
  ): Promise<void> => {
    await office.callRoute(membershipOfficeRoutes.putMembership, {
      params: {id: membershipId},
      body: {
        memberId: id,
        planName: 'All-Access',
        branchIds: [branchId],
        startDate: '2026-01-01',
        endDate: '2027-12-31',
        autoRenew: false,
        freezeDaysAllowed: 10,
        ...membership,
        ...changes,
      },
    });
  };
  const signIn = async (): Promise<HttpClient & TokenPair> => {
    const tokens = await server.publicClient.callRoute(authRoutes.signIn, {
      body: credentials,
    });
    return {...tokens, ...createHttpClient(server.url, tokens.accessToken)};
  };

  await office.callRoute(profileOfficeRoutes.putMember, {
    params: {id},
    body: {name, email, homeBranchId: branchId},
  });
  await putMembership();
  await db
    .updateTable('members')
    .set({passwordHash: await testPasswordHash})
    .where('id', '=', id)
    .execute();
  const {accessToken} = await createAuthSession(db, id, true, FAR_FUTURE);
  return {
    id,
    email,
    credentials,
    accessToken,
    membershipId,
    putMembership,
    signIn,
    ...createHttpClient(server.url, accessToken),
  };
};

export const createTestGym = async (
  server: TestServer,
  {
    name = 'Northside Fitness',
    timezone = 'Europe/Berlin',
    currency = 'EUR',
  } = {},
): Promise<TestGym> => {
  const code = `GYM-${randomBytes(4).toString('hex').toUpperCase()}`;
  const {gymId, officeKey, entryKey} = await createGym(
    server.context.database.db,
    {code, name, timezone, currency},
  );
  const office = createHttpClient(server.url, officeKey);
  const createBranch = async (branchName: string): Promise<string> => {
    const branch = await office.callRoute(gymOfficeRoutes.putBranch, {
      params: {id: randomUUID()},
      body: {name: branchName},
    });
    return branch.id;
  };
  const gym: TestGym = {
    id: gymId,
    code,
    branchId: await createBranch('Riverside'),
    office,
    turnstile: createHttpClient(server.url, entryKey),
    createBranch,
    createMember: (options = {}) => createTestMember(server, gym, options),
  };
  return gym;
};
