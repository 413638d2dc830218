import type {HealthService} from '../services/health';

export const createHealthService = (): HealthService => ({});
