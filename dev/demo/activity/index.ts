import type {DemoArea} from '../demo';

export const activityDemo: DemoArea = {seed: async () => {}, actions: []};
