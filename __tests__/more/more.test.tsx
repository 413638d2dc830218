import {screen} from '@testing-library/react-native';
import {renderSignedInApp} from '../support/app';
import {pressControl} from '../support/controls';

test.each([
  'Membership',
  'Billing',
  'Inbox',
  'Documents',
  'Review the gym',
  'Notification settings',
  'Security',
])('More opens %s', async name => {
  await renderSignedInApp();
  await pressControl('tab', 'More');

  await pressControl('button', name);

  expect(screen.getByRole('heading', {name})).toBeOnTheScreen();
});
