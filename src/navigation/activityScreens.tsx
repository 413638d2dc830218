import Activity from '../screens/activity/Activity';
import {Stack} from './stack';

export const activityScreens = (
  <Stack.Screen name="Activity" component={Activity} />
);
