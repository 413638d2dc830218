import type {Unsubscribe} from '../../services/unsubscribe';
import type {MemberSession} from '../memberSession';
import {combineUnsubscribes, subscribeToResume} from '../syncTriggers';
import {startRestAlert} from './restAlert';
import {startWorkoutPrefetch} from './workoutCache';

export const startWorkoutTasks = (session: MemberSession): Unsubscribe =>
  combineUnsubscribes([
    startWorkoutPrefetch(session),
    startRestAlert(session),
    // The member may have left the app to free disk space.
    ...Object.values(session.workouts.drafts).map(store =>
      subscribeToResume(store.retryFailedWrite),
    ),
  ]);
