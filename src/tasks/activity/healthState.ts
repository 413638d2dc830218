import {ACTIVITY_DAY_COUNT} from '@chalkspot/core/activity/contract';
import type {HealthReading} from '@chalkspot/core/activity/days';
import type {QueryMeta} from '@tanstack/react-query';
import {addDays} from 'date-fns/addDays';
import {startOfDay} from 'date-fns/startOfDay';
import {z} from 'zod';
import {invalidateQueries} from '../../api/routeQueries';
import type {HealthAccess} from '../../services/health';
import {type CachedQuery, defineQuery} from '../classes/classQueries';
import type {SessionBase} from '../sessionBase';

/** The system grants access to the app, whoever is signed in, so each member also consents. */
const CONSENT_RECORD_NAME = 'healthConsent';
const HEALTH_QUERY_KEY = ['healthState'];

export interface HealthState {
  status:
    Exclude<HealthAccess, 'granted'> | 'notConnected' | 'noSteps' | 'connected';
  readings: HealthReading[];
}

const readHealthState = async ({
  services: {health},
  records,
}: SessionBase): Promise<HealthState> => {
  const access = await health.getAccess();
  if (access === 'unavailable' || access === 'installRequired') {
    return {status: access, readings: []};
  }
  if (!(await records.readRecord(CONSENT_RECORD_NAME, z.boolean()))) {
    return {status: 'notConnected', readings: []};
  }
  if (access === 'notGranted') {
    return {status: access, readings: []};
  }
  const now = new Date();
  const readings = await health.listReadings(
    startOfDay(addDays(now, 1 - ACTIVITY_DAY_COUNT)),
    startOfDay(addDays(now, 1)),
  );
  const hasSteps = readings.some(reading => reading.metric === 'steps');
  return {status: hasSteps ? 'connected' : 'noSteps', readings};
};

export const createHealthQuery = (
  session: SessionBase,
): CachedQuery<HealthState> & {meta: QueryMeta} => ({
  ...defineQuery(HEALTH_QUERY_KEY, () => readHealthState(session)),
  meta: {isPersisted: false},
});

/** Asks for access and stores the member's consent. Resolves to false when the disk is full. */
export const connectHealthData = async ({
  services,
  records,
  queryClient,
}: SessionBase): Promise<boolean> => {
  await services.health.requestAccess();
  const isStored = await records.writeRecord(CONSENT_RECORD_NAME, true);
  await invalidateQueries(queryClient, HEALTH_QUERY_KEY);
  return isStored;
};
