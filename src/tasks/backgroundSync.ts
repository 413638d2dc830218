import {refreshReminders} from './classes/reminders';
import type {Runtime} from './runtime';
import {flushUploadQueue} from './uploads/uploader';

/** The work of one background fetch. It needs no screen. */
export const syncInBackground = async (runtime: Runtime): Promise<void> => {
  await runtime.restoreSession();
  const account = runtime.account.getState();
  if (account.status !== 'signedIn' || account.session.isTemporary) {
    return;
  }
  try {
    await account.session.push.receivePendingMessages();
  } finally {
    // A lapsed member is refused their messages, and must still lose their reminders.
    await refreshReminders(
      account.session,
      () => runtime.account.getState() === account,
    );
  }
  await flushUploadQueue(account.session);
};
