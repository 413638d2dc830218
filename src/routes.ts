import type {WorkoutReport} from '@chalkspot/core/workouts/report';
import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {LocalFile} from './services/files';

/** Which draft an editor works on: the open workout, or the correction of a saved one. */
export type DraftSlot = 'active' | 'correction';

/** The screens of a tab's stack, which keep the tab bar in view. */
export type TabStackParams = {
  Home: undefined;
  Classes: {view?: 'schedule' | 'upcoming' | 'past'} | undefined;
  Workouts: undefined;
  Activity: undefined;
  More: undefined;
  Membership: undefined;
  Documents: undefined;
  Profile: undefined;
  Security: undefined;
  ClassDetail: {id: string};
  BookingDetail: {id: string};
  /** Reviews the gym when there are no params. */
  Review: {sessionId: string; className: string} | undefined;
  Billing: {view?: 'invoices' | 'wallet'} | undefined;
  Invoice: {id: string};
  Statement: undefined;
  Inbox: undefined;
  NotificationSettings: undefined;
  Program: {id: string};
  WorkoutDetail: {id: string};
  ExerciseProgress: {exerciseId: string};
};

export type TabParams = Record<
  'HomeTab' | 'ClassesTab' | 'WorkoutsTab' | 'ActivityTab' | 'MoreTab',
  NavigatorScreenParams<TabStackParams> | undefined
>;

/** The screens of the root stack, which cover the tab bar. */
export type RootStackParams = {
  WorkoutLogger: undefined;
  WorkoutCorrection: undefined;
  WorkoutSummary: {report: WorkoutReport};
  ExercisePicker: {slot: DraftSlot; swappedEntryId?: string};
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  EntryCode: undefined;
  LapsedHome: undefined;
  PdfViewer: {title: string; file: LocalFile};
};

/** Every route name. A navigation action bubbles up to the navigator that has it. */
export type RouteParams = TabStackParams & TabParams & RootStackParams;

export type ScreenProps<Name extends keyof RouteParams> =
  NativeStackScreenProps<RouteParams, Name>;
