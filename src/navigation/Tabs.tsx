import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type {TabParams, TabStackParams} from '../routes';
import Home from '../screens/home/Home';
import More from '../screens/more/More';
import {membershipScreens, profileScreens} from './accountScreens';
import {activityScreens} from './activityScreens';
import {billingScreens} from './billingScreens';
import {classScreens} from './classScreens';
import {notificationScreens} from './notificationScreens';
import {Stack, STACK_OPTIONS} from './stack';
import TabBar from './TabBar';
import {workoutScreens} from './workoutScreens';

const Tab = createBottomTabNavigator<TabParams>();

/** Every tab's stack has every screen, so opening one never switches tabs and Back retraces the member's steps. */
const TabStack = ({
  firstScreen,
}: {
  firstScreen: keyof TabStackParams;
}): React.JSX.Element => (
  <Stack.Navigator initialRouteName={firstScreen} screenOptions={STACK_OPTIONS}>
    <Stack.Screen name="Home" component={Home} />
    <Stack.Screen name="More" component={More} />
    {membershipScreens}
    {profileScreens}
    {classScreens}
    {workoutScreens}
    {billingScreens}
    {notificationScreens}
    {activityScreens}
  </Stack.Navigator>
);

const renderTabBar = (props: BottomTabBarProps): React.JSX.Element => (
  <TabBar {...props} />
);

const Tabs = (): React.JSX.Element => (
  <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
    <Tab.Screen name="HomeTab">
      {() => <TabStack firstScreen="Home" />}
    </Tab.Screen>
    <Tab.Screen name="ClassesTab">
      {() => <TabStack firstScreen="Classes" />}
    </Tab.Screen>
    <Tab.Screen name="WorkoutsTab">
      {() => <TabStack firstScreen="Workouts" />}
    </Tab.Screen>
    <Tab.Screen name="ActivityTab">
      {() => <TabStack firstScreen="Activity" />}
    </Tab.Screen>
    <Tab.Screen name="MoreTab">
      {() => <TabStack firstScreen="More" />}
    </Tab.Screen>
  </Tab.Navigator>
);

export default Tabs;
