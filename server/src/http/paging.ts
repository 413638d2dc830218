import type {Page} from '@chalkspot/core/contract/schemas';
import {z} from 'zod';
import {HttpError} from './errors';

export const PAGE_SIZE = 30;

/** Returns the sort key in `cursor`, or undefined for the first page. */
export const decodeCursor = <Key>(
  cursor: string | undefined,
  keySchema: z.ZodType<Key>,
): Key | undefined => {
  if (cursor === undefined) {
    return undefined;
  }
  try {
    return keySchema.parse(
      JSON.parse(Buffer.from(cursor, 'base64url').toString()),
    );
  } catch {
    throw new HttpError(
      400,
      'invalid_cursor',
      'cursor: Use the nextCursor of the previous page.',
    );
  }
};

/** Returns the exclusive upper bound of a page ordered by descending sequence number. */
export const decodeSequenceCursor = (cursor: string | undefined): number =>
  decodeCursor(cursor, z.int()) ?? Number.MAX_SAFE_INTEGER;

/** Builds a page from `rows` that were selected with a limit of `pageSize + 1`. */
export const buildPage = <Row>(
  rows: Row[],
  getSortKey: (row: Row) => unknown,
  pageSize = PAGE_SIZE,
): Page<Row> => {
  const items = rows.slice(0, pageSize);
  const lastItem = items.at(-1);
  if (rows.length <= pageSize || lastItem === undefined) {
    return {items, nextCursor: null};
  }
  return {
    items,
    nextCursor: Buffer.from(JSON.stringify(getSortKey(lastItem))).toString(
      'base64url',
    ),
  };
};
