import type {Account} from '../stores/savedAccount';
import {openUploadQueue, type UploadQueue} from '../stores/uploadQueue';
import {
  createMonotonicClock,
  type MonotonicClock,
} from './membership/monotonicClock';
import {
  type Environment,
  openSessionBase,
  type SessionBase,
  type SessionListeners,
} from './sessionBase';
import {openWorkoutStores, type WorkoutStores} from './workouts/workoutStores';

/** Everything that belongs to the signed-in member. Nothing in it is reused for the next one. */
export interface MemberSession extends SessionBase {
  monotonicClock: MonotonicClock;
  uploadQueue: UploadQueue;
  workouts: WorkoutStores;
}

export const openMemberSession = async (
  environment: Environment,
  account: Account,
  listeners: SessionListeners,
): Promise<MemberSession> => {
  const base = await openSessionBase(environment, account, listeners);
  const uploadQueue = await openUploadQueue(base.records);
  return {
    ...base,
    monotonicClock: createMonotonicClock(),
    uploadQueue,
    workouts: await openWorkoutStores(base, uploadQueue),
  };
};
