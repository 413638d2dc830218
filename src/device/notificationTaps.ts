import notifee, {
  type Event,
  EventType,
  type Notification,
} from '@notifee/react-native';
import type {Notifier} from '../services/push';

/** notifee can report the tap that launches the app through more than one of its APIs. */
const DUPLICATE_TAP_WINDOW_MS = 3000;

/** Registers notifee's event handlers. Call it once, while the bundle loads. */
export const createTapSubscriber = (): Notifier['subscribeToTaps'] => {
  let listener: ((link: string) => void) | undefined;
  let undeliveredLink: string | undefined;
  let lastTap: {id?: string; atMs: number} | undefined;

  const handleTap = (notification: Notification | undefined): void => {
    const link = notification?.data?.link;
    const isDuplicate =
      lastTap &&
      lastTap.id === notification?.id &&
      Date.now() - lastTap.atMs < DUPLICATE_TAP_WINDOW_MS;
    if (typeof link !== 'string' || isDuplicate) {
      return;
    }
    lastTap = {id: notification?.id, atMs: Date.now()};
    if (listener) {
      listener(link);
    } else {
      undeliveredLink = link;
    }
  };

  const handleEvent = async ({type, detail}: Event): Promise<void> => {
    if (type === EventType.PRESS) {
      handleTap(detail.notification);
    }
  };
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  let hasReadInitialNotification = false;
  return nextListener => {
    listener = nextListener;
    if (undeliveredLink) {
      nextListener(undeliveredLink);
    } else if (!hasReadInitialNotification) {
      notifee
        .getInitialNotification()
        .then(initial => handleTap(initial?.notification));
    }
    undeliveredLink = undefined;
    hasReadInitialNotification = true;
    return () => {
      listener = undefined;
    };
  };
};
