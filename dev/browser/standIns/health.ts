import type {HealthService} from '../../../src/services/health';

export const healthService: HealthService = {};
