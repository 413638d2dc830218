import {billingRoutes} from '@chalkspot/core/billing/contract';
import {expect} from 'vitest';
import {test} from './support';

test('pages to the first invoice, newest first, when many share a date', async ({
  billing,
}) => {
  const first = await billing.putInvoice({date: '2020-03-01'});
  await Promise.all(Array.from({length: 40}, () => billing.putInvoice()));

  const invoices = await billing.listInvoices();

  expect(new Set(invoices.map(invoice => invoice.id)).size).toBe(41);
  expect(invoices.slice(40)).toEqual([first]);
});

test('totals a whole month by currency although the page ends inside it', async ({
  billing,
}) => {
  await billing.putInvoice({
    date: '2027-01-01',
    amountMinor: 1935,
    currency: 'JPY',
  });
  await Promise.all(
    Array.from({length: 32}, () => billing.putInvoice({amountMinor: 100})),
  );

  expect((await billing.getInvoicePage()).monthTotals).toEqual([
    {month: '2027-01', currency: 'EUR', amountMinor: 3200},
    {month: '2027-01', currency: 'JPY', amountMinor: 1935},
  ]);
});

test.for([
  [{status: 'paid'}, ['A-1']],
  [{status: 'unpaid'}, ['B-3', 'A-2']],
  [{year: 2026}, ['A-2', 'A-1']],
  [{year: 2026, status: 'failed'}, ['A-2']],
  [{search: ' CREME cafe '}, ['A-1']],
  [{search: '#b-3'}, ['B-3']],
  [{search: '%'}, ['A-2']],
  [{search: '_'}, []],
])('filters invoices by %j', async ([filter, expectedNumbers], {billing}) => {
  await billing.putInvoice({
    number: 'A-1',
    date: '2026-01-01',
    status: 'paid',
    description: 'Café crème',
  });
  await billing.putInvoice({
    number: 'A-2',
    date: '2026-12-31',
    status: 'failed',
    description: '10% off',
  });
  await billing.putInvoice({number: 'B-3', date: '2027-01-01'});

  const {items} = await billing.getInvoicePage(filter);

  expect(items.map(invoice => invoice.number)).toEqual(expectedNumbers);
});

test('sums what is unpaid by currency and puts a failed invoice first', async ({
  billing,
  member,
}) => {
  await billing.putInvoice({date: '2025-06-01', status: 'paid'});
  const failed = await billing.putInvoice({
    date: '2027-01-01',
    status: 'failed',
  });
  await billing.putInvoice({amountMinor: 4500});
  await billing.putInvoice({amountMinor: 1935, currency: 'JPY'});

  expect(await member.callRoute(billingRoutes.getSummary, {})).toEqual({
    unpaidTotals: [
      {currency: 'EUR', amountMinor: 9400},
      {currency: 'JPY', amountMinor: 1935},
    ],
    dueCount: 2,
    failedCount: 1,
    urgentInvoice: failed,
    years: [2027, 2025],
  });
});

test('notifies once each when an invoice is new, fails and is paid', async ({
  billing,
}) => {
  const {id} = await billing.putInvoice();
  for (const status of ['due', 'failed', 'failed', 'paid', 'paid']) {
    await billing.putInvoice({id, status});
  }

  expect(await billing.listInboxTitles()).toEqual([
    'New invoice',
    'Payment failed',
    'Invoice paid',
  ]);
});

test('does not notify while history is loaded', async ({billing}) => {
  await billing.putInvoice({date: '2026-12-01', status: 'failed'});
  await billing.putInvoice({notify: false});

  expect(await billing.listInboxTitles()).toEqual([]);
});

test('refuses lines that do not add up to the total', async ({billing}) => {
  await expect(
    billing.putInvoice({
      lines: [{description: 'Plan', amountMinor: 4000}],
      taxMinor: 800,
    }),
  ).rejects.toMatchObject({
    status: 400,
    message: expect.stringContaining('add up'),
  });
});

test('accepts net lines to which the tax is added', async ({billing}) => {
  const details = {
    lines: [{description: 'Plan', amountMinor: 4000}],
    taxMinor: 900,
  };

  expect(await billing.putInvoice(details)).toMatchObject(details);
});

test('lists refunds to the card and to the wallet on the invoice', async ({
  billing,
}) => {
  const refund = {date: '2027-01-06', amountMinor: 1000, reason: 'Pool closed'};
  const {id} = await billing.putInvoice({status: 'paid', refund});
  await billing.putWalletTxn({
    kind: 'refund',
    invoiceId: id,
    amountMinor: 500,
    description: 'Sauna closed',
  });

  expect(await billing.getInvoice(id)).toMatchObject({
    refundedMinor: 1500,
    refunds: [
      {...refund, toWallet: false},
      {
        date: '2027-01-07',
        amountMinor: 500,
        reason: 'Sauna closed',
        toWallet: true,
      },
    ],
  });
});

test('refuses to refund more than was paid', async ({billing}) => {
  const {id} = await billing.putInvoice({status: 'paid'});
  await billing.putWalletTxn({
    kind: 'refund',
    invoiceId: id,
    amountMinor: 4000,
  });
  const refusal = {code: 'refund_too_large'};

  await expect(
    billing.putWalletTxn({kind: 'refund', invoiceId: id, amountMinor: 901}),
  ).rejects.toMatchObject(refusal);
  await expect(
    billing.putInvoice({
      id,
      status: 'paid',
      refund: {date: '2027-01-07', amountMinor: 901},
    }),
  ).rejects.toMatchObject(refusal);
});
