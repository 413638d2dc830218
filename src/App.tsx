import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import ErrorBoundary from './components/ErrorBoundary';
import ToastHost from './components/ToastHost';
import {RuntimeProvider} from './contexts/RuntimeContext';
import {ToastProvider} from './contexts/ToastContext';
import RootNavigator from './navigation/RootNavigator';
import type {Runtime} from './tasks/runtime';

const App = ({runtime}: {runtime: Runtime}): React.JSX.Element => (
  <GestureHandlerRootView>
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar barStyle="dark-content" />
      <RuntimeProvider runtime={runtime}>
        <ToastProvider>
          <ErrorBoundary onError={runtime.services.crashReporter.reportError}>
            <RootNavigator />
          </ErrorBoundary>
          <ToastHost position="bottom" />
        </ToastProvider>
      </RuntimeProvider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

export default App;
