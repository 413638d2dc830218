import {TOP_UP_TIMEOUT_MS} from '@chalkspot/core/billing/topUps';
import type {Job} from '../jobs/job';

export const abandonStaleTopUpsJob: Job = {
  name: 'abandonStaleTopUps',
  schedule: '* * * * *',
  run: async ({database: {db}, clock}) => {
    const cutoff = new Date(clock.getNow().getTime() - TOP_UP_TIMEOUT_MS);
    await db
      .updateTable('walletTxns')
      .set({status: 'failed', failureReason: 'abandoned'})
      .where('status', '=', 'pending')
      .where('createdAt', '<=', cutoff.toISOString())
      .execute();
  },
};

export const billingJobs = [abandonStaleTopUpsJob];
