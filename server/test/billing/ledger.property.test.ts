import {randomUUID} from 'node:crypto';
import fc from 'fast-check';
import {expect} from 'vitest';
import {
  generateWebhookSecret,
  sendConfirmation,
} from '../../../dev/payments/paymentPage';
import {createBillingDriver, test} from './support';

const RECORD_COUNT = 4;

/** Each takes the run's state and one of its records, so operations repeat and collide. */
const OPERATIONS = {
  confirmSuccess: ({url}, {confirmation}) =>
    sendConfirmation(url, confirmation),
  confirmFailure: ({url}, {confirmation}) =>
    sendConfirmation(url, {...confirmation, status: 'failed'}),
  confirmWrongAmount: ({url}, {confirmation}) =>
    sendConfirmation(url, {...confirmation, amountMinor: 1}),
  confirmWronglySigned: ({url}, {confirmation}) =>
    sendConfirmation(url, confirmation, {secret: generateWebhookSecret()}),
  topUpWallet: ({billing}, {amountMinor}) => billing.topUpWallet(amountMinor),
  chargeWallet: ({billing}, {chargeId, amountMinor}) =>
    billing.putWalletTxn({id: chargeId, amountMinor: amountMinor * 2}),
  refundWallet: ({billing}, {refundId, amountMinor}) =>
    billing.putWalletTxn({id: refundId, kind: 'refund', amountMinor}),
  payInvoice: ({billing}, {invoiceId}) => billing.payInvoice(invoiceId),
  resendInvoice: ({billing}, {invoiceId, amountMinor}) =>
    billing.putInvoice({id: invoiceId, amountMinor}),
  collectInvoice: ({billing}, {invoiceId, amountMinor}) =>
    billing.putInvoice({id: invoiceId, amountMinor, status: 'paid'}),
};

const amountsArbitrary = fc.array(fc.integer({min: 100, max: 10_000}), {
  minLength: RECORD_COUNT,
  maxLength: RECORD_COUNT,
});

const stepsArbitrary = fc.array(
  fc.record({
    name: fc.constantFrom(...Object.keys(OPERATIONS)),
    recordIndex: fc.nat(RECORD_COUNT - 1),
  }),
  {minLength: 30, maxLength: 50},
);

const sumAmounts = txns => txns.reduce((sum, txn) => sum + txn.amountMinor, 0);

const createRecord = async (billing, amountMinor) => ({
  amountMinor,
  confirmation: await billing.createTopUp(amountMinor),
  invoiceId: (await billing.putInvoice({amountMinor})).id,
  chargeId: randomUUID(),
  refundId: randomUUID(),
});

const expectRunningBalance = (ledger, balanceMinor) => {
  ledger.forEach((txn, index) => {
    expect(txn.balanceAfterMinor).toBe(sumAmounts(ledger.slice(index)));
    expect(txn.balanceAfterMinor).toBeGreaterThanOrEqual(0);
  });
  expect(balanceMinor).toBe(sumAmounts(ledger));
};

test('keeps the balance equal to the ledger and never negative under concurrent operations', async ({
  server,
  gym,
}) => {
  const property = fc.asyncProperty(
    amountsArbitrary,
    stepsArbitrary,
    async (amounts, steps) => {
      const billing = await createBillingDriver(
        server,
        gym,
        await gym.createMember(),
      );
      const records = await Promise.all(
        amounts.map(amountMinor => createRecord(billing, amountMinor)),
      );

      const results = await Promise.allSettled(
        steps.map(({name, recordIndex}) =>
          OPERATIONS[name]({url: server.url, billing}, records[recordIndex]),
        ),
      );

      const unexpectedResults = results.filter(({reason, value}) =>
        reason
          ? !['insufficient_balance', 'already_paid'].includes(reason.code)
          : value?.status === 500,
      );
      expect(unexpectedResults).toEqual([]);
      const ledger = (await billing.listWalletTxns()).filter(
        txn => txn.status === 'succeeded',
      );
      expectRunningBalance(ledger, await billing.getBalance());
      for (const [
        index,
        {confirmation, invoiceId, amountMinor},
      ] of records.entries()) {
        const isConfirmed = steps.some(
          step => step.name === 'confirmSuccess' && step.recordIndex === index,
        );
        const {paidFromWallet} = await billing.getInvoice(invoiceId);
        expect(
          sumAmounts(
            ledger.filter(txn => txn.paymentRef === confirmation.paymentRef),
          ),
        ).toBe(isConfirmed ? amountMinor : 0);
        expect(
          sumAmounts(ledger.filter(txn => txn.invoiceId === invoiceId)),
        ).toBe(paidFromWallet ? -amountMinor : 0);
      }
    },
  );

  await fc.assert(property, {seed: 20_270_107, numRuns: 15});
});
