import type {DemoArea} from '../demo';

export const workoutsDemo: DemoArea = {seed: async () => {}, actions: []};
