import {profileRoutes} from '@chalkspot/core/profile/contract';
import {PHOTO_UPLOAD} from '@chalkspot/core/profile/photo';
import sharp from 'sharp';
import {getImage, selectDate, signInToMoreItem} from '../support/account';
import {expect, test} from '../support/fixtures';

const createNoisePng = side =>
  sharp({
    create: {
      width: side,
      height: side,
      channels: 3,
      noise: {type: 'gaussian', mean: 128, sigma: 60},
    },
  })
    .png()
    .toBuffer();

const choosePhoto = async (phone, buffer) => {
  const chooserEvent = phone.page.waitForEvent('filechooser');
  await phone.tapButton('Choose photo');
  await (
    await chooserEvent
  ).setFiles({name: 'me.png', mimeType: 'image/png', buffer});
};

test('a saved profile reaches the server and More', async ({member, phone}) => {
  await signInToMoreItem(phone, member, 'Edit profile');
  await phone.getField('Name').fill(' Maya Lind ');
  await phone.getField('Phone number').fill('+44 (0)20 7946-0958');
  await selectDate(phone, 'Birth date', '1992-02-29');
  await phone.getField('Fitness goal').fill('Run a 10K');
  await phone.expectAccessible();

  await phone.tapButton('Save');

  await expect(phone.getAlert('Profile saved')).toBeVisible();
  expect(await member.callRoute(profileRoutes.getMember, {})).toMatchObject({
    name: 'Maya Lind',
    phone: '+442079460958',
    birthDate: '1992-02-29',
    fitnessGoal: 'Run a 10K',
  });
  await phone.tapButton('Back');
  await expect(phone.getText('Maya Lind')).toBeVisible();
  await phone.expectAccessible();
});

test('an edit on another device keeps what is being typed here', async ({
  member,
  phone,
}) => {
  await signInToMoreItem(phone, member, 'Edit profile');
  await phone.getField('Fitness goal').fill('Run a 10K');

  await member.callRoute(profileRoutes.updateMember, {
    body: {name: 'Maya Lind'},
  });

  await expect(phone.getField('Name')).toHaveValue('Maya Lind');
  await phone.tapButton('Save');
  await expect(phone.getAlert('Profile saved')).toBeVisible();
  expect(await member.callRoute(profileRoutes.getMember, {})).toMatchObject({
    name: 'Maya Lind',
    fitnessGoal: 'Run a 10K',
  });
});

test('a photo over 5 MB is resized before upload', async ({member, phone}) => {
  const photo = await createNoisePng(1400);
  expect(photo.length).toBeGreaterThan(PHOTO_UPLOAD.maxBytes);
  await signInToMoreItem(phone, member, 'Edit profile');

  await choosePhoto(phone, photo);

  await expect(getImage(phone, 'Profile photo')).toBeVisible();
});

test('the photo shows after an offline restart', async ({member, phone}) => {
  await signInToMoreItem(phone, member, 'Edit profile');
  await choosePhoto(phone, await createNoisePng(40));
  await expect(getImage(phone, 'Profile photo')).toBeVisible();

  await phone.setControls({isOffline: true});
  await phone.restartApp();
  await phone.tapTab('More');

  await expect(getImage(phone, 'Profile photo')).toBeVisible();
});

test('the photo is removed after confirmation', async ({member, phone}) => {
  await signInToMoreItem(phone, member, 'Edit profile');
  await choosePhoto(phone, await createNoisePng(40));
  await phone.tapButton('Remove photo');
  await phone.expectAccessible();

  await phone.tapButton('Remove photo', phone.getSheet('Remove your photo?'));

  await expect(phone.getButton('Remove photo')).toHaveCount(0);
  await expect(getImage(phone, 'Profile photo')).toBeHidden();
});
