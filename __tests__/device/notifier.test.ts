import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import {Linking, Platform} from 'react-native';
import {createNotifier} from '../../src/device/notifier';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const CONTENT = {
  id: 'booking-1',
  title: 'Spin 45',
  body: 'Starts at 18:00',
  link: 'chalkspot://wallet',
};
const TAPPED_NOTIFICATION = {id: CONTENT.id, data: {link: CONTENT.link}};
const PRESS_EVENT = {
  type: EventType.PRESS,
  detail: {notification: TAPPED_NOTIFICATION},
};

beforeEach(() => {
  jest.clearAllMocks();
  notifee.getInitialNotification.mockResolvedValue(null);
});

test.each([
  [
    AndroidNotificationSetting.ENABLED,
    AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE,
  ],
  [AndroidNotificationSetting.DISABLED, AlarmType.SET_AND_ALLOW_WHILE_IDLE],
])(
  'with alarm permission %s, schedules alarm type %s',
  async (alarm, expectedType) => {
    notifee.getNotificationSettings.mockResolvedValue({android: {alarm}});

    await createNotifier().schedule({
      ...CONTENT,
      triggerAtMs: Date.now() + 1000,
    });

    expect(notifee.createTriggerNotification.mock.lastCall[1]).toMatchObject({
      timestamp: Date.now() + 1000,
      alarmManager: {type: expectedType},
    });
  },
);

test('schedules nothing for a time that has passed', async () => {
  await createNotifier().schedule({...CONTENT, triggerAtMs: Date.now()});

  expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
});

test('keeps markup as text on Android', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');

  await createNotifier().showNotification({
    ...CONTENT,
    title: '<b>Legs & core',
  });

  expect(notifee.displayNotification.mock.lastCall[0].title).toBe(
    '&lt;b>Legs &amp; core',
  );
  platform.restore();
});

test('delivers a tap that happened before the screens subscribed', async () => {
  const notifier = createNotifier();
  await notifee.onBackgroundEvent.mock.lastCall[0](PRESS_EVENT);
  const listener = jest.fn();

  notifier.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[CONTENT.link]]);
});

test('delivers the launch tap once when two APIs report it', async () => {
  notifee.getInitialNotification.mockResolvedValue({
    notification: TAPPED_NOTIFICATION,
  });
  const listener = jest.fn();
  createNotifier().subscribeToTaps(listener);

  await notifee.onForegroundEvent.mock.lastCall[0](PRESS_EVENT);
  await jest.advanceTimersByTimeAsync(0);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('ignores a dismissed notification', async () => {
  const listener = jest.fn();
  createNotifier().subscribeToTaps(listener);

  await notifee.onForegroundEvent.mock.lastCall[0]({
    ...PRESS_EVENT,
    type: EventType.DISMISSED,
  });

  expect(listener).not.toHaveBeenCalled();
});

test.each([
  ['AUTHORIZED', 'ENABLED', false, null],
  ['NOT_DETERMINED', 'ENABLED', false, null],
  ['DENIED', 'DISABLED', false, 'blocked'],
  ['AUTHORIZED', 'ENABLED', true, 'blocked'],
  ['AUTHORIZED', 'DISABLED', false, 'inexactAlarms'],
])(
  'with status %s, alarms %s and channel blocked %s, the restriction is %s',
  async (status, alarm, isChannelBlocked, expectedRestriction) => {
    notifee.getNotificationSettings.mockResolvedValue({
      authorizationStatus: AuthorizationStatus[status],
      android: {alarm: AndroidNotificationSetting[alarm]},
    });
    notifee.isChannelBlocked.mockResolvedValue(isChannelBlocked);

    expect(await createNotifier().getRestriction()).toBe(expectedRestriction);
  },
);

test.each([
  ['blocked', 'openNotificationSettings'],
  ['inexactAlarms', 'openAlarmPermissionSettings'],
])(
  'on Android, the restriction %s calls %s',
  async (restriction, methodName) => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    notifee[methodName] = jest.fn();

    await createNotifier().openSettings(restriction);

    expect(notifee[methodName]).toHaveBeenCalled();
    platform.restore();
  },
);

test('on iOS, opens the app’s page in Settings', async () => {
  await createNotifier().openSettings('blocked');

  expect(Linking.openSettings).toHaveBeenCalled();
});
