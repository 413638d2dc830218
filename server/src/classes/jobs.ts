import type {Job} from '../jobs/job';

export const classJobs: Job[] = [];
