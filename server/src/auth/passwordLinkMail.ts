import {DAY_MS, HOUR_MS} from '@chalkspot/core/time';
import type {Job} from '../jobs/job';
import type {Mail} from '../mail/mailer';
import {type Account, getAccount} from './accounts';
import {generateToken, hashToken} from './tokens';

const buildInvitationMail = (account: Account, link: string): Mail => ({
  to: account.email,
  subject: `Welcome to ${account.gymName} on Chalkspot`,
  text: [
    `Hello ${account.memberName},`,
    `${account.gymName} has set up your Chalkspot account. To sign in to the app, use this e-mail address and the gym code ${account.gymCode}`,
    'First choose your password. This link works once, for 7 days:',
    link,
  ].join('\n\n'),
});

const buildResetMail = (account: Account, link: string): Mail => ({
  to: account.email,
  subject: 'Reset your Chalkspot password',
  text: [
    `Hello ${account.memberName},`,
    `Someone asked to reset your password at ${account.gymName} (gym code ${account.gymCode}). If that wasn’t you, you can ignore this e-mail.`,
    'Choose a new password here. This link works once, for 1 hour:',
    link,
  ].join('\n\n'),
});

const LINK_BY_PURPOSE = {
  invitation: {lifetimeMs: 7 * DAY_MS, buildMail: buildInvitationMail},
  reset: {lifetimeMs: HOUR_MS, buildMail: buildResetMail},
};

/** Creates the token when the mail is sent, so the job queue never stores it. */
export const sendPasswordLinkJob: Job<{
  memberId: string;
  purpose: keyof typeof LINK_BY_PURPOSE;
}> = {
  name: 'sendPasswordLink',
  run: async (
    {database: {db}, settings, mailer, clock},
    {memberId, purpose},
  ) => {
    const {lifetimeMs, buildMail} = LINK_BY_PURPOSE[purpose];
    const account = await getAccount(db, memberId);
    const token = generateToken();
    await db
      .insertInto('passwordLinks')
      .values({
        tokenHash: hashToken(token),
        memberId,
        email: account.email,
        expiresAt: new Date(clock.getNow().getTime() + lifetimeMs),
      })
      .execute();
    await mailer.sendMail(
      buildMail(account, `${settings.PUBLIC_URL}/auth/reset?token=${token}`),
    );
  },
};
