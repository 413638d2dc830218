import {persist} from 'zustand/middleware';
import {createStore} from 'zustand/vanilla';
import type {
  LocalNotification,
  Notifier,
  ScheduledNotification,
} from '../../../src/services/push';
import {controls} from '../controls';
import {showSystemSheet} from '../system/systemSheetStore';

const BANNER_DURATION_MS = 8000;
const TRIGGER_CHECK_INTERVAL_MS = 250;

export const bannerStore = createStore<{banners: LocalNotification[]}>(() => ({
  banners: [],
}));

/** Persisted, because a phone keeps scheduled notifications when the app is closed. */
const scheduleStore = createStore<{scheduled: ScheduledNotification[]}>()(
  persist(() => ({scheduled: [] as ScheduledNotification[]}), {
    name: 'dev:scheduled',
  }),
);

const tapListeners = new Set<(link: string) => void>();

const removeBanner = (id: string): void =>
  bannerStore.setState(({banners}) => ({
    banners: banners.filter(banner => banner.id !== id),
  }));

const removeScheduled = (id: string): void => {
  scheduleStore.setState(({scheduled}) => ({
    scheduled: scheduled.filter(item => item.id !== id),
  }));
};

const showBanner = (notification: LocalNotification): void => {
  if (controls.getState().notificationPermission === 'blocked') {
    return;
  }
  removeBanner(notification.id);
  bannerStore.setState(({banners}) => ({banners: [...banners, notification]}));
  setTimeout(() => removeBanner(notification.id), BANNER_DURATION_MS);
};

const showDueNotifications = (): void => {
  for (const notification of scheduleStore.getState().scheduled) {
    if (notification.triggerAtMs <= Date.now()) {
      removeScheduled(notification.id);
      showBanner(notification);
    }
  }
};

export const tapBanner = ({id, link}: LocalNotification): void => {
  removeBanner(id);
  if (link) {
    tapListeners.forEach(listener => listener(link));
  }
};

/** Shows notifications as banners at the top of the phone frame. */
export const createNotifier = (): Notifier => {
  setInterval(showDueNotifications, TRIGGER_CHECK_INTERVAL_MS);
  return {
    platform: 'browser',
    requestPermission: async () => {},
    getRestriction: async () => {
      const {notificationPermission} = controls.getState();
      return notificationPermission === 'granted'
        ? null
        : notificationPermission;
    },
    openSettings: async () => {
      const choice = await showSystemSheet({
        title: 'System settings',
        message: 'Allow Chalkspot to show notifications and set alarms?',
        choices: ['Allow', 'Cancel'],
      });
      if (choice === 'Allow') {
        controls.setState({notificationPermission: 'granted'});
      }
    },
    showNotification: async notification => showBanner(notification),
    schedule: async notification => {
      if (notification.triggerAtMs > Date.now()) {
        removeScheduled(notification.id);
        scheduleStore.setState(({scheduled}) => ({
          scheduled: [...scheduled, notification],
        }));
      }
    },
    cancelScheduled: async id => removeScheduled(id),
    listScheduledIds: async () =>
      scheduleStore.getState().scheduled.map(({id}) => id),
    cancelAll: async () => {
      scheduleStore.setState({scheduled: []});
      bannerStore.setState({banners: []});
    },
    subscribeToTaps: listener => {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
};
