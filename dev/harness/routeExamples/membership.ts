import {
  type FreezeRequest,
  membershipOfficeRoutes,
  membershipRoutes,
  type OfficeMembership,
} from '@chalkspot/core/membership/contract';
import {
  entryOfficeRoutes,
  entryRoutes,
} from '@chalkspot/core/membership/entryContract';
import {addCalendarDays} from '@chalkspot/core/time';
import {requestFreeze} from '../membership';
import {defineEmptyExample, defineExample, type Scenario} from './example';

const buildRenewingTerm = ({
  member,
  branchId,
  today,
}: Scenario): {params: {id: string}; body: OfficeMembership} => ({
  params: {id: member.membershipId},
  body: {
    memberId: member.id,
    planName: 'All-Access',
    branchIds: [branchId],
    startDate: addCalendarDays(today, -30),
    endDate: addCalendarDays(today, 334),
    renewalDate: addCalendarDays(today, 335),
    autoRenew: true,
    freezeDaysAllowed: 30,
  },
});

const putRenewingTerm = (scenario: Scenario): Promise<unknown> =>
  scenario.office.callRoute(
    membershipOfficeRoutes.putMembership,
    buildRenewingTerm(scenario),
  );

const createFreezeRequest = ({
  member,
  today,
}: Scenario): Promise<FreezeRequest> =>
  requestFreeze(member, addCalendarDays(today, 20), 7);

export const membershipExamples = [
  defineEmptyExample(membershipRoutes.getMembership),
  defineExample(membershipRoutes.requestFreeze, async ({today}) => ({
    body: {startDate: addCalendarDays(today, 20), days: 7},
  })),
  defineEmptyExample(membershipRoutes.cancelAutoRenew, putRenewingTerm),
  defineExample(membershipOfficeRoutes.putMembership, async scenario =>
    buildRenewingTerm(scenario),
  ),
  defineExample(membershipOfficeRoutes.cancelMembership, async ({member}) => ({
    params: {id: member.membershipId},
  })),
  defineEmptyExample(
    membershipOfficeRoutes.listFreezeRequests,
    createFreezeRequest,
  ),
  defineExample(membershipOfficeRoutes.decideFreeze, async scenario => ({
    params: {id: (await createFreezeRequest(scenario)).id},
    body: {status: 'approved' as const},
  })),
  defineEmptyExample(
    membershipOfficeRoutes.listCancelledRenewals,
    async scenario => {
      await putRenewingTerm(scenario);
      await scenario.member.callRoute(membershipRoutes.cancelAutoRenew, {});
    },
  ),
  defineEmptyExample(entryRoutes.getEntryCode),
  defineExample(entryOfficeRoutes.checkEntry, async ({member, branchId}) => {
    const {code} = await member.callRoute(entryRoutes.getEntryCode, {});
    return {body: {code, branchId}};
  }),
];
