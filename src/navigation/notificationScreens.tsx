import Inbox from '../screens/notifications/Inbox';
import NotificationSettings from '../screens/notifications/NotificationSettings';
import {Stack} from './stack';

export const notificationScreens = (
  <>
    <Stack.Screen name="Inbox" component={Inbox} />
    <Stack.Screen
      name="NotificationSettings"
      component={NotificationSettings}
    />
  </>
);
