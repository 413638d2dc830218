import {
  notificationOfficeRoutes,
  notificationRoutes,
} from '@chalkspot/core/notifications/contract';
import type {ServerContext} from '../context';
import type {Router} from '../http/router';
import {saveAnnouncement} from './announcements';
import {
  countUnreadNotifications,
  listNotifications,
  markAllNotificationsRead,
  markNotificationRead,
} from './inbox';
import {getNotificationPrefs, updateNotificationPrefs} from './prefs';
import {pollPushMessages, registerDevice} from './push';
import type {PushListener} from './pushListener';

export const registerNotificationRoutes = (
  router: Router,
  {database: {db}}: ServerContext,
  pushListener: PushListener,
): void => {
  router.addRoute(notificationRoutes.listNotifications, ({caller, query}) =>
    listNotifications(db, caller.memberId, query.cursor),
  );
  router.addRoute(notificationRoutes.getUnreadCount, ({caller}) =>
    countUnreadNotifications(db, caller.memberId),
  );
  router.addRoute(notificationRoutes.markRead, ({caller, params}) =>
    markNotificationRead(db, caller, params.id),
  );
  router.addRoute(notificationRoutes.markAllRead, ({caller, query}) =>
    markAllNotificationsRead(db, caller, query.newestId),
  );
  router.addRoute(
    notificationOfficeRoutes.putAnnouncement,
    ({caller, params, body}) => saveAnnouncement(db, caller, params.id, body),
  );
  router.addRoute(notificationRoutes.getPrefs, ({caller}) =>
    getNotificationPrefs(db, caller.memberId),
  );
  router.addRoute(notificationRoutes.updatePrefs, ({caller, body}) =>
    updateNotificationPrefs(db, caller, body),
  );
  router.addRoute(notificationRoutes.registerDevice, ({caller, body}) =>
    registerDevice(db, caller, body),
  );
  router.addRoute(notificationRoutes.pollPush, async ({caller, body}) => ({
    messages: await pollPushMessages(
      db,
      pushListener,
      caller.authSessionId,
      body,
    ),
  }));
};
