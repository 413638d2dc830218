export type HealthService = Record<never, never>;
