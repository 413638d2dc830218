import {billingRoutes} from '@chalkspot/core/billing/contract';
import {notificationRoutes} from '@chalkspot/core/notifications/contract';
import {
  enableTopUps,
  putInvoice,
  putWalletTxn,
  topUpWallet,
} from '../../../dev/harness/billing';
import {test as baseTest} from '../support/fixtures';

const listAllItems = async (client, route, cursor = undefined) => {
  const {items, nextCursor} = await client.callRoute(route, {query: {cursor}});
  return nextCursor
    ? [...items, ...(await listAllItems(client, route, nextCursor))]
    : items;
};

/** The billing calls of one member and of their back office, in a gym that takes top-ups. */
export const createBillingDriver = async (server, gym, member) => {
  await enableTopUps(gym.office);
  return {
    putInvoice: fields => putInvoice(gym.office, member.id, fields),
    putWalletTxn: fields => putWalletTxn(gym.office, member.id, fields),
    topUpWallet: amountMinor => topUpWallet(server.url, member, amountMinor),
    /** Resolves to the confirmation with which the new top-up succeeds. */
    createTopUp: async (amountMinor, currency = 'EUR') => {
      const {paymentRef} = await member.callRoute(billingRoutes.createTopUp, {
        body: {amountMinor},
      });
      return {paymentRef, amountMinor, currency, status: 'succeeded'};
    },
    payInvoice: (id, query = {}) =>
      member.callRoute(billingRoutes.payInvoice, {params: {id}, query}),
    getInvoice: id =>
      member.callRoute(billingRoutes.getInvoice, {params: {id}}),
    getInvoicePage: (query = {}) =>
      member.callRoute(billingRoutes.listInvoices, {query}),
    getBalance: async () =>
      (await member.callRoute(billingRoutes.getWallet, {})).balanceMinor,
    listInvoices: () => listAllItems(member, billingRoutes.listInvoices),
    listWalletTxns: () => listAllItems(member, billingRoutes.listWalletTxns),
    listInboxTitles: async () =>
      (await listAllItems(member, notificationRoutes.listNotifications))
        .map(item => item.title)
        .reverse(),
  };
};

export const test = baseTest.extend({
  billing: async ({server, gym, member}, provide) =>
    provide(await createBillingDriver(server, gym, member)),
});
