import {HOUR_MS} from '@chalkspot/core/time';
import {
  createNetworkStore,
  getServerNow,
  recordServerTime,
} from '../../src/stores/networkStore';

test.each([HOUR_MS, -HOUR_MS])(
  'follows a server clock that is %i ms ahead of the phone’s',
  offsetMs => {
    const network = createNetworkStore();

    recordServerTime(network, Date.now() + offsetMs, Date.now() - 100);

    expect(getServerNow(network).getTime()).toBe(Date.now() + offsetMs);
  },
);

test('ignores a response that waited while the app was suspended', () => {
  const network = createNetworkStore();
  const sentAtMs = Date.now() - HOUR_MS;

  recordServerTime(network, sentAtMs + 100, sentAtMs);

  expect(getServerNow(network).getTime()).toBe(Date.now());
});
