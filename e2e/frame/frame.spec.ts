import {signInToMoreItem} from '../support/account';
import {expect, test} from '../support/fixtures';

test('no row shows in the gap below the tab bar', async ({
  member,
  openPhone,
}) => {
  const viewport = {width: 320, height: 550};
  const phone = await openPhone({viewport});
  await phone.signIn(member);
  await phone.tapTab('More');
  const gap = {
    x: 0,
    y: viewport.height - 14,
    width: viewport.width,
    height: 14,
  };
  const imageBeforeScroll = await phone.page.screenshot({clip: gap});

  await phone.getButton('Sign out').scrollIntoViewIfNeeded();

  const imageAfterScroll = await phone.page.screenshot({clip: gap});
  expect(imageAfterScroll.equals(imageBeforeScroll)).toBe(true);
});

test('the sign-out sheet is accessible', async ({member, phone}) => {
  await signInToMoreItem(phone, member, 'Sign out');

  await expect(phone.getSheet(/^Sign out/)).toBeVisible();
  await phone.expectAccessible();
});

test('the discard sheet is accessible', async ({member, phone}) => {
  await signInToMoreItem(phone, member, 'Review the gym');
  await phone.getField('Your review (optional)').fill('Friendly staff');

  await phone.tapButton('Back');

  await expect(phone.getSheet('Discard this review?')).toBeVisible();
  await phone.expectAccessible();
});
