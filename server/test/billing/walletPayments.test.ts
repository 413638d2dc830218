import {randomUUID} from 'node:crypto';
import {billingOfficeRoutes} from '@chalkspot/core/billing/contract';
import {expect} from 'vitest';
import {test as billingTest} from './support';

const test = billingTest.extend({
  /** An invoice of €49.00, paid from a wallet that held €50.00. */
  paidInvoice: async ({billing}, provide) => {
    await billing.topUpWallet(5000);
    await provide(await billing.payInvoice((await billing.putInvoice()).id));
  },
});

test.for(['due', 'failed'])(
  'charges a %s invoice once when Pay is sent five times',
  async (status, {billing}) => {
    await billing.topUpWallet(30_000);
    const {id} = await billing.putInvoice({
      status,
      failureReason: 'Card expired',
    });

    await Promise.all(Array.from({length: 5}, () => billing.payInvoice(id)));

    expect(await billing.getBalance()).toBe(25_100);
    expect(await billing.getInvoice(id)).toMatchObject({
      status: 'paid',
      paidFromWallet: true,
      paidOn: '2027-01-07',
      failureReason: null,
    });
  },
);

test.for([
  ['insufficient_balance', {amountMinor: 5001}, {}],
  ['currency_mismatch', {currency: 'USD'}, {}],
  ['already_paid', {status: 'paid'}, {}],
  ['amount_changed', {}, {expectedAmountMinor: 4500}],
])(
  'charges nothing when a payment is refused with %s',
  async ([code, fields, query], {billing}) => {
    await billing.topUpWallet(5000);
    const {id} = await billing.putInvoice(fields);

    await expect(billing.payInvoice(id, query)).rejects.toMatchObject({
      status: 409,
      code,
    });
    expect(await billing.getBalance()).toBe(5000);
  },
);

test('does not pay an invoice with a top-up alone', async ({billing}) => {
  const {id} = await billing.putInvoice();
  await billing.topUpWallet(5000);

  expect((await billing.getInvoice(id)).status).toBe('due');
});

test.for([
  {status: 'due'},
  {status: 'failed'},
  {status: 'paid', paymentMethod: 'Wallet'},
])(
  'keeps a wallet payment when the office sends %j',
  async (fields, {billing, paidInvoice}) => {
    expect(await billing.putInvoice({id: paidInvoice.id, ...fields})).toEqual(
      paidInvoice,
    );
    expect(await billing.getBalance()).toBe(100);
  },
);

test('refunds the wallet once when the office also collected the invoice', async ({
  billing,
  paidInvoice: {id},
}) => {
  const fields = {id, status: 'paid', paymentMethod: 'Cash'};

  await Promise.all([billing.putInvoice(fields), billing.putInvoice(fields)]);

  expect(await billing.getBalance()).toBe(5000);
  expect(await billing.getInvoice(id)).toMatchObject({
    ...fields,
    paidFromWallet: false,
    refundedMinor: 0,
  });
});

test('never returns more to the wallet than it paid', async ({
  billing,
  paidInvoice: {id},
}) => {
  await billing.putWalletTxn({
    kind: 'refund',
    invoiceId: id,
    amountMinor: 1000,
  });
  await billing.putInvoice({id, status: 'paid'});

  expect(await billing.getBalance()).toBe(5000);
});

test('refuses a new amount for an invoice that the wallet paid', async ({
  billing,
  paidInvoice: {id},
}) => {
  await expect(
    billing.putInvoice({id, amountMinor: 9900}),
  ).rejects.toMatchObject({code: 'paid_from_wallet'});
});

test('lists the payments of its own members to the office', async ({
  gym,
  otherGym,
  paidInvoice,
}) => {
  const listTxns = async ({office}) =>
    (await office.callRoute(billingOfficeRoutes.listWalletTxns, {query: {}}))
      .items;

  expect(await listTxns(gym)).toMatchObject([
    {kind: 'charge', amountMinor: -4900, invoiceId: paidInvoice.id},
    {kind: 'topup', amountMinor: 5000},
  ]);
  expect(await listTxns(otherGym)).toEqual([]);
});

test.for([
  ['charge', 1450],
  ['refund', 2550],
])(
  'applies a repeated office %s once',
  async ([kind, expectedBalance], {billing}) => {
    await billing.topUpWallet(2000);
    const fields = {id: randomUUID(), kind};

    await Promise.all([
      billing.putWalletTxn(fields),
      billing.putWalletTxn(fields),
    ]);

    expect(await billing.getBalance()).toBe(expectedBalance);
  },
);

test('tells the office a member’s balance', async ({billing, gym, member}) => {
  await billing.topUpWallet(2000);

  expect(
    await gym.office.callRoute(billingOfficeRoutes.getMemberWallet, {
      params: member,
    }),
  ).toMatchObject({balanceMinor: 2000});
});

test('refuses an office charge above the balance', async ({billing}) => {
  await expect(billing.putWalletTxn()).rejects.toMatchObject({
    code: 'insufficient_balance',
  });
});

test('refuses to change a transaction through the office', async ({
  billing,
}) => {
  const {id} = await billing.putWalletTxn({kind: 'refund'});

  await expect(
    billing.putWalletTxn({id, kind: 'refund', amountMinor: 1}),
  ).rejects.toMatchObject({
    code: 'transaction_immutable',
  });
});

test('refuses to change a succeeded transaction in the database', async ({
  billing,
  server,
}) => {
  const {id} = await billing.putWalletTxn({kind: 'refund'});

  await expect(
    server.context.database.db
      .deleteFrom('walletTxns')
      .where('id', '=', id)
      .execute(),
  ).rejects.toThrow('immutable');
});
