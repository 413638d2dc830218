import {buildTextPdf, createDocument} from '../../dev/harness/documents';
import {signInToMoreItem} from '../support/account';
import {expect, test} from '../support/fixtures';

test('check 12: a download shows an error toast offline and opens online', async ({
  gym,
  member,
  phone,
}) => {
  await createDocument(gym, member.id, {title: 'Waiver'});
  await signInToMoreItem(phone, member, 'Documents');
  await expect(phone.getText('Waiver')).toBeVisible();
  await phone.expectAccessible();

  await phone.setControls({isOffline: true});
  await phone.tapButton(/^Waiver/);
  await expect(phone.getAlert('Check your connection')).toBeVisible();

  await phone.setControls({isOffline: false});
  await phone.tapButton(/^Waiver/);
  await expect(phone.page.getByTitle('Waiver.pdf')).toBeVisible();
  expect(await phone.getAlert('Check your connection').count()).toBe(0);
  await phone.tapButton('Share');
  expect((await phone.saveSharedFile()).content).toEqual(
    buildTextPdf('Waiver'),
  );
});
