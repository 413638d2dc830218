import {z} from 'zod';
import {connectDatabase, type Queryable} from '../database/connection';
import {migrateDatabase} from '../database/migrate';

const describeError = (error: unknown): string => {
  if (error instanceof z.ZodError) {
    return error.issues
      .map(({path, message}) => `--${path.join('.')}: ${message}`)
      .join('\n');
  }
  if (error instanceof AggregateError) {
    return error.errors.map(describeError).join('\n');
  }
  return error instanceof Error ? error.message : String(error);
};

/** Runs `command`; if it throws, prints the message and exits with status 1. */
export const runCommand = async (
  command: () => Promise<void>,
): Promise<void> => {
  try {
    await command();
  } catch (error) {
    console.error(describeError(error));
    process.exit(1);
  }
};

/** Runs `command` on the migrated database at DATABASE_URL and prints its result as one line of JSON. */
export const runDatabaseCommand = (
  command: (db: Queryable) => Promise<unknown>,
): Promise<void> =>
  runCommand(async () => {
    const {DATABASE_URL} = process.env;
    if (!DATABASE_URL) {
      throw new Error('DATABASE_URL: must be set');
    }
    const database = connectDatabase(DATABASE_URL);
    await migrateDatabase(database);
    console.log(JSON.stringify(await command(database.db)));
    await database.pool.end();
  });
