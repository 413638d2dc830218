import {authOfficeRoutes, authRoutes} from '@chalkspot/core/auth/contract';
import {systemRoutes} from '@chalkspot/core/contract/system';
import {extractLink} from '../mailbox';
import {defineEmptyExample, defineExample} from './example';

export const authExamples = [
  defineEmptyExample(systemRoutes.getHealth),
  defineExample(authRoutes.signIn, async ({member}) => ({
    body: member.credentials,
  })),
  defineExample(authRoutes.refreshTokens, async ({member}) => {
    const {refreshToken = ''} = await member.callRoute(authRoutes.signIn, {
      body: member.credentials,
    });
    return {body: {refreshToken}};
  }),
  defineEmptyExample(authRoutes.signOut),
  defineEmptyExample(authRoutes.signOutAllDevices),
  defineExample(authRoutes.requestPasswordReset, async ({member}) => {
    const {gymCode, email} = member.credentials;
    return {body: {gymCode, email}};
  }),
  defineExample(authRoutes.resetPassword, async ({office, member, mailbox}) => {
    const {email, password} = member.credentials;
    await office.callRoute(authOfficeRoutes.inviteMember, {
      params: {id: member.id},
    });
    const link = extractLink(await mailbox.takeMail(email));
    return {body: {token: link.searchParams.get('token') ?? '', password}};
  }),
  defineExample(authRoutes.changePassword, async ({member}) => ({
    body: {
      currentPassword: member.credentials.password,
      newPassword: 'another long password',
    },
  })),
  defineExample(authOfficeRoutes.inviteMember, async ({member}) => ({
    params: {id: member.id},
  })),
];
