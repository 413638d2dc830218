import type {HealthService} from '../../src/services/health';

export const createFakeHealth = (): HealthService => ({});
