import {hash, randomBytes} from 'node:crypto';

const TOKEN_BYTE_COUNT = 32;

export const generateToken = (): string =>
  randomBytes(TOKEN_BYTE_COUNT).toString('base64url');

/** The database stores only this hash. Tokens are random, so it needs no salt. */
export const hashToken = (token: string): Buffer =>
  hash('sha256', token, 'buffer');
