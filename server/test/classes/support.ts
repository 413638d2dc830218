import {classOfficeRoutes, classRoutes} from '@chalkspot/core/classes/contract';
import {notificationRoutes} from '@chalkspot/core/notifications/contract';

export const createMembers = (gym, memberCount) =>
  Promise.all(Array.from({length: memberCount}, () => gym.createMember()));

export const getClass = (member, {id}) =>
  member.callRoute(classRoutes.getClass, {params: {id}});

export const getBooking = (member, {id}) =>
  member.callRoute(classRoutes.getBooking, {params: {id}});

const listItems = async (client, route, input) =>
  (await client.callRoute(route, input)).items;

export const listClasses = (member, query) =>
  listItems(member, classRoutes.listClasses, {query});

export const listBookings = (member, when, outcome) =>
  listItems(member, classRoutes.listBookings, {query: {when, outcome}});

export const listRoster = (gym, {id}) =>
  listItems(gym.office, classOfficeRoutes.listRoster, {params: {id}});

export const listInbox = member =>
  listItems(member, notificationRoutes.listNotifications, {});

export const listInboxTitles = async member =>
  (await listInbox(member)).map(notification => notification.title);

export const registerDevice = client =>
  client.callRoute(notificationRoutes.registerDevice, {
    body: {token: 'token', platform: 'test'},
  });

export const listPushMessages = async client => {
  const {messages} = await client.callRoute(notificationRoutes.pollPush, {
    body: {acknowledgedIds: [], waitSeconds: 0},
  });
  return messages;
};

export const listPositions = bookings =>
  bookings
    .flatMap(booking => booking.waitlistPos ?? [])
    .sort((left, right) => left - right);

export const buildSequence = length =>
  Array.from({length}, (_value, index) => index + 1);
