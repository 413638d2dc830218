import {createRankedMember} from '../../dev/harness/activity';
import {openActivity} from '../activity/support';
import {expect, test} from '../support/fixtures';

test('check 11: opting out removes the member’s rank and hides them from others', async ({
  gym,
  phone,
  openPhone,
}) => {
  const member = await createRankedMember(gym, 'Maya Okafor', 9000);
  const otherMember = await createRankedMember(gym, 'Sam Kelly', 5000);
  await openActivity(phone, member);
  await phone.tapTab('Leaderboard');
  await expect(phone.getText('1. You')).toBeVisible();
  await phone.expectAccessible();

  await phone.tap(
    phone.page.getByRole('switch', {name: 'Show me on the leaderboard'}),
  );

  await expect(phone.getText('1. Sam K.')).toBeVisible();
  await expect(phone.getText(/You$/)).toHaveCount(0);
  const otherPhone = await openPhone();
  await openActivity(otherPhone, otherMember);
  await otherPhone.tapTab('Leaderboard');
  await expect(otherPhone.getText('1. You')).toBeVisible();
  await expect(otherPhone.getText(/Maya/)).toHaveCount(0);
});
