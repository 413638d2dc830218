import {randomUUID} from 'node:crypto';
import {authOfficeRoutes} from '@chalkspot/core/auth/contract';
import {gymOfficeRoutes, gymRoutes} from '@chalkspot/core/gyms/contract';
import {membershipOfficeRoutes} from '@chalkspot/core/membership/contract';
import {
  profileOfficeRoutes,
  profileRoutes,
} from '@chalkspot/core/profile/contract';
import {describe, expect} from 'vitest';
import {test} from '../support/fixtures';

const expectNotFound = request =>
  expect(request).rejects.toMatchObject({status: 404});

describe('another gym’s id in a path', () => {
  test('cannot rename its branch', async ({gym, otherGym, member}) => {
    await expectNotFound(
      otherGym.office.callRoute(gymOfficeRoutes.putBranch, {
        params: {id: gym.branchId},
        body: {name: 'Renamed'},
      }),
    );

    expect(
      (await member.callRoute(gymRoutes.getGym, {})).branches,
    ).toMatchObject([{name: 'Riverside'}]);
  });

  test('cannot change its member', async ({otherGym, member}) => {
    const body = {
      name: 'Renamed',
      email: 'other@example.com',
      homeBranchId: otherGym.branchId,
    };
    await expectNotFound(
      otherGym.office.callRoute(profileOfficeRoutes.putMember, {
        params: {id: member.id},
        body,
      }),
    );

    expect((await member.callRoute(profileRoutes.getMember, {})).email).toBe(
      member.email,
    );
  });

  test('cannot invite its member', async ({otherGym, member}) => {
    await expectNotFound(
      otherGym.office.callRoute(authOfficeRoutes.inviteMember, {
        params: {id: member.id},
      }),
    );
  });

  test('cannot cancel its membership', async ({otherGym, member}) => {
    await expectNotFound(
      otherGym.office.callRoute(membershipOfficeRoutes.cancelMembership, {
        params: {id: member.membershipId},
      }),
    );
  });
});

describe('another gym’s id in a body', () => {
  test('cannot be a home branch', async ({gym, otherGym}) => {
    const body = {
      name: 'Leo',
      email: 'leo@example.com',
      homeBranchId: otherGym.branchId,
    };

    await expectNotFound(
      gym.office.callRoute(profileOfficeRoutes.putMember, {
        params: {id: randomUUID()},
        body,
      }),
    );
  });

  test('cannot be a branch of a membership', async ({
    gym,
    otherGym,
    member,
  }) => {
    await expectNotFound(
      member.putMembership({branchIds: [gym.branchId, otherGym.branchId]}),
    );
  });

  test('cannot be the member of a membership', async ({otherGym, member}) => {
    await expectNotFound(
      member.putMembership({memberId: (await otherGym.createMember()).id}),
    );
  });
});
