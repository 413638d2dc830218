import jsQR from 'jsqr';
import sharp from 'sharp';
import type {Phone} from './Phone';

/** Signs in and taps one button of the More screen. */
export const signInToMoreItem = async (phone: Phone, member, name: string) => {
  await phone.signIn(member);
  await phone.tapTab('More');
  await phone.tapButton(name);
};

export const selectDate = async (phone: Phone, label: string, date: string) => {
  const [year, month, day] = date.split('-');
  await phone.page.getByLabel(`${label}: Year`).selectOption(year);
  await phone.page.getByLabel(`${label}: Month`).selectOption(month);
  await phone.page.getByLabel(`${label}: Day`).selectOption(day);
};

export const getImage = (phone: Phone, name: string) =>
  phone.page.getByRole('img', {name, exact: true});

/** Decodes the QR code in a screenshot of the whole screen. */
export const decodeVisibleQr = async (phone: Phone) => {
  const {data, info} = await sharp(await phone.page.screenshot())
    .ensureAlpha()
    .raw()
    .toBuffer({resolveWithObject: true});
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data;
};
