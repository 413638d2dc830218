import {billingRoutes} from '@chalkspot/core/billing/contract';
import {createFakeServices} from '../../dev/fakes/fakeServices';
import {
  billingSummaryFixture,
  walletFixture,
} from '../../dev/fakes/fixtures/billing';
import {renderSignedInApp} from '../support/app';
import {pressControl} from '../support/controls';

export const setWallet = (services, changes) =>
  services.api.setResponder(billingRoutes.getWallet, () => ({
    ...walletFixture,
    ...changes,
  }));

export const createBillingServices = ({
  invoices = [],
  txns = [],
  wallet = {},
  summary = {},
} = {}) => {
  const services = createFakeServices();
  const {api} = services;
  setWallet(services, wallet);
  api.setResponder(billingRoutes.getSummary, () => ({
    ...billingSummaryFixture,
    ...summary,
  }));
  api.setResponder(billingRoutes.listInvoices, () => ({
    items: invoices,
    monthTotals: [],
    nextCursor: null,
  }));
  api.setResponder(billingRoutes.getInvoice, ({params}) =>
    invoices.find(invoice => invoice.id === params.id),
  );
  api.setResponder(billingRoutes.listWalletTxns, () => ({
    items: txns,
    nextCursor: null,
  }));
  return services;
};

export const openBilling = async () => {
  await pressControl('tab', 'More');
  await pressControl('button', /Billing/);
};

export const renderBilling = async data => {
  const services = createBillingServices(data);
  await renderSignedInApp(services);
  await openBilling();
  return services;
};
