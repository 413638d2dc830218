import Security from '../screens/auth/Security';
import Documents from '../screens/documents/Documents';
import Membership from '../screens/membership/Membership';
import Profile from '../screens/profile/Profile';
import {Stack} from './stack';

/** In each tab's stack, and in a lapsed member's stack. */
export const membershipScreens = (
  <>
    <Stack.Screen name="Membership" component={Membership} />
    <Stack.Screen name="Documents" component={Documents} />
  </>
);

export const profileScreens = (
  <>
    <Stack.Screen name="Profile" component={Profile} />
    <Stack.Screen name="Security" component={Security} />
  </>
);
