import type {Database} from './database/connection';
import type {Mailer} from './mail/mailer';
import type {Settings} from './settings';

export interface Clock {
  getNow(): Date;
}

/** Everything that an entry point hands to the server. */
export interface ServerContext {
  settings: Settings;
  database: Database;
  mailer: Mailer;
  clock: Clock;
}

export const systemClock: Clock = {getNow: () => new Date()};
