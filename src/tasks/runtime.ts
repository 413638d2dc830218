import {createStore, type StoreApi} from 'zustand/vanilla';
import {createTransport} from '../api/transport';
import {createI18n} from '../i18n';
import type {Services} from '../services';
import {createNetworkStore} from '../stores/networkStore';
import {type Account, createSavedAccount} from '../stores/savedAccount';
import {createSerialQueue} from '../stores/serialQueue';
import {removeCacheEntries} from '../stores/storageKeys';
import {type MemberSession, openMemberSession} from './memberSession';
import type {Environment} from './sessionBase';

export type AccountState =
  | {status: 'restoring'}
  | {status: 'restoreFailed'}
  | {status: 'signedOut'; isSessionExpired: boolean}
  | {status: 'signedIn'; session: MemberSession};

export interface Runtime extends Environment {
  account: StoreApi<AccountState>;
  /** Opens the saved account's session, without the network. It does nothing once that is settled. */
  restoreSession(): Promise<void>;
  /** Opens a session for `account`, and saves the account if it has a refresh token. */
  startSession(account: Account): Promise<void>;
  /** Works offline. The member's durable records stay on the phone. */
  signOut(): Promise<void>;
}

/** An offline sign-out cannot reach the server, where the unused tokens then expire. */
const ignoreRevokeError = (): void => {};

/** Builds the app's state from `services`. It needs no React, so a background fetch can use it. */
export const createRuntime = (services: Services): Runtime => {
  const {storage, files, notifier, crashReporter} = services;
  const network = createNetworkStore();
  const environment: Environment = {
    services,
    network,
    transport: createTransport(services, network),
    i18n: createI18n(),
  };
  const savedAccount = createSavedAccount(services);
  const accountStore = createStore<AccountState>(() => ({status: 'restoring'}));
  const runSerially = createSerialQueue();

  const clearMemberData = async (): Promise<void> => {
    const steps = [
      savedAccount.clearAccount(),
      removeCacheEntries(storage),
      files.removeAllFiles(),
      notifier.cancelAll(),
    ];
    await Promise.all(steps.map(step => step.catch(crashReporter.reportError)));
    crashReporter.setMemberId(null);
  };

  const endSession = (isSessionExpired: boolean): Promise<void> =>
    runSerially(async () => {
      const state = accountStore.getState();
      if (state.status === 'signedOut') {
        return;
      }
      if (state.status === 'signedIn') {
        state.session.close();
        if (!isSessionExpired) {
          state.session.api.revokeTokens().catch(ignoreRevokeError);
        }
      }
      await clearMemberData();
      accountStore.setState({status: 'signedOut', isSessionExpired}, true);
    });

  const openSession = async (account: Account): Promise<void> => {
    const memberId = account.snapshot.member.id;
    const session = await openMemberSession(environment, account, {
      onTokensRefreshed: tokens =>
        savedAccount
          .saveTokens(memberId, tokens)
          .catch(crashReporter.reportError),
      onSessionExpired: () => endSession(true),
    });
    crashReporter.setMemberId(memberId);
    accountStore.setState({status: 'signedIn', session}, true);
  };

  const openSavedSession = async (): Promise<void> => {
    const account = await savedAccount.loadAccount();
    if (account) {
      await openSession(account);
    } else {
      // Also removes what a reinstall, an interrupted sign-out or a read-only session left behind.
      await clearMemberData();
      accountStore.setState(
        {status: 'signedOut', isSessionExpired: false},
        true,
      );
    }
  };

  return {
    ...environment,
    account: accountStore,
    restoreSession: () =>
      runSerially(async () => {
        const {status} = accountStore.getState();
        if (status === 'restoring' || status === 'restoreFailed') {
          await openSavedSession().catch(error => {
            crashReporter.reportError(error);
            accountStore.setState({status: 'restoreFailed'}, true);
          });
        }
      }),
    startSession: account =>
      runSerially(async () => {
        if (account.tokens.refreshToken) {
          await savedAccount.saveAccount(account);
        }
        await openSession(account);
      }),
    signOut: () => endSession(false),
  };
};
