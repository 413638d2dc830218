import {notificationRoutes} from '@chalkspot/core/notifications/contract';
import {buildFixtureId} from '../../dev/fakes/fixtures/account';
import {resolveLink} from '../../src/links';
import {syncInBackground} from '../../src/tasks/backgroundSync';
import {startQueryRefresh} from '../../src/tasks/queryRefresh';
import {createRuntime} from '../../src/tasks/runtime';
import {advanceTime, startSignedInRuntime} from '../support/app';

const buildMessage = (serialNumber, alert = true) => ({
  id: buildFixtureId(serialNumber),
  alert,
  notification: {
    id: buildFixtureId(serialNumber),
    title: `Title ${serialNumber}`,
    body: '',
    link: null,
  },
});

/** Serves `messages` until they are acknowledged, and returns a getter of the remaining ones. */
const serveMessages = (api, messages) => {
  let remaining = messages;
  api.setResponder(notificationRoutes.pollPush, ({body}) => {
    remaining = remaining.filter(
      message => !body.acknowledgedIds.includes(message.id),
    );
    return remaining.length > 0 || body.waitSeconds === 0
      ? {messages: remaining}
      : new Promise(() => {});
  });
  return () => remaining;
};

test('shows only the messages that alert, and acknowledges all', async () => {
  const {session, services} = await startSignedInRuntime();
  const getRemaining = serveMessages(services.api, [
    buildMessage(1),
    buildMessage(2, false),
  ]);

  session.push.register();
  await advanceTime();

  expect(services.notifier.shown).toMatchObject([{title: 'Title 1'}]);
  expect(getRemaining()).toEqual([]);
});

test('polls again after the server was unreachable', async () => {
  const {session, services} = await startSignedInRuntime();
  serveMessages(services.api, [buildMessage(1)]);
  services.api.faults.failure = 'unreachable';
  session.push.register();
  await advanceTime();

  services.api.faults.failure = 'none';
  await advanceTime(1000);

  expect(services.notifier.shown).toHaveLength(1);
});

test('shows a message once when a background fetch overlaps the long poll', async () => {
  const {session, services} = await startSignedInRuntime();
  serveMessages(services.api, [buildMessage(1)]);

  session.push.register();
  await session.push.receivePendingMessages();

  expect(services.notifier.shown).toHaveLength(1);
});

test('a background fetch receives messages with no screen', async () => {
  const {services} = await startSignedInRuntime();
  const getRemaining = serveMessages(services.api, [buildMessage(1)]);

  await syncInBackground(createRuntime(services));

  expect(services.notifier.shown).toHaveLength(1);
  expect(getRemaining()).toEqual([]);
});

test.each([
  [
    `chalkspot://bookings/${buildFixtureId(1)}`,
    {screen: 'BookingDetail', params: {id: buildFixtureId(1)}},
  ],
  ['chalkspot://wallet', {screen: 'Billing', params: {view: 'wallet'}}],
  ['chalkspot://invoices/not-an-id', undefined],
  ['chalkspot://unknown', undefined],
  ['https://example.com/wallet', undefined],
])('resolves the link %s', (link, expectedTarget) => {
  expect(resolveLink(link)).toEqual(expectedTarget);
});

test.each([
  ['chalkspot://inbox', ['/notifications']],
  ['chalkspot://wallet', ['/notifications', '/wallet']],
])('a push that links to %s reloads %s', async (link, expectedPaths) => {
  const {session, services} = await startSignedInRuntime();
  const paths = ['/notifications', '/wallet'];
  paths.forEach(path => session.queryClient.setQueryData([path], {}));
  serveMessages(services.api, [{...buildMessage(1), notification: {link}}]);
  startQueryRefresh(session);

  await session.push.receivePendingMessages();

  expect(
    paths.filter(
      path => session.queryClient.getQueryState([path]).isInvalidated,
    ),
  ).toEqual(expectedPaths);
});
