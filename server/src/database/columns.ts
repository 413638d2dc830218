import type {ColumnType} from 'kysely';

/** A timestamptz column: read as ISO 8601 text, written as that or as a `Date`. */
export type InstantColumn = ColumnType<string, Date | string, Date | string>;
