import {screen} from '@testing-library/react-native';
import {pressControl} from '../classes/support';
import {renderSignedInApp} from '../support/app';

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
