import type {DemoArea} from '../demo';

export const billingDemo: DemoArea = {seed: async () => {}, actions: []};
