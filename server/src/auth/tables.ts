import type {Generated} from 'kysely';
import type {InstantColumn} from '../database/columns';

export interface AuthTables {
  authSessions: {
    id: Generated<string>;
    memberId: string;
    lastUsedRefreshHash: Buffer | null;
    expiresAt: InstantColumn;
  };
  authTokens: {
    accessHash: Buffer;
    refreshHash: Buffer | null;
    parentRefreshHash: Buffer | null;
    authSessionId: string;
    accessExpiresAt: InstantColumn;
  };
  passwordLinks: {
    tokenHash: Buffer;
    memberId: string;
    email: string;
    expiresAt: InstantColumn;
  };
  throttles: {keyHash: Buffer; attemptCount: number; expiresAt: InstantColumn};
}
