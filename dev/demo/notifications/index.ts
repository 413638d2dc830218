import type {DemoArea} from '../demo';

export const notificationsDemo: DemoArea = {seed: async () => {}, actions: []};
