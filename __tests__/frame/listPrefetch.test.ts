import {billingRoutes} from '@chalkspot/core/billing/contract';
import {MINUTE_MS} from '@chalkspot/core/time';
import {startBillingTasks} from '../../src/tasks/billing/billingTasks';
import {advanceTime, startSignedInRuntime} from '../support/app';

test.each([
  [2, 1],
  [16, 2],
])(
  'a reconnect after %d minutes brings the invoice requests to %d',
  async (minutes, expectedCount) => {
    const {session, services} = await startSignedInRuntime();
    const stopTasks = startBillingTasks(session);
    await advanceTime(minutes * MINUTE_MS);

    session.network.setState({isDeviceConnected: false});
    session.network.setState({isDeviceConnected: true});
    await advanceTime();
    stopTasks();

    expect(services.api.listRequests(billingRoutes.listInvoices)).toHaveLength(
      expectedCount,
    );
  },
);
