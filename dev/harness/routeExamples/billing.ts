import {randomUUID} from 'node:crypto';
import {
  billingOfficeRoutes,
  billingRoutes,
} from '@chalkspot/core/billing/contract';
import type {DateRange} from '@chalkspot/core/billing/schemas';
import {PDF_CONTENT_TYPE} from '@chalkspot/core/contract/pdf';
import {addCalendarDays, SECOND_MS} from '@chalkspot/core/time';
import {Webhook} from 'standardwebhooks';
import {DEV_WEBHOOK_SECRET} from '../../payments/paymentPage';
import {enableTopUps, putInvoice, topUpWallet} from '../billing';
import {buildTextPdf} from '../documents';
import {defineEmptyExample, defineExample, type Scenario} from './example';

const TOP_UP_MINOR = 5000;

const prepareInvoice = async ({
  office,
  member,
  today,
}: Scenario): Promise<{params: {id: string}}> => {
  const {id} = await putInvoice(office, member.id, {date: today});
  return {params: {id}};
};

const prepareStatement = async (
  scenario: Scenario,
): Promise<{query: DateRange}> => {
  await prepareInvoice(scenario);
  const {today} = scenario;
  return {query: {from: addCalendarDays(today, -90), to: today}};
};

const fundWallet = async ({
  serverUrl,
  office,
  member,
}: Scenario): Promise<void> => {
  await enableTopUps(office);
  await topUpWallet(serverUrl, member, TOP_UP_MINOR);
};

const preparePayment = async (
  scenario: Scenario,
): Promise<{params: {id: string}; query: object}> => {
  await fundWallet(scenario);
  return {...(await prepareInvoice(scenario)), query: {}};
};

const createPendingTopUp = async ({
  office,
  member,
}: Scenario): Promise<string> => {
  await enableTopUps(office);
  const {paymentRef} = await member.callRoute(billingRoutes.createTopUp, {
    body: {amountMinor: TOP_UP_MINOR},
  });
  return paymentRef;
};

const buildSignatureHeaders = (body: unknown): Record<string, string> => {
  const messageId = randomUUID();
  const signedAt = new Date();
  return {
    'webhook-id': messageId,
    'webhook-timestamp': String(Math.floor(signedAt.getTime() / SECOND_MS)),
    'webhook-signature': new Webhook(DEV_WEBHOOK_SECRET).sign(
      messageId,
      signedAt,
      JSON.stringify(body),
    ),
  };
};

export const billingExamples = [
  defineEmptyExample(billingRoutes.getSummary, prepareInvoice),
  defineEmptyExample(billingRoutes.listInvoices, prepareInvoice),
  defineExample(billingRoutes.getInvoice, prepareInvoice),
  defineExample(billingRoutes.downloadInvoicePdf, prepareInvoice),
  defineExample(billingRoutes.payInvoice, preparePayment),
  defineEmptyExample(billingRoutes.getWallet, fundWallet),
  defineEmptyExample(billingRoutes.listWalletTxns, fundWallet),
  defineExample(billingRoutes.createTopUp, async scenario => {
    await enableTopUps(scenario.office);
    const {params} = await prepareInvoice(scenario);
    return {body: {amountMinor: TOP_UP_MINOR, returnToInvoiceId: params.id}};
  }),
  defineExample(billingRoutes.abandonTopUp, async scenario => ({
    params: {paymentRef: await createPendingTopUp(scenario)},
  })),
  defineExample(billingRoutes.confirmPayment, async scenario => {
    const body = {
      paymentRef: await createPendingTopUp(scenario),
      status: 'succeeded' as const,
      amountMinor: TOP_UP_MINOR,
      currency: 'EUR',
    };
    return {body, headers: buildSignatureHeaders(body)};
  }),
  defineExample(billingRoutes.getStatement, prepareStatement),
  defineExample(billingRoutes.downloadStatementPdf, prepareStatement),
  defineExample(billingRoutes.downloadStatementCsv, prepareStatement),
  defineExample(billingOfficeRoutes.putPaymentPage, async () => ({
    body: {url: 'http://localhost/checkout', webhookSecret: DEV_WEBHOOK_SECRET},
  })),
  defineEmptyExample(billingOfficeRoutes.deletePaymentPage, ({office}) =>
    enableTopUps(office),
  ),
  defineExample(billingOfficeRoutes.putInvoice, async ({member, today}) => ({
    params: {id: randomUUID()},
    body: {
      memberId: member.id,
      date: today,
      description: 'All-Access Monthly',
      amountMinor: 4900,
      currency: 'EUR',
      status: 'paid' as const,
      period: {startDate: today, endDate: addCalendarDays(today, 30)},
      lines: [{description: 'Membership', amountMinor: 4900}],
      refund: {date: today, amountMinor: 500, reason: 'Pool closed'},
    },
  })),
  defineExample(billingOfficeRoutes.putInvoicePdf, async scenario => ({
    ...(await prepareInvoice(scenario)),
    upload: {contentType: PDF_CONTENT_TYPE, bytes: buildTextPdf('Invoice')},
  })),
  defineExample(billingOfficeRoutes.getMemberWallet, async ({member}) => ({
    params: {id: member.id},
  })),
  defineExample(billingOfficeRoutes.putWalletTxn, async scenario => {
    const {member} = scenario;
    const invoice = await member.callRoute(
      billingRoutes.payInvoice,
      await preparePayment(scenario),
    );
    return {
      params: {id: randomUUID()},
      body: {
        memberId: member.id,
        kind: 'refund' as const,
        amountMinor: 500,
        description: 'Pool closed',
        invoiceId: invoice.id,
      },
    };
  }),
  defineEmptyExample(billingOfficeRoutes.listWalletTxns, fundWallet),
];
