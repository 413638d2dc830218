import {SECOND_MS} from '@chalkspot/core/time';
import type {Draft} from '@chalkspot/core/workouts/draft';
import {z} from 'zod';
import {createStore, type StoreApi} from 'zustand/vanilla';
import type {MemberRecords} from '../memberRecords';
import type {DraftStore} from './draftStore';

const RECORD_NAME = 'restDurations';
const DEFAULT_REST_SECONDS = 90;
const MAX_REST_SECONDS = 15 * 60;

export const REST_STEP_SECONDS = 15;

/** Seconds by exercise id. 0 turns the timer off. */
type RestDurations = Record<string, number>;

/** The running rest is an end time in the draft, so it stays right through a lock or a restart. */
export interface RestTimer {
  durations: StoreApi<RestDurations>;
  adjustDuration(
    exerciseId: string,
    deltaSeconds: number,
    minSeconds?: number,
  ): void;
  startRest(exerciseId: string): void;
  /** Moves the end of the running rest, and remembers the new length for its exercise. */
  adjustRest(deltaSeconds: number): void;
  skipRest(): void;
}

export const getRestSeconds = (
  durations: RestDurations,
  exerciseId: string,
): number => durations[exerciseId] ?? DEFAULT_REST_SECONDS;

export const openRestTimer = async (
  records: MemberRecords,
  draftStore: DraftStore,
): Promise<RestTimer> => {
  const storedDurations = await records.readRecord(
    RECORD_NAME,
    z.record(z.string(), z.int()),
  );
  const durations = createStore<RestDurations>(() => storedDurations ?? {});

  const setRest = (rest: Draft['rest']): void => {
    draftStore.editDraft(draft => ({...draft, rest}));
  };
  const adjustDuration: RestTimer['adjustDuration'] = (
    exerciseId,
    deltaSeconds,
    minSeconds = 0,
  ) => {
    const seconds =
      getRestSeconds(durations.getState(), exerciseId) + deltaSeconds;
    durations.setState({
      [exerciseId]: Math.min(Math.max(seconds, minSeconds), MAX_REST_SECONDS),
    });
    records.writeRecord(RECORD_NAME, durations.getState());
  };

  return {
    durations,
    adjustDuration,
    startRest: exerciseId => {
      const seconds = getRestSeconds(durations.getState(), exerciseId);
      setRest(
        seconds > 0
          ? {exerciseId, endsAtMs: Date.now() + seconds * SECOND_MS}
          : null,
      );
    },
    adjustRest: deltaSeconds => {
      const rest = draftStore.getState().draft?.rest;
      if (rest) {
        setRest({...rest, endsAtMs: rest.endsAtMs + deltaSeconds * SECOND_MS});
        adjustDuration(rest.exerciseId, deltaSeconds, REST_STEP_SECONDS);
      }
    },
    skipRest: () => setRest(null),
  };
};
