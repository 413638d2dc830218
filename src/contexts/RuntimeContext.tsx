import {createContext, type PropsWithChildren, useEffect} from 'react';
import {I18nextProvider} from 'react-i18next';
import {useStore} from 'zustand';
import {isOffline} from '../stores/networkStore';
import {startNetworkMonitor} from '../tasks/networkMonitor';
import type {AccountState, Runtime} from '../tasks/runtime';
import {useRequiredContext} from './useRequiredContext';

const RuntimeContext = createContext<Runtime | null>(null);

export const RuntimeProvider = ({
  runtime,
  children,
}: PropsWithChildren<{runtime: Runtime}>): React.JSX.Element => {
  useEffect(() => {
    runtime.restoreSession();
    return startNetworkMonitor(
      runtime.services.connectivity,
      runtime.network,
      runtime.transport,
    );
  }, [runtime]);
  return (
    <RuntimeContext value={runtime}>
      <I18nextProvider i18n={runtime.i18n}>{children}</I18nextProvider>
    </RuntimeContext>
  );
};

export const useRuntime = (): Runtime =>
  useRequiredContext(RuntimeContext, 'RuntimeProvider');

export const useAccountState = (): AccountState =>
  useStore(useRuntime().account);

/** True when the phone has no connection or the server is unreachable. */
export const useIsOffline = (): boolean =>
  useStore(useRuntime().network, isOffline);
