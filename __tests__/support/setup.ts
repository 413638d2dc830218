import {Dimensions} from 'react-native';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Hermes lacks these, so code that uses them must fail here too.
delete Intl.RelativeTimeFormat;
delete Intl.ListFormat;

// Installed after the imports: Jest's fake Date cannot be subclassed, which date-fns does for zones.
beforeEach(() => {
  jest.useFakeTimers({now: new Date('2027-01-07T09:00:00Z')});
});

// The React Native preset reports a font scale of 2, which selects the large-text layouts.
Dimensions.set({window: {...Dimensions.get('window'), fontScale: 1}});
