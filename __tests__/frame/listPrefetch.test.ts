import {billingRoutes} from '@chalkspot/core/billing/contract';
import {MINUTE_MS} from '@chalkspot/core/time';
import {fireEvent, screen} from '@testing-library/react-native';
import {startListPrefetch} from '../../src/tasks/listPrefetch';
import {
  advanceTime,
  renderSignedInApp,
  startSignedInRuntime,
} from '../support/app';

test.each([
  [2, 1],
  [16, 2],
])(
  'a reconnect after %d minutes brings the invoice requests to %d',
  async (minutes, expectedCount) => {
    const {session, services} = await startSignedInRuntime();
    const stopTasks = startListPrefetch(session);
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

test('shows past bookings offline although they were never opened', async () => {
  const {services} = await renderSignedInApp();
  services.api.faults.failure = 'unreachable';

  for (const name of ['Classes', 'My bookings', 'Past']) {
    fireEvent.press(screen.getByRole('tab', {name}));
    await advanceTime();
  }

  expect(screen.getByText('No past bookings yet')).toBeOnTheScreen();
});
