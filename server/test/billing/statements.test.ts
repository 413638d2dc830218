import {billingRoutes} from '@chalkspot/core/billing/contract';
import {expect} from 'vitest';
import {test} from './support';

const YEAR_2027 = {from: '2027-01-01', to: '2027-12-31'};

const getTotals = async (member, query = YEAR_2027) =>
  (await member.callRoute(billingRoutes.getStatement, {query})).totals;

const readCsvLines = async member => {
  const response = await member.fetchRoute(billingRoutes.downloadStatementCsv, {
    query: YEAR_2027,
  });
  return Buffer.from(await response.arrayBuffer())
    .toString()
    .trimEnd()
    .split('\r\n');
};

test('counts what a top-up paid for and not the top-up', async ({
  billing,
  member,
}) => {
  await billing.topUpWallet(10_000);
  await billing.payInvoice((await billing.putInvoice()).id);
  await billing.putWalletTxn({amountMinor: 550});
  await billing.putInvoice({amountMinor: 800});

  expect(await getTotals(member)).toEqual([
    {currency: 'EUR', billedMinor: 6250, paidMinor: 5450, refundedMinor: 0},
  ]);
});

test('counts a wallet payment once after the office acknowledges it', async ({
  billing,
  member,
}) => {
  await billing.topUpWallet(5000);
  const {id} = await billing.payInvoice((await billing.putInvoice()).id);
  await billing.putInvoice({id, status: 'paid', paymentMethod: 'wallet'});

  expect(await getTotals(member)).toMatchObject([
    {paidMinor: 4900, refundedMinor: 0},
  ]);
});

test('keeps currencies apart', async ({billing, member}) => {
  await billing.putInvoice();
  await billing.putInvoice({amountMinor: 1935, currency: 'JPY'});

  expect(await getTotals(member)).toMatchObject([
    {currency: 'EUR', billedMinor: 4900},
    {currency: 'JPY', billedMinor: 1935},
  ]);
});

test('dates a payment by the gym’s calendar, apart from its invoice', async ({
  billing,
  member,
  server,
}) => {
  server.clock.setNow('2026-12-31T23:30:00Z');
  await billing.topUpWallet(5000);
  await billing.payInvoice((await billing.putInvoice({date: '2026-12-31'})).id);

  expect(
    await getTotals(member, {from: '2026-01-01', to: '2026-12-31'}),
  ).toMatchObject([{billedMinor: 4900, paidMinor: 0}]);
  expect(await getTotals(member)).toMatchObject([
    {billedMinor: 0, paidMinor: 4900},
  ]);
});

test('writes a CSV in which formulas stay text and negative amounts stay numbers', async ({
  billing,
  member,
}) => {
  await billing.putInvoice({
    date: '2027-01-02',
    description: '<b>x</b>; "y"',
    number: '-7',
    amountMinor: 1935,
    currency: 'JPY',
  });
  await billing.putInvoice({
    description: '=SUM(A1)',
    status: 'paid',
    refund: {date: '2027-01-06', amountMinor: 550},
  });

  expect(await readCsvLines(member)).toEqual([
    '\ufeffDate,Type,Invoice number,Description,Currency,Billed,Paid,Refunded,Net paid',
    '2027-01-02,Invoice (due),\'-7,"<b>x</b>; ""y""",JPY,1935,0,0,0',
    "2027-01-05,Invoice (paid),,'=SUM(A1),EUR,49.00,49.00,0.00,49.00",
    "2027-01-06,Refund,,'=SUM(A1),EUR,0.00,0.00,5.50,-5.50",
  ]);
});

test('writes only the header for a period without entries', async ({
  member,
}) => {
  expect(await readCsvLines(member)).toEqual([
    expect.stringContaining('Date,Type'),
  ]);
});

test('refuses a range that ends before it starts', async ({member}) => {
  await expect(
    getTotals(member, {from: '2027-02-01', to: '2027-01-01'}),
  ).rejects.toThrow('before the start');
});

test('asks for a shorter period when a PDF would exceed 2,000 entries', async ({
  gym,
  member,
  server,
}) => {
  await server.context.database.pool.query(
    `INSERT INTO invoices (id, gym_id, member_id, date, description, search_text, amount_minor, currency, lines, office_status)
     SELECT gen_random_uuid(), $1, $2, '2027-01-01', 'Day pass', '', 900, 'EUR', '[]', 'paid' FROM generate_series(1, 2001)`,
    [gym.id, member.id],
  );

  await expect(
    member.callRoute(billingRoutes.downloadStatementPdf, {query: YEAR_2027}),
  ).rejects.toThrow('shorter period');
});
