import {captureException, init, setUser} from '@sentry/react-native';
import {createCrashReporter} from '../../src/device/crashReporter';

jest.mock('@sentry/react-native', () => ({
  captureException: jest.fn(),
  init: jest.fn(),
  setUser: jest.fn(),
}));

const DSN = 'https://key@sentry.example/1';

const getInitOptions = () => {
  createCrashReporter(DSN);
  return init.mock.lastCall[0];
};

beforeEach(() => jest.clearAllMocks());

test.each([undefined, ''])('with the DSN %p, Sentry is never called', dsn => {
  const reporter = createCrashReporter(dsn);

  reporter.setMemberId('member-1');
  reporter.reportError(new Error('Render failed'));

  expect(
    [init, setUser, captureException].flatMap(({mock}) => mock.calls),
  ).toEqual([]);
});

test('reports an error', () => {
  const error = new Error('Render failed');

  createCrashReporter(DSN).reportError(error);

  expect(captureException).toHaveBeenCalledWith(error);
});

test('names the member by id until they sign out', () => {
  const reporter = createCrashReporter(DSN);

  reporter.setMemberId('member-1');
  reporter.setMemberId(null);

  expect(setUser.mock.calls).toEqual([[{id: 'member-1'}], [null]]);
});

test('a report keeps the error and the member id, and no health data', () => {
  const exception = {values: [{type: 'TypeError'}]};

  const event = getInitOptions().beforeSend({
    exception,
    user: {id: 'member-1', ip_address: '192.0.2.1'},
    breadcrumbs: [{message: '6,240 steps'}],
    request: {data: {steps: 6240}},
    extra: {__serialized__: {steps: 6240}},
  });

  expect(event).toEqual({exception, user: {id: 'member-1'}});
});

test('the native SDKs collect no breadcrumbs, memory contents or sessions', () => {
  expect(getInitOptions()).toMatchObject({
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    enableNetworkBreadcrumbs: false,
    enableMemoryIntrospection: false,
    enableAutoSessionTracking: false,
  });
});

test('sets no sample rate, since even 0 installs tracing or replay', () => {
  expect(
    Object.keys(getInitOptions()).filter(name => name.endsWith('SampleRate')),
  ).toEqual([]);
});
