import {signInToMoreItem} from '../support/account';
import {expect, test} from '../support/fixtures';

test('check 4: 12 freeze days of 10 allowed show an error and submit nothing', async ({
  member,
  phone,
}) => {
  const requestUrls = [];
  phone.page.on('request', request => requestUrls.push(request.url()));
  await signInToMoreItem(phone, member, 'Membership');
  await expect(phone.getText('0 of 10')).toBeVisible();
  await phone.tapButton('Freeze');

  await phone.getField('Number of days').fill('12');
  await phone.tapButton('Request freeze');

  await expect(phone.getAlert('from 1 to 10 days')).toBeVisible();
  await expect(phone.getField('Number of days')).toHaveValue('12');
  await phone.expectAccessible();
  expect(requestUrls.filter(url => url.includes('/freeze-requests'))).toEqual(
    [],
  );
});
