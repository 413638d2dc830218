import {billingRoutes} from '@chalkspot/core/billing/contract';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {buildFixtureId} from '../../dev/fakes/fixtures/account';
import {
  invoiceFixture,
  pendingTopUpFixture,
} from '../../dev/fakes/fixtures/billing';
import {advanceTime, renderSignedInApp} from '../support/app';
import {pressControl} from '../support/controls';
import {createBillingServices, openBilling, renderBilling} from './support';

const paidInvoice = {
  ...invoiceFixture,
  id: buildFixtureId(710),
  description: 'Locker rental',
  status: 'paid',
};

test('filters the saved invoices offline, although Billing was never opened', async () => {
  const services = createBillingServices({
    invoices: [invoiceFixture, paidInvoice],
  });
  await renderSignedInApp(services);
  act(() => services.setConnected(false));
  await openBilling();

  await pressControl('radio', 'Paid');

  expect(screen.getByText('Locker rental')).toBeOnTheScreen();
  expect(screen.queryByText('All-Access Monthly')).toBeNull();
});

test('asks the server for the unpaid invoices of the chosen year', async () => {
  const {api} = await renderBilling({
    summary: {
      unpaidTotals: [{amountMinor: 9400, currency: 'EUR'}],
      dueCount: 1,
      failedCount: 1,
      urgentInvoice: invoiceFixture,
      years: [2027, 2026],
    },
  });

  await pressControl('button', /€94.00 unpaid · 1 failed, 1 due/);
  await pressControl('button', 'Year: All years');
  await pressControl('radio', /2026/);

  expect(api.listRequests(billingRoutes.listInvoices).at(-1).query).toEqual({
    status: 'unpaid',
    year: '2026',
  });
});

test('opens the invoice that a wallet charge paid', async () => {
  const charge = {
    kind: 'charge',
    status: 'succeeded',
    amountMinor: -4900,
    balanceAfterMinor: 100,
    invoiceId: paidInvoice.id,
  };
  await renderBilling({
    invoices: [{...paidInvoice, paidFromWallet: true}],
    txns: [{...pendingTopUpFixture, ...charge}],
  });
  await pressControl('tab', 'Wallet activity');

  await pressControl('button', /Balance €1.00/);

  expect(screen.getByText('Payment method')).toBeOnTheScreen();
});

test('shows a refund with its date and reason', async () => {
  const refund = {
    date: '2027-01-06',
    amountMinor: 1000,
    reason: 'Pool closed',
    toWallet: false,
  };
  await renderBilling({
    invoices: [{...paidInvoice, refunds: [refund], refundedMinor: 1000}],
  });

  await pressControl('button', /Part refunded/);

  expect(screen.getByText('Refunded 6 Jan 2027')).toBeOnTheScreen();
  expect(screen.getByText('Pool closed')).toBeOnTheScreen();
});

test('pays the shown amount only after the member confirms it', async () => {
  const {api} = await renderBilling({
    invoices: [invoiceFixture],
    wallet: {balanceMinor: 5000},
  });
  api.setResponder(billingRoutes.payInvoice, () => ({
    ...invoiceFixture,
    status: 'paid',
  }));
  await pressControl('button', /All-Access Monthly/);
  await pressControl('button', 'Pay from wallet');
  expect(api.listRequests(billingRoutes.payInvoice)).toEqual([]);

  await pressControl('button', 'Pay €49.00');

  expect(api.listRequests(billingRoutes.payInvoice)).toMatchObject([
    {query: {expectedAmountMinor: '4900'}},
  ]);
});

test('offers the smallest top-up when the wallet is only cents short', async () => {
  await renderBilling({
    invoices: [invoiceFixture],
    wallet: {balanceMinor: 4870},
  });

  await pressControl('button', /All-Access Monthly/);

  expect(screen.getByRole('button', {name: 'Top up €1.00'})).toBeOnTheScreen();
});

test('shows an error and no file when a download times out', async () => {
  const {files} = await renderBilling({invoices: [paidInvoice]});
  files.downloadFile = () => Promise.reject(new Error('Timed out'));
  await pressControl('button', /Locker rental/);

  await pressControl('button', 'Download PDF');

  expect(screen.getByText(/couldn’t reach your gym/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Download PDF'})).toBeEnabled();
});

test('shares a statement that the viewer cannot show', async () => {
  const {api, sharedFiles} = await renderBilling({summary: {years: [2026]}});
  api.setResponder(billingRoutes.getStatement, () => ({
    entryCount: 1,
    totals: [
      {currency: 'EUR', billedMinor: 4900, paidMinor: 4900, refundedMinor: 0},
    ],
  }));
  const fileName = 'statement-2026-01-01-to-2026-12-31.pdf';
  await pressControl('button', 'Statement');
  await pressControl('radio', '2026');
  await pressControl('button', 'Download PDF');

  fireEvent(screen.getByText(fileName), 'error');
  await advanceTime();
  await pressControl('button', 'Share');

  expect(screen.getByText('This file can’t be shown')).toBeOnTheScreen();
  expect(sharedFiles).toMatchObject([{fileName}]);
});
