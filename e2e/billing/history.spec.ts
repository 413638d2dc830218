import {addCalendarDays} from '@chalkspot/core/time';
import {enableTopUps, putInvoice} from '../../dev/harness/billing';
import {expect, test} from '../support/fixtures';
import {openBilling, signInToBilling} from './support';

const INVOICE_ROW = /^All-Access Monthly/;

const putLongHistory = async (gym, member) => {
  await putInvoice(gym.office, member.id, {
    date: '2024-02-01',
    description: 'Joining fee',
    status: 'paid',
  });
  await Promise.all(
    Array.from({length: 35}, (_value, index) =>
      putInvoice(gym.office, member.id, {
        date: addCalendarDays('2027-01-01', -index),
        status: 'paid',
      }),
    ),
  );
};

test('scrolls to the very first invoice', async ({gym, member, phone}) => {
  await putLongHistory(gym, member);
  await signInToBilling(phone, member);
  await phone.getText('€1,519.00 billed').hover();

  await expect
    .poll(async () => {
      await phone.page.mouse.wheel(0, 2000);
      return phone.getText('Joining fee').count();
    })
    .toBe(1);
});

test('finds an invoice that has not been loaded yet', async ({
  gym,
  member,
  phone,
}) => {
  await putLongHistory(gym, member);
  await signInToBilling(phone, member);

  await phone.tapButton('Search invoices');
  await phone.getField('Search invoices').fill('JOIN');

  await expect(phone.getText('Joining fee')).toBeVisible();
  await expect(phone.getButton(INVOICE_ROW)).toHaveCount(0);
  await phone.expectAccessible();
});

test('keeps the date and the yen of an invoice on a Los Angeles phone', async ({
  gym,
  member,
  openPhone,
}) => {
  await putInvoice(gym.office, member.id, {
    date: '2027-01-01',
    amountMinor: 1935,
    currency: 'JPY',
  });
  const phone = await openPhone({timezoneId: 'America/Los_Angeles'});
  await signInToBilling(phone, member);
  await expect(phone.getHeading('January 2027')).toBeVisible();
  await phone.expectAccessible();

  await phone.tapButton('¥1,935 unpaid · 1 due');

  await expect(phone.getText('1 Jan 2027')).toBeVisible();
});

test('opens an invoice offline after a restart', async ({
  gym,
  member,
  phone,
}) => {
  await putInvoice(gym.office, member.id, {
    status: 'paid',
    paymentMethod: 'Direct debit',
  });
  await signInToBilling(phone, member);
  await expect(phone.getButton(INVOICE_ROW)).toBeVisible();
  await phone.setControls({isOffline: true});
  await phone.restartApp();

  await openBilling(phone);
  await expect(phone.getButton('Top up')).toBeDisabled();
  await phone.tapButton(INVOICE_ROW);

  await expect(phone.getText('Direct debit')).toBeVisible();
  await expect(phone.getText(/Last updated/)).toBeVisible();
});

test('views and shares an invoice’s PDF after a failed download', async ({
  gym,
  member,
  phone,
}) => {
  await putInvoice(gym.office, member.id, {number: 'INV-7', status: 'paid'});
  await signInToBilling(phone, member);
  await phone.tapButton(INVOICE_ROW);
  await phone.setControls({failure: 'serverError'});
  await phone.tapButton('Download PDF');
  await expect(phone.getAlert('Something went wrong')).toBeVisible();

  await phone.setControls({failure: 'none'});
  await phone.tapButton('Download PDF');
  await expect(phone.page.getByTitle('invoice-INV-7.pdf')).toBeVisible();
  await phone.expectAccessible();
  await phone.tapButton('Share');

  const {content} = await phone.saveSharedFile();
  expect(content.toString()).toMatch(/^%PDF-/);
});

test('exports the statement of chosen dates', async ({gym, member, phone}) => {
  await putInvoice(gym.office, member.id, {
    date: '2027-01-01',
    description: 'Locker rental',
  });
  await putInvoice(gym.office, member.id, {status: 'paid'});
  await signInToBilling(phone, member);
  await phone.tapButton('Statement');

  await phone.tapChip('Choose dates');
  await phone.page.getByLabel('From: Day').selectOption('02');
  await expect(phone.getHeading('2–7 Jan 2027')).toBeVisible();
  await phone.expectAccessible();
  await phone.tapButton('Export CSV');

  const {fileName, content} = await phone.saveSharedFile();
  expect(fileName).toBe('statement-2027-01-02-to-2027-01-07.csv');
  expect(content.toString().trim().split('\r\n').slice(1)).toEqual([
    '2027-01-05,Invoice (paid),,All-Access Monthly,EUR,49.00,49.00,0.00,49.00',
  ]);
});

test('lets a lapsed member read and download but not pay', async ({
  gym,
  phone,
}) => {
  const member = await gym.createMember({membership: {endDate: '2026-11-30'}});
  await enableTopUps(gym.office);
  await putInvoice(gym.office, member.id);
  await phone.submitSignIn(member.credentials);
  await phone.tapButton('View billing and documents');

  await phone.tapButton('Billing');
  await expect(phone.getButton('Top up')).toBeDisabled();
  await phone.tapButton(INVOICE_ROW);
  await expect(
    phone.getText('To pay this invoice, contact your gym.'),
  ).toBeVisible();
  await phone.tapButton('Download PDF');

  await expect(phone.page.getByTitle('invoice-2027-01-05.pdf')).toBeVisible();
});
