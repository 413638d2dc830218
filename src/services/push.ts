import type {PushMessage} from '@chalkspot/core/notifications/contract';
import type {Unsubscribe} from './unsubscribe';

export interface LocalNotification {
  /** Showing or scheduling an id again replaces the earlier notification. */
  id: string;
  title: string;
  body: string;
  /** The `chalkspot://` link that a tap opens. */
  link: string | null;
}

export interface ScheduledNotification extends LocalNotification {
  /** Epoch milliseconds on the phone's clock. A time that has passed schedules nothing. */
  triggerAtMs: number;
}

/** A system setting that hides notifications, or on Android lets scheduled ones run late. */
export type NotificationRestriction = 'blocked' | 'inexactAlarms';

interface NotificationScheduler {
  schedule(notification: ScheduledNotification): Promise<void>;
  cancelScheduled(id: string): Promise<void>;
  listScheduledIds(): Promise<string[]>;
}

/** The part of push that differs between a phone and its stand-in. */
export interface Notifier extends NotificationScheduler {
  platform: string;
  requestPermission(): Promise<void>;
  getRestriction(): Promise<NotificationRestriction | null>;
  /** Opens the system screen on which `restriction` is removed. */
  openSettings(restriction: NotificationRestriction): Promise<void>;
  showNotification(notification: LocalNotification): Promise<void>;
  /** Removes every scheduled and displayed notification. */
  cancelAll(): Promise<void>;
  /** Reports the link of each tapped notification, including the one that launched the app. */
  subscribeToTaps(listener: (link: string) => void): Unsubscribe;
}

export interface PushService extends NotificationScheduler {
  /** Asks for permission, posts the device token and long-polls until unsubscribed. */
  register(): Unsubscribe;
  /** Reports each batch of messages from the server. */
  onMessage(listener: (messages: PushMessage[]) => void): Unsubscribe;
  /** Receives the waiting messages without long-polling, for a background fetch. */
  receivePendingMessages(): Promise<void>;
}
