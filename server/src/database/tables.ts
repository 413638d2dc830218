import type {ActivityTables} from '../activity/tables';
import type {AuthTables} from '../auth/tables';
import type {BillingTables} from '../billing/tables';
import type {ClassTables} from '../classes/tables';
import type {DocumentTables} from '../documents/tables';
import type {GymTables} from '../gyms/tables';
import type {MembershipTables} from '../membership/tables';
import type {NotificationTables} from '../notifications/tables';
import type {ProfileTables} from '../profile/tables';
import type {ReviewTables} from '../reviews/tables';
import type {WorkoutTables} from '../workouts/tables';

export type Tables = ActivityTables &
  AuthTables &
  BillingTables &
  ClassTables &
  DocumentTables &
  GymTables &
  MembershipTables &
  NotificationTables &
  ProfileTables &
  ReviewTables &
  WorkoutTables;
