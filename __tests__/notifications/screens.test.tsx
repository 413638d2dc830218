import {notificationRoutes} from '@chalkspot/core/notifications/contract';
import {screen} from '@testing-library/react-native';
import {FakeHttpError} from '../../dev/fakes/fakeApi';
import {createFakeServices} from '../../dev/fakes/fakeServices';
import {notificationFixture} from '../../dev/fakes/fixtures/notifications';
import {renderSignedInApp} from '../support/app';
import {pressControl} from '../support/controls';

const openInboxWithItem = async changes => {
  const services = createFakeServices();
  const {api} = services;
  api.setResponder(notificationRoutes.listNotifications, () => ({
    items: [{...notificationFixture, ...changes}],
    nextCursor: null,
  }));
  api.setResponder(notificationRoutes.getUnreadCount, () => ({unreadCount: 1}));
  api.setResponder(notificationRoutes.markRead, () => undefined);
  api.setResponder(notificationRoutes.markAllRead, () => undefined);
  await renderSignedInApp(services);
  await pressControl('button', 'Inbox, 1 unread');
  return api;
};

const openSettings = async (services = createFakeServices()) => {
  await renderSignedInApp(services);
  await pressControl('tab', 'More');
  await pressControl('button', 'Notification settings');
  return services;
};

test('an empty Inbox says what will appear', async () => {
  await renderSignedInApp();

  await pressControl('button', 'Inbox');

  expect(screen.getByText('No messages yet')).toBeOnTheScreen();
});

test('tapping an item marks it read and opens its link', async () => {
  const api = await openInboxWithItem({
    title: 'Wallet topped up',
    link: 'chalkspot://wallet',
  });

  await pressControl('button', /Wallet topped up/);

  expect(api.listRequests(notificationRoutes.markRead)).toMatchObject([
    {params: {id: notificationFixture.id}},
  ]);
  expect(screen.getByRole('heading', {name: 'Billing'})).toBeOnTheScreen();
});

test('Mark all read stops at the newest item on screen', async () => {
  const api = await openInboxWithItem();

  await pressControl('button', 'Mark all read');

  expect(api.listRequests(notificationRoutes.markAllRead)).toMatchObject([
    {query: {newestId: notificationFixture.id}},
  ]);
});

test('a switch returns to its stored value when the save fails', async () => {
  const {api} = await openSettings();
  api.setResponder(notificationRoutes.updatePrefs, () => {
    throw new FakeHttpError(400);
  });

  await pressControl('switch', 'Payments');

  expect(screen.getByText('Refused.')).toBeOnTheScreen();
  expect(screen.getByRole('switch', {name: 'Payments'})).toBeChecked();
});

test.each([
  ['blocked', 'Allow notifications'],
  ['inexactAlarms', 'Allow on-time reminders'],
])('the restriction %s offers "%s"', async (restriction, buttonName) => {
  const services = createFakeServices();
  services.notifier.getRestriction = async () => restriction;
  const openSystemSettings = jest.spyOn(services.notifier, 'openSettings');
  await openSettings(services);

  await pressControl('button', buttonName);

  expect(openSystemSettings).toHaveBeenCalledWith(restriction);
});
