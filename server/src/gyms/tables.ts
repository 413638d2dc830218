import type {Branch, GymDetails} from '@chalkspot/core/gyms/contract';
import type {Generated} from 'kysely';

export interface GymTables {
  gyms: GymDetails & {
    id: Generated<string>;
    code: string;
    name: string;
    timezone: string;
    currency: string;
    officeKeyHash: Buffer;
    entryKeyHash: Buffer;
  };
  branches: Branch;
}
