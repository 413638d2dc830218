import {useEffect} from 'react';
import {useSession} from '../contexts/SessionContext';
import {useIsLapsed} from '../queries/membership';
import EntryCode from '../screens/membership/EntryCode';
import LapsedHome from '../screens/more/LapsedHome';
import {startMemberTasks} from '../tasks/memberTasks';
import {membershipScreens} from './accountScreens';
import {billingScreens, fileScreens} from './billingScreens';
import {Stack, STACK_OPTIONS} from './stack';
import Tabs from './Tabs';
import {useIncomingLinks} from './useIncomingLinks';
import {loggerScreens} from './workoutScreens';

const TabsWithLinks = (): React.JSX.Element => {
  useIncomingLinks();
  return <Tabs />;
};

const MemberNavigator = (): React.JSX.Element => {
  const session = useSession();
  const isLapsed = useIsLapsed();
  useEffect(
    () => (isLapsed ? undefined : startMemberTasks(session)),
    [session, isLapsed],
  );
  useEffect(() => session.monotonicClock.startSleepTracking(), [session]);
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      {isLapsed ? (
        <Stack.Group navigationKey="lapsed">
          <Stack.Screen name="LapsedHome" component={LapsedHome} />
          {membershipScreens}
          {billingScreens}
          {fileScreens}
        </Stack.Group>
      ) : (
        <Stack.Group navigationKey="active">
          <Stack.Screen name="Tabs" component={TabsWithLinks} />
          <Stack.Screen name="EntryCode" component={EntryCode} />
          {loggerScreens}
          {fileScreens}
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
};

export default MemberNavigator;
