import type {Unsubscribe} from '../services/unsubscribe';
import {startHealthSync} from './activity/healthSync';
import {startClassTasks} from './classes/classTasks';
import {startListPrefetch} from './listPrefetch';
import type {MemberSession} from './memberSession';
import {combineUnsubscribes} from './syncTriggers';
import {startUploader} from './uploads/uploader';
import {startWorkoutTasks} from './workouts/workoutTasks';

/** Starts the work that runs while the app is open and the membership is not lapsed. */
export const startMemberTasks = (session: MemberSession): Unsubscribe =>
  combineUnsubscribes([
    session.push.register(),
    startClassTasks(session),
    startUploader(session),
    startWorkoutTasks(session),
    startListPrefetch(session),
    startHealthSync(session),
  ]);
