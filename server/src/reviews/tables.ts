import type {Generated, GeneratedAlways} from 'kysely';
import type {InstantColumn} from '../database/columns';

export interface ReviewTables {
  reviews: {
    id: Generated<string>;
    sequenceNumber: GeneratedAlways<number>;
    gymId: string;
    memberId: string;
    sessionId: string | null;
    rating: number;
    text: string | null;
    createdAt: InstantColumn;
    createdDate: string;
  };
}
