import {QueryClientProvider} from '@tanstack/react-query';
import {createContext, type PropsWithChildren, useEffect} from 'react';
import type {MemberSession} from '../tasks/memberSession';
import {startQueryRefresh} from '../tasks/queryRefresh';
import {useRequiredContext} from './useRequiredContext';

const SessionContext = createContext<MemberSession | null>(null);

export const SessionProvider = ({
  session,
  children,
}: PropsWithChildren<{session: MemberSession}>): React.JSX.Element => {
  useEffect(() => startQueryRefresh(session), [session]);
  return (
    <SessionContext value={session}>
      <QueryClientProvider client={session.queryClient}>
        {children}
      </QueryClientProvider>
    </SessionContext>
  );
};

export const useSession = (): MemberSession =>
  useRequiredContext(SessionContext, 'SessionProvider');
