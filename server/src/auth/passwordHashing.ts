import {hash, verify} from '@node-rs/argon2';

/** Keyboards encode accented letters differently; NFKC makes the encodings equal. */
const normalizePassword = (password: string): string =>
  password.normalize('NFKC');

/** Uses the library's defaults: argon2id, 19 MiB, 2 passes. */
export const hashPassword = (password: string): Promise<string> =>
  hash(normalizePassword(password));

/** Takes as long without a `passwordHash` as with one, so timing does not reveal accounts. */
export const verifyPassword = async (
  password: string,
  passwordHash: string | null | undefined,
): Promise<boolean> => {
  if (!passwordHash) {
    await hashPassword(password);
    return false;
  }
  return verify(passwordHash, normalizePassword(password));
};
