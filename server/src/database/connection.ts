import {userInfo} from 'node:os';
import {CamelCasePlugin, Kysely, PostgresDialect} from 'kysely';
import pg from 'pg';
import type {Tables} from './tables';

const PREPARED_STATEMENT_TIMEOUT_MS = 15_000;

/** These timeouts detect a peer that disappeared without closing its connection. */
export const CONNECTION_OPTIONS: pg.ClientConfig = {
  connectionTimeoutMillis: 10_000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
  idle_in_transaction_session_timeout: 30_000,
};

/** The query builder, on the pool or inside a transaction. */
export type Queryable = Kysely<Tables>;

export interface Database {
  url: string;
  db: Queryable;
  pool: pg.Pool;
}

// pg otherwise reads $USER, which service managers and containers leave unset.
pg.defaults.user ??= userInfo().username;

/** Makes rows match the contract: dates and instants as ISO text, bigint and numeric as numbers. */
const createTypeParsers = (): pg.CustomTypesConfig => {
  const {DATE, TIMESTAMPTZ, INT8, NUMERIC} = pg.types.builtins;
  const parseTimestamp: (text: string) => Date =
    pg.types.getTypeParser(TIMESTAMPTZ);
  const parsers = new pg.TypeOverrides();
  parsers.setTypeParser(DATE, (text: string) => text);
  parsers.setTypeParser(TIMESTAMPTZ, (text: string) =>
    parseTimestamp(text).toISOString(),
  );
  parsers.setTypeParser(INT8, Number);
  parsers.setTypeParser(NUMERIC, Number);
  return parsers;
};

/**
 * A lost connection rejects the query in flight and leaves the pool by itself.
 * It also emits `error`, which would end the process without a listener.
 */
const ignoreConnectionError = (): void => {};

export const createPool = (config: pg.PoolConfig): pg.Pool => {
  const pool = new pg.Pool({...CONNECTION_OPTIONS, ...config});
  pool.on('error', ignoreConnectionError);
  pool.on('connect', client => client.on('error', ignoreConnectionError));
  return pool;
};

/** Opens a pool to `url`. Close it with `pool.end()`. */
export const connectDatabase = (url: string, poolSize = 4): Database => {
  const pool = createPool({
    connectionString: url,
    max: poolSize,
    // An open connection keeps its query plans, which a sudden rush needs.
    idleTimeoutMillis: 0,
    types: createTypeParsers(),
  });
  const db = new Kysely<Tables>({
    dialect: new PostgresDialect({pool}),
    plugins: [new CamelCasePlugin({maintainNestedObjectKeys: true})],
  });
  return {url, db, pool};
};

/**
 * Runs a named statement, which Kysely does not support. Other requests queue
 * behind these, so the timeout discards a connection that has stopped answering.
 */
export const runPreparedStatement = async <Row extends pg.QueryResultRow>(
  pool: pg.Pool,
  {name, text}: {name: string; text: string},
  values: unknown[],
): Promise<Row[]> => {
  const config = {
    name,
    text,
    values,
    query_timeout: PREPARED_STATEMENT_TIMEOUT_MS,
  };
  return (await pool.query<Row>(config)).rows;
};
