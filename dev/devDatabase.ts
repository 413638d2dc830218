import {connectDatabase} from '@chalkspot/server/database/connection';
import pg from 'pg';
import {DEMO_GYM} from './demo/demo';
import {createDatabase} from './harness/postgres';

const UNDEFINED_DATABASE_CODE = '3D000';
const UNDEFINED_TABLE_CODE = '42P01';

const findRealGymCode = async (
  databaseUrl: string,
): Promise<string | undefined> => {
  const {db, pool} = connectDatabase(databaseUrl);
  try {
    const gym = await db
      .selectFrom('gyms')
      .select('code')
      .where('id', '!=', DEMO_GYM.id)
      .executeTakeFirst();
    return gym?.code;
  } finally {
    await pool.end();
  }
};

/** Creates the database at `databaseUrl` if it is missing. Throws if it is unreachable or holds a real gym. */
export const prepareDevDatabase = async (
  databaseUrl: string,
): Promise<void> => {
  const {host, pathname} = new URL(databaseUrl);
  const databaseName = decodeURIComponent(pathname.slice(1));
  let realGymCode: string | undefined;
  try {
    realGymCode = await findRealGymCode(databaseUrl);
  } catch (error) {
    const databaseError = error instanceof pg.DatabaseError ? error : undefined;
    if (databaseError?.code === UNDEFINED_DATABASE_CODE) {
      await createDatabase(databaseName);
    } else if (databaseError?.code !== UNDEFINED_TABLE_CODE) {
      const reason = databaseError ? ` (${databaseError.message})` : '';
      throw new Error(
        `Cannot connect to PostgreSQL at ${host}${reason}: start it, or set DATABASE_URL=postgres://user:password@host:5432/chalkspot_dev`,
      );
    }
  }
  if (realGymCode) {
    throw new Error(
      `Database ${databaseName} holds the real gym ${realGymCode}, so it gets no test logins: set DATABASE_URL to another database`,
    );
  }
};
