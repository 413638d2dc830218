import {
  billingOfficeRoutes,
  billingRoutes,
} from '@chalkspot/core/billing/contract';
import {TOP_UP_TIMEOUT_MS} from '@chalkspot/core/billing/topUps';
import {HOUR_MS} from '@chalkspot/core/time';
import {expect} from 'vitest';
import {createTestGym} from '../../../dev/harness/testGym';
import {
  generateWebhookSecret,
  sendConfirmation,
} from '../../../dev/payments/paymentPage';
import {abandonStaleTopUpsJob} from '../../src/billing/jobs';
import {createBillingDriver, test} from './support';

const putPaymentPage = (gym, fields) =>
  gym.office.callRoute(billingOfficeRoutes.putPaymentPage, {
    body: {
      url: 'https://pay.example/checkout',
      webhookSecret: generateWebhookSecret(),
      ...fields,
    },
  });

test('adds the top-up to the query of the payment page', async ({
  gym,
  member,
}) => {
  await putPaymentPage(gym, {url: 'https://pay.example/checkout?shop=7'});

  const {paymentRef, checkoutUrl} = await member.callRoute(
    billingRoutes.createTopUp,
    {body: {amountMinor: 2000}},
  );

  expect(checkoutUrl).toBe(
    `https://pay.example/checkout?shop=7&paymentRef=${paymentRef}&amountMinor=2000&currency=EUR&returnUrl=chalkspot%3A%2F%2Fwallet`,
  );
});

test('returns to the invoice for which the member topped up', async ({
  billing,
  member,
}) => {
  const {id} = await billing.putInvoice();

  const {checkoutUrl} = await member.callRoute(billingRoutes.createTopUp, {
    body: {amountMinor: 4900, returnToInvoiceId: id},
  });

  expect(new URL(checkoutUrl).searchParams.get('returnUrl')).toBe(
    `chalkspot://invoices/${id}`,
  );
});

test('shows an unconfirmed top-up without counting it', async ({billing}) => {
  await billing.createTopUp(2000);

  expect(await billing.listWalletTxns()).toMatchObject([
    {status: 'pending', balanceAfterMinor: null},
  ]);
  expect(await billing.getBalance()).toBe(0);
});

test('credits and announces a top-up once when it is confirmed twice', async ({
  billing,
  server,
}) => {
  const confirmation = await billing.createTopUp(2000);

  const responses = await Promise.all(
    [1, 2].map(() => sendConfirmation(server.url, confirmation)),
  );

  expect(responses.map(response => response.status)).toEqual([204, 204]);
  expect(await billing.getBalance()).toBe(2000);
  expect(await billing.listWalletTxns()).toHaveLength(1);
  expect(await billing.listInboxTitles()).toEqual(['Top-up received']);
});

test.for([
  [['failed', 'failed'], 0, ['Top-up failed']],
  [['succeeded', 'failed'], 2000, ['Top-up received']],
  [['failed', 'succeeded'], 2000, ['Top-up failed', 'Top-up received']],
])(
  'settles a top-up confirmed as %j',
  async ([statuses, expectedBalance, expectedTitles], {billing, server}) => {
    const confirmation = await billing.createTopUp(2000);
    for (const status of statuses) {
      await sendConfirmation(server.url, {...confirmation, status});
    }

    expect(await billing.getBalance()).toBe(expectedBalance);
    expect(await billing.listInboxTitles()).toEqual(expectedTitles);
  },
);

test.for([{amountMinor: 1999}, {currency: 'USD'}])(
  'credits nothing for a confirmation with %j',
  async (changes, {billing, server}) => {
    const response = await sendConfirmation(server.url, {
      ...(await billing.createTopUp(2000)),
      ...changes,
    });

    expect(response.status).toBe(409);
    expect(await billing.getBalance()).toBe(0);
  },
);

