import {
  type AccountKey,
  authRoutes,
  type Credentials,
} from '@chalkspot/core/auth/contract';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {describeError} from '../../api/errors';
import {useAccountState, useRuntime} from '../../contexts/RuntimeContext';
import type {Account} from '../../stores/savedAccount';
import {authenticateMember} from '../../tasks/authenticate';
import type {Tone} from '../../theme';

interface SignInNotice {
  tone: Tone;
  message: string;
  /** The in-memory account with which a lapsed member can read billing and documents. */
  lapsedAccount?: Account;
}

interface SignInActions {
  notice?: SignInNotice;
  signIn(credentials: Credentials): Promise<void>;
  requestPasswordReset(accountKey: AccountKey): Promise<void>;
}

export const useSignIn = (): SignInActions => {
  const {t} = useTranslation();
  const {transport, startSession} = useRuntime();
  const accountState = useAccountState();
  const isSessionExpired =
    accountState.status === 'signedOut' && accountState.isSessionExpired;
  const [notice, setNotice] = useState<SignInNotice | undefined>(
    isSessionExpired
      ? {tone: 'info', message: t('auth.sessionExpired')}
      : undefined,
  );

  const runRequest = (request: () => Promise<void>): Promise<void> => {
    setNotice(undefined);
    return request().catch(error =>
      setNotice({tone: 'bad', message: describeError(error, t)}),
    );
  };

  return {
    notice,
    signIn: credentials =>
      runRequest(async () => {
        const {account, isLapsed} = await authenticateMember(
          transport,
          credentials,
        );
        if (isLapsed) {
          setNotice({
            tone: 'warning',
            message: t('auth.noMembership'),
            lapsedAccount: account,
          });
        } else {
          await startSession(account);
        }
      }),
    requestPasswordReset: accountKey =>
      runRequest(async () => {
        await transport.sendRequest(authRoutes.requestPasswordReset, {
          body: accountKey,
        });
        setNotice({
          tone: 'good',
          message: t('auth.resetSent', {email: accountKey.email}),
        });
      }),
  };
};
