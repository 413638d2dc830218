import type {TokenPair} from '@chalkspot/core/auth/contract';
import {gymSchema} from '@chalkspot/core/gyms/contract';
import {membershipSchema} from '@chalkspot/core/membership/contract';
import {memberSchema} from '@chalkspot/core/profile/contract';
import {z} from 'zod';
import type {Services} from '../services';
import {parseRecord, serializeRecord} from './recordFormat';
import {createSerialQueue} from './serialQueue';

const SNAPSHOT_KEY = 'account';

const snapshotSchema = z.object({
  member: memberSchema,
  gym: gymSchema,
  membership: membershipSchema.optional(),
});

const secretSchema = z.object({
  memberId: z.string(),
  accessToken: z.string(),
  refreshToken: z.string(),
});

/** The records that screens need synchronously, as they were at sign-in. */
export type AccountSnapshot = z.infer<typeof snapshotSchema>;

export interface Account {
  snapshot: AccountSnapshot;
  tokens: TokenPair;
}

export interface SavedAccount {
  /** Rejects, and deletes nothing, when the storage or the vault cannot be read. */
  loadAccount(): Promise<Account | undefined>;
  saveAccount(account: Account): Promise<void>;
  saveTokens(memberId: string, tokens: TokenPair): Promise<void>;
  clearAccount(): Promise<void>;
}

/**
 * An account needs both its snapshot and its tokens. The iOS keychain outlives
 * a reinstall and the storage does not, so a reinstall starts signed out.
 */
export const createSavedAccount = ({
  storage,
  tokenVault,
}: Services): SavedAccount => {
  // The keychain saves by deleting and inserting, so its operations must not overlap.
  const runSerially = createSerialQueue();

  const saveTokens = (memberId: string, tokens: TokenPair): Promise<void> =>
    runSerially(() =>
      tokenVault.writeSecret(serializeRecord({memberId, ...tokens})),
    );

  return {
    saveTokens,
    loadAccount: () =>
      runSerially(async () => {
        const snapshot = parseRecord(
          await storage.getItem(SNAPSHOT_KEY),
          snapshotSchema,
        );
        const secret =
          snapshot && parseRecord(await tokenVault.readSecret(), secretSchema);
        if (!snapshot || secret?.memberId !== snapshot.member.id) {
          return undefined;
        }
        return {
          snapshot,
          tokens: {
            accessToken: secret.accessToken,
            refreshToken: secret.refreshToken,
          },
        };
      }),
    saveAccount: async ({snapshot, tokens}) => {
      await saveTokens(snapshot.member.id, tokens);
      await storage.setItem(SNAPSHOT_KEY, serializeRecord(snapshot));
    },
    clearAccount: () =>
      runSerially(async () => {
        await Promise.all([
          storage.removeMany([SNAPSHOT_KEY]),
          tokenVault.clearSecret(),
        ]);
      }),
  };
};
