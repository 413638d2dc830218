import type {Runtime} from './runtime';

/** The work of one background fetch. It needs no screen. */
export const syncInBackground = async (runtime: Runtime): Promise<void> => {
  await runtime.restoreSession();
  const account = runtime.account.getState();
  if (account.status === 'signedIn' && !account.session.isTemporary) {
    await account.session.push.receivePendingMessages();
  }
};
