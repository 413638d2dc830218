import {authRoutes} from '@chalkspot/core/auth/contract';
import {getCalendarDate} from '@chalkspot/core/time';
import {createAuthSession} from '@chalkspot/server/auth/sessions';
import type {Queryable} from '@chalkspot/server/database/connection';
import {
  createGym,
  type GymKeys,
  rotateGymKeys,
} from '@chalkspot/server/gyms/provisioning';
import type {RunningServer} from '@chalkspot/server/server';
import {createHttpClient} from '../harness/httpClient';
import {activityDemo} from './activity';
import {billingDemo} from './billing';
import {classesDemo} from './classes';
import {type Demo, DEMO_GYM} from './demo';
import {documentsDemo} from './documents';
import {seedMembers} from './members';
import {membershipOfficeActions} from './membership/officeActions';
import {notificationsDemo} from './notifications';
import {workoutsDemo} from './workouts';

const DEMO_AREAS = [
  classesDemo,
  workoutsDemo,
  billingDemo,
  documentsDemo,
  activityDemo,
  notificationsDemo,
];

export const OFFICE_ACTIONS = [
  ...membershipOfficeActions,
  ...DEMO_AREAS.flatMap(area => area.actions),
];

/** Keys are stored hashed, so a later start replaces them. */
const issueDemoGymKeys = async (db: Queryable): Promise<GymKeys> => {
  const gym = await db
    .selectFrom('gyms')
    .select('id')
    .where('id', '=', DEMO_GYM.id)
    .executeTakeFirst();
  return gym ? rotateGymKeys(db, DEMO_GYM.code) : createGym(db, DEMO_GYM);
};

/** Creates the demo gym, or brings it up to today. */
export const seedDemo = async (
  {url, context}: Pick<RunningServer, 'url' | 'context'>,
  appUrl: string,
): Promise<Demo> => {
  const {database, clock} = context;
  const {officeKey} = await issueDemoGymKeys(database.db);
  const demo: Demo = {
    context,
    apiUrl: url,
    appUrl,
    office: createHttpClient(url, officeKey),
    getToday: () => getCalendarDate(clock.getNow(), DEMO_GYM.timezone),
    runAsMember: async (memberId, operation) => {
      const {accessToken} = await createAuthSession(
        database.db,
        memberId,
        false,
        clock.getNow(),
      );
      const client = createHttpClient(url, accessToken);
      return operation(client).finally(() =>
        client.callRoute(authRoutes.signOut, {}),
      );
    },
  };
  await seedMembers(demo);
  await Promise.all(DEMO_AREAS.map(area => area.seed(demo)));
  return demo;
};
