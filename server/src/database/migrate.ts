import {readdir, readFile} from 'node:fs/promises';
import {Logger, runMigrations} from 'graphile-worker';
import {type Migration, Migrator, sql} from 'kysely';
import type {Database} from './connection';

const MIGRATIONS_DIRECTORY = new URL('../../migrations/', import.meta.url);

const readMigrations = async (): Promise<Record<string, Migration>> => {
  const fileNames = await readdir(MIGRATIONS_DIRECTORY);
  const migrations: Record<string, Migration> = {};
  for (const fileName of fileNames.filter(name => name.endsWith('.sql'))) {
    const statements = await readFile(
      new URL(fileName, MIGRATIONS_DIRECTORY),
      'utf8',
    );
    migrations[fileName] = {
      up: async db => {
        await sql.raw(statements).execute(db);
      },
    };
  }
  return migrations;
};

/** Applies the job queue's migrations, then each unapplied file in `server/migrations`. */
export const migrateDatabase = async ({pool, db}: Database): Promise<void> => {
  await runMigrations({
    pgPool: pool,
    logger: new Logger(() => () => {}),
  });
  const migrator = new Migrator({
    db: db.withoutPlugins(),
    provider: {getMigrations: readMigrations},
  });
  const {error} = await migrator.migrateToLatest();
  if (error) {
    throw error;
  }
};
