/** Secure storage for one secret: the signed-in member's serialised tokens. */
export interface TokenVault {
  /** Resolves to null when empty, and rejects while the vault is inaccessible. */
  readSecret(): Promise<string | null>;
  writeSecret(secret: string): Promise<void>;
  clearSecret(): Promise<void>;
}