test('credits nothing without a current signature of the same gym', async ({
  billing,
  server,
  member,
  otherGym,
}) => {
  const secret = generateWebhookSecret();
  await putPaymentPage(otherGym, {webhookSecret: secret});
  const body = await billing.createTopUp(2000);

  const responses = await Promise.all([
    member.fetchRoute(billingRoutes.confirmPayment, {body}),
    sendConfirmation(server.url, body, {secret}),
    sendConfirmation(server.url, body, {
      signedAt: new Date(Date.now() - HOUR_MS),
    }),
  ]);

  expect(responses.map(response => response.status)).toEqual([401, 401, 401]);
  expect(await billing.getBalance()).toBe(0);
});

test('stops showing a top-up as pending after 30 minutes', async ({
  billing,
  server,
}) => {
  await billing.createTopUp(1000);
  server.clock.advanceBy(TOP_UP_TIMEOUT_MS);
  await billing.createTopUp(2000);

  await abandonStaleTopUpsJob.run(server.context);

  expect(await billing.listWalletTxns()).toMatchObject([
    {amountMinor: 2000, status: 'pending'},
    {amountMinor: 1000, status: 'failed', failureReason: 'abandoned'},
  ]);
});

test('credits an abandoned top-up at the end of the running balance when it is confirmed late', async ({
  billing,
  server,
  member,
}) => {
  const confirmation = await billing.createTopUp(2000);
  await member.callRoute(billingRoutes.abandonTopUp, {params: confirmation});
  await billing.topUpWallet(1000);
  await billing.putWalletTxn({amountMinor: 550});

  await sendConfirmation(server.url, confirmation);

  expect(
    (await billing.listWalletTxns()).map(txn => txn.balanceAfterMinor),
  ).toEqual([2450, 450, 1000]);
});

test('keeps a succeeded top-up that the member then cancels', async ({
  billing,
  server,
  member,
}) => {
  const confirmation = await billing.createTopUp(2000);
  await sendConfirmation(server.url, confirmation);

  await member.callRoute(billingRoutes.abandonTopUp, {params: confirmation});

  expect(await billing.getBalance()).toBe(2000);
});

test.for([99, 100_001, -100])(
  'refuses a top-up of %i cents',
  async (amountMinor, {billing}) => {
    await expect(billing.createTopUp(amountMinor)).rejects.toThrow(
      'Enter an amount from €1 to €1,000.',
    );
  },
);

test('counts a top-up in yen without decimals', async ({server}) => {
  const gym = await createTestGym(server, {currency: 'JPY'});
  const billing = await createBillingDriver(
    server,
    gym,
    await gym.createMember(),
  );

  await billing.topUpWallet(100);

  expect(await billing.getBalance()).toBe(100);
  await expect(billing.createTopUp(1001)).rejects.toThrow('¥1,000');
});

test('refuses a top-up while 100 are pending', async ({billing}) => {
  await Promise.all(Array.from({length: 100}, () => billing.createTopUp(100)));

  await expect(billing.createTopUp(100)).rejects.toMatchObject({status: 429});
});

test('refuses new top-ups but confirms a started one after the payment page is removed', async ({
  billing,
  gym,
  server,
}) => {
  const confirmation = await billing.createTopUp(2000);
  await gym.office.callRoute(billingOfficeRoutes.deletePaymentPage, {});

  await sendConfirmation(server.url, confirmation);

  expect(await billing.getBalance()).toBe(2000);
  await expect(billing.createTopUp(2000)).rejects.toMatchObject({
    code: 'no_payment_page',
  });
});

test.for([
  {url: 'http://pay.example/checkout'},
  {url: 'http://localhost.pay.example/'},
  {url: 'https://'},
  {webhookSecret: 'whsec_c2hvcnQ='},
])('refuses a payment page with %j', async (fields, {gym}) => {
  await expect(putPaymentPage(gym, fields)).rejects.toMatchObject({
    status: 400,
  });
});
