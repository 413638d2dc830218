import type {Job} from '../jobs/job';
import {sendPasswordLinkJob} from './passwordLinkMail';

export const deleteExpiredAuthRowsJob: Job = {
  name: 'deleteExpiredAuthRows',
  schedule: '17 * * * *',
  run: async ({database: {db}, clock}) => {
    const now = clock.getNow().toISOString();
    for (const table of [
      'authSessions',
      'passwordLinks',
      'throttles',
    ] as const) {
      await db.deleteFrom(table).where('expiresAt', '<', now).execute();
    }
  },
};

export const authJobs = [sendPasswordLinkJob, deleteExpiredAuthRowsJob];
