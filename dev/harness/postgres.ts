import {connectDatabase} from '@chalkspot/server/database/connection';
import pg from 'pg';

/** DATABASE_URL, or else PostgreSQL on localhost as the current user. */
const POSTGRES_URL =
  process.env.DATABASE_URL ?? 'postgres://localhost/postgres';

export const buildDatabaseUrl = (databaseName: string): string => {
  const url = new URL(POSTGRES_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
};

const runStatement = async (
  databaseUrl: string,
  statement: string,
): Promise<void> => {
  const {pool} = connectDatabase(databaseUrl);
  try {
    await pool.query(statement);
  } finally {
    await pool.end();
  }
};

/** Creates the database `databaseName` and returns its URL. */
export const createDatabase = async (databaseName: string): Promise<string> => {
  await runStatement(
    buildDatabaseUrl('postgres'),
    `CREATE DATABASE ${pg.escapeIdentifier(databaseName)} TEMPLATE template0 ENCODING 'UTF8'`,
  );
  return buildDatabaseUrl(databaseName);
};

export const dropDatabase = (databaseName: string): Promise<void> =>
  runStatement(
    buildDatabaseUrl('postgres'),
    `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)} WITH (FORCE)`,
  );
