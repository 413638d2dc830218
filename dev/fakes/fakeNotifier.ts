import type {
  LocalNotification,
  Notifier,
  ScheduledNotification,
} from '../../src/services/push';

export interface FakeNotifier extends Notifier {
  shown: LocalNotification[];
  scheduled: Map<string, ScheduledNotification>;
  emitTap(link: string): void;
}

export const createFakeNotifier = (): FakeNotifier => {
  const shown: LocalNotification[] = [];
  const scheduled = new Map<string, ScheduledNotification>();
  const tapListeners = new Set<(link: string) => void>();
  return {
    shown,
    scheduled,
    emitTap: link => tapListeners.forEach(listener => listener(link)),
    platform: 'test',
    requestPermission: async () => {},
    getRestriction: async () => null,
    openSettings: async () => {},
    showNotification: async notification => {
      shown.push(notification);
    },
    schedule: async notification => {
      if (notification.triggerAtMs > Date.now()) {
        scheduled.set(notification.id, notification);
      }
    },
    cancelScheduled: async id => {
      scheduled.delete(id);
    },
    listScheduledIds: async () => [...scheduled.keys()],
    cancelAll: async () => scheduled.clear(),
    subscribeToTaps: listener => {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
};
