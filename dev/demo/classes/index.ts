import type {DemoArea} from '../demo';

export const classesDemo: DemoArea = {seed: async () => {}, actions: []};
