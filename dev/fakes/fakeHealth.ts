import type {HealthReading} from '@chalkspot/core/activity/days';
import type {HealthAccess, HealthService} from '../../src/services/health';

/** A test can change `access` and `readings` at any time. */
interface FakeHealth extends HealthService {
  access: HealthAccess;
  readings: HealthReading[];
}

export const createFakeHealth = (): FakeHealth => {
  const health: FakeHealth = {
    access: 'notGranted',
    readings: [],
    source: 'healthConnect',
    getAccess: async () => health.access,
    requestAccess: async () => {},
    listReadings: async () => health.readings,
    openSettings: async () => {},
  };
  return health;
};
