import {NavigationContainer} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Button from '../components/Button';
import FailureScreen from '../components/FailureScreen';
import Screen from '../components/Screen';
import {useAccountState, useRuntime} from '../contexts/RuntimeContext';
import {SessionProvider} from '../contexts/SessionContext';
import SignIn from '../screens/auth/SignIn';
import MemberNavigator from './MemberNavigator';

const RootNavigator = (): React.JSX.Element => {
  const {t} = useTranslation();
  const {restoreSession, signOut} = useRuntime();
  const account = useAccountState();
  switch (account.status) {
    case 'restoring':
      return <Screen />;
    case 'restoreFailed':
      return (
        <FailureScreen onRetry={restoreSession}>
          <Button variant="text" label={t('auth.signOut')} onPress={signOut} />
        </FailureScreen>
      );
    case 'signedOut':
      return <SignIn />;
    case 'signedIn':
      return (
        <SessionProvider session={account.session}>
          <NavigationContainer documentTitle={{enabled: false}}>
            <MemberNavigator />
          </NavigationContainer>
        </SessionProvider>
      );
  }
};

export default RootNavigator;
