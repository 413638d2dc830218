import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AuthorizationStatus,
  type Notification,
  TriggerType,
} from '@notifee/react-native';
import {Linking, Platform} from 'react-native';
import {en} from '../i18n/en';
import type {
  LocalNotification,
  NotificationRestriction,
  Notifier,
} from '../services/push';
import {colors} from '../theme';
import {createTapSubscriber} from './notificationTaps';

const CHANNEL_ID = 'alerts';

/** On Android, notifee renders a title or body as HTML. */
const escapeNotificationText = (text: string): string =>
  Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
    : text;

const buildNotification = async ({
  id,
  title,
  body,
  link,
}: LocalNotification): Promise<Notification> => {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: en.common.notificationChannel,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  return {
    id,
    title: escapeNotificationText(title),
    body: escapeNotificationText(body),
    data: link === null ? {} : {link},
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_mark',
      color: colors.primary,
      pressAction: {id: 'default'},
      style: {type: AndroidStyle.BIGTEXT, text: escapeNotificationText(body)},
    },
    ios: {sound: 'default'},
  };
};

/** Without the exact-alarm permission, notifee silently drops an exact alarm. */
const getAlarmType = async (): Promise<AlarmType> => {
  const {android} = await notifee.getNotificationSettings();
  return android.alarm === AndroidNotificationSetting.DISABLED
    ? AlarmType.SET_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
};

const getRestriction = async (): Promise<NotificationRestriction | null> => {
  const {authorizationStatus, android} =
    await notifee.getNotificationSettings();
  if (
    authorizationStatus === AuthorizationStatus.DENIED ||
    (await notifee.isChannelBlocked(CHANNEL_ID))
  ) {
    return 'blocked';
  }
  return android.alarm === AndroidNotificationSetting.DISABLED
    ? 'inexactAlarms'
    : null;
};

const openSettings = (restriction: NotificationRestriction): Promise<void> => {
  // On iOS, notifee's settings functions do nothing.
  if (Platform.OS === 'ios') {
    return Linking.openSettings();
  }
  return restriction === 'blocked'
    ? notifee.openNotificationSettings()
    : notifee.openAlarmPermissionSettings();
};

export const createNotifier = (): Notifier => ({
  platform: Platform.OS,
  requestPermission: async () => {
    await notifee.requestPermission();
  },
  getRestriction,
  openSettings,
  showNotification: async notification => {
    await notifee.displayNotification(await buildNotification(notification));
  },
  schedule: async ({triggerAtMs, ...content}) => {
    const notification = await buildNotification(content);
    const alarmType = await getAlarmType();
    // notifee throws for a timestamp that is not in the future.
    if (triggerAtMs > Date.now()) {
      await notifee.createTriggerNotification(notification, {
        type: TriggerType.TIMESTAMP,
        timestamp: triggerAtMs,
        alarmManager: {type: alarmType},
      });
    }
  },
  cancelScheduled: id => notifee.cancelTriggerNotification(id),
  listScheduledIds: () => notifee.getTriggerNotificationIds(),
  cancelAll: () => notifee.cancelAllNotifications(),
  subscribeToTaps: createTapSubscriber(),
});
