import {gymOfficeRoutes} from '@chalkspot/core/gyms/contract';
import {
  membershipOfficeRoutes,
  type OfficeMembership,
} from '@chalkspot/core/membership/contract';
import {profileOfficeRoutes} from '@chalkspot/core/profile/contract';
import {addCalendarDays} from '@chalkspot/core/time';
import {hashPassword} from '@chalkspot/server/auth/passwordHashing';
import {
  type Demo,
  DEMO_BRANCHES,
  DEMO_GYM,
  DEMO_LOGINS,
  DEMO_PASSWORD,
  type DemoMember,
  getDemoId,
  OTHER_DEMO_MEMBERS,
} from './demo';

const FREEZE_DAY_COUNT = 14;

const getMembershipId = (member: DemoMember): string =>
  getDemoId(`membership:${member.id}`);

const seedBranches = async ({office}: Demo): Promise<void> => {
  await office.callRoute(gymOfficeRoutes.putGymDetails, {
    body: {
      contactEmail: 'hello@northside.example',
      contactPhone: '+353 20 912 0142',
      sellerName: 'Northside Fitness Ltd',
      sellerAddress: '14 Mill Quay\nDublin 7\nIreland',
      sellerTaxId: 'IE1234567T',
    },
  });
  for (const {id, name} of Object.values(DEMO_BRANCHES)) {
    await office.callRoute(gymOfficeRoutes.putBranch, {
      params: {id},
      body: {name},
    });
  }
};

/** Memberships are dated from today at every start, so each login keeps its status. */
const seedMember = async (
  {office, getToday}: Demo,
  member: DemoMember,
  membership: Partial<OfficeMembership> = {},
): Promise<void> => {
  const firstOfNextMonth = `${addCalendarDays(`${getToday().slice(0, 7)}-01`, 31).slice(0, 7)}-01`;
  await office.callRoute(profileOfficeRoutes.putMember, {
    params: {id: member.id},
    body: {
      name: member.name,
      email: member.email,
      homeBranchId: DEMO_BRANCHES.riverside.id,
    },
  });
  await office.callRoute(membershipOfficeRoutes.putMembership, {
    params: {id: getMembershipId(member)},
    body: {
      memberId: member.id,
      planName: 'All-Access Monthly',
      branchIds: Object.values(DEMO_BRANCHES).map(branch => branch.id),
      startDate: `${addCalendarDays(getToday(), -760).slice(0, 7)}-01`,
      endDate: addCalendarDays(firstOfNextMonth, -1),
      autoRenew: true,
      freezeDaysAllowed: 30,
      ...membership,
    },
  });
};

/** Written directly, because the API accepts no freeze that started in the past. */
const seedRunningFreeze = async (
  {context, getToday}: Demo,
  member: DemoMember,
): Promise<void> => {
  const {db} = context.database;
  const membershipId = getMembershipId(member);
  const startDate = addCalendarDays(getToday(), -7);
  await db
    .insertInto('freezeRequests')
    .values({
      id: getDemoId(`freeze:${member.id}`),
      gymId: DEMO_GYM.id,
      memberId: member.id,
      membershipId,
      startDate,
      days: FREEZE_DAY_COUNT,
      status: 'approved',
      createdAt: context.clock.getNow(),
    })
    .onConflict(conflict => conflict.column('id').doUpdateSet({startDate}))
    .execute();
  await db
    .updateTable('memberships')
    .set({freezeDaysUsed: FREEZE_DAY_COUNT})
    .where('id', '=', membershipId)
    .where('freezeDaysUsed', '=', 0)
    .execute();
};

/** Only on the first start, when the login has no password yet, so that later edits stay. */
const seedProfile = async ({context}: Demo): Promise<void> => {
  await context.database.db
    .updateTable('members')
    .set({
      phone: '+353209120177',
      birthDate: '1993-05-14',
      fitnessGoal: 'Deadlift 120 kg and run a 10K by summer',
    })
    .where('id', '=', DEMO_LOGINS.longStanding.id)
    .where('passwordHash', 'is', null)
    .execute();
};

const seedPasswords = async ({context}: Demo): Promise<void> => {
  const loginIds = Object.values(DEMO_LOGINS).map(login => login.id);
  await context.database.db
    .updateTable('members')
    .set({passwordHash: await hashPassword(DEMO_PASSWORD)})
    .where('id', 'in', loginIds)
    .where('passwordHash', 'is', null)
    .execute();
};

export const seedMembers = async (demo: Demo): Promise<void> => {
  const today = demo.getToday();
  await seedBranches(demo);
  await Promise.all([
    ...OTHER_DEMO_MEMBERS.map(member => seedMember(demo, member)),
    seedMember(demo, DEMO_LOGINS.longStanding),
    seedMember(demo, DEMO_LOGINS.frozen),
    seedMember(demo, DEMO_LOGINS.newcomer, {
      planName: 'Riverside Monthly',
      branchIds: [DEMO_BRANCHES.riverside.id],
      startDate: addCalendarDays(today, -2),
      endDate: addCalendarDays(today, 28),
      freezeDaysAllowed: 10,
    }),
    seedMember(demo, DEMO_LOGINS.expired, {
      endDate: addCalendarDays(today, -40),
      autoRenew: false,
    }),
  ]);
  await seedRunningFreeze(demo, DEMO_LOGINS.frozen);
  await seedProfile(demo);
  await seedPasswords(demo);
};
