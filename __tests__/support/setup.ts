jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Hermes lacks these, so code that uses them must fail here too.
delete Intl.RelativeTimeFormat;
delete Intl.ListFormat;

beforeEach(() => {
  jest.setSystemTime(new Date('2027-01-07T09:00:00Z'));
});
