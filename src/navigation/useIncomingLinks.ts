import {useEffect} from 'react';
import {Linking} from 'react-native';
import {useAppNavigation} from '../components/useAppNavigation';
import {useSession} from '../contexts/SessionContext';
import {resolveLink} from '../links';
import {combineUnsubscribes} from '../tasks/syncTriggers';

/** Opens the screen of each tapped notification and each `chalkspot://` link. */
export const useIncomingLinks = (): void => {
  const navigation = useAppNavigation();
  const {notifier} = useSession().services;
  useEffect(() => {
    const openLink = (link: string | null): void => {
      const target = resolveLink(link);
      if (target?.screen === 'WorkoutLogger') {
        navigation.navigate(target.screen, undefined, {pop: true});
      } else if (target) {
        navigation.navigate(
          'Tabs',
          {screen: 'HomeTab', params: {...target, initial: false}},
          {pop: true},
        );
      }
    };
    Linking.getInitialURL().then(openLink);
    const subscription = Linking.addEventListener('url', ({url}) =>
      openLink(url),
    );
    return combineUnsubscribes([
      () => subscription.remove(),
      notifier.subscribeToTaps(openLink),
    ]);
  }, [navigation, notifier]);
};
