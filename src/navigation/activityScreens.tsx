import Activity from '../screens/activity/Activity';
import {CHART_SCREEN_OPTIONS, Stack} from './stack';

export const activityScreens = (
  <Stack.Screen
    name="Activity"
    component={Activity}
    options={CHART_SCREEN_OPTIONS}
  />
);
