import {notificationRoutes} from '@chalkspot/core/notifications/contract';
import {notifyMembers} from '../../src/notifications/notifications';

export const listInbox = async client =>
  (await client.callRoute(notificationRoutes.listNotifications, {query: {}}))
    .items;

export const registerDevice = client =>
  client.callRoute(notificationRoutes.registerDevice, {
    body: {token: 'token', platform: 'ios'},
  });

export const pollMessages = async (
  client,
  {acknowledged = [], waitSeconds = 0} = {},
) => {
  const body = {
    acknowledgedIds: acknowledged.map(message => message.id),
    waitSeconds,
  };
  return (await client.callRoute(notificationRoutes.pollPush, {body})).messages;
};

export const notifyMember = (
  server,
  member,
  changes = {},
  db = server.context.database.db,
) =>
  notifyMembers(
    db,
    [member.id],
    {
      type: 'payment',
      title: 'Paid',
      body: 'Thanks',
      link: null,
      urgency: 'normal',
      ...changes,
    },
    server.clock.getNow(),
  );
