import {getAccount} from '../auth/accounts';
import type {Job} from '../jobs/job';
import {deliverAnnouncementJob} from './announcementDelivery';

/** Enqueued by the SQL function create_notifications for each urgent notification. */
const sendNotificationMailJob: Job<{notificationId: string}> = {
  name: 'sendNotificationMail',
  run: async ({database: {db}, mailer}, {notificationId}) => {
    const {memberId, title, body} = await db
      .selectFrom('notifications')
      .select(['memberId', 'title', 'body'])
      .where('id', '=', notificationId)
      .executeTakeFirstOrThrow();
    const {email, memberName, gymName} = await getAccount(db, memberId);
    await mailer.sendMail({
      to: email,
      subject: title,
      text: [
        `Hello ${memberName},`,
        body,
        'Open the Chalkspot app for the details.',
        gymName,
      ].join('\n\n'),
    });
  },
};

export const notificationJobs = [
  sendNotificationMailJob,
  deliverAnnouncementJob,
];
