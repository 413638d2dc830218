import {
  billingOfficeRoutes,
  billingRoutes,
} from '@chalkspot/core/billing/contract';
import {expect} from 'vitest';
import {putInvoice, putWalletTxn} from '../../../dev/harness/billing';
import {test} from './support';

const listStatusCodes = requests =>
  Promise.all(
    requests.map(request =>
      request.then(
        response => response.status,
        error => error.status,
      ),
    ),
  );

test('answers 404 for another member’s invoice, PDF and top-up', async ({
  billing,
  gym,
}) => {
  const input = {
    params: {
      ...(await billing.putInvoice()),
      ...(await billing.createTopUp(2000)),
    },
  };
  const otherMember = await gym.createMember();
  const {getInvoice, downloadInvoicePdf, payInvoice, abandonTopUp} =
    billingRoutes;

  const statusCodes = await listStatusCodes(
    [getInvoice, downloadInvoicePdf, payInvoice, abandonTopUp].map(route =>
      otherMember.fetchRoute(route, input),
    ),
  );

  expect(statusCodes).toEqual([404, 404, 404, 404]);
});

test('answers 404 to another gym’s office', async ({
  billing,
  member,
  otherGym,
}) => {
  const {office} = otherGym;
  const invoice = await billing.putInvoice({status: 'paid'});
  const refund = await billing.putWalletTxn({kind: 'refund'});
  const otherMember = await otherGym.createMember();

  const statusCodes = await listStatusCodes([
    putInvoice(office, member.id),
    putInvoice(office, otherMember.id, {id: invoice.id}),
    putWalletTxn(office, member.id),
    putWalletTxn(office, otherMember.id, {kind: 'refund', id: refund.id}),
    putWalletTxn(office, otherMember.id, {
      kind: 'refund',
      invoiceId: invoice.id,
    }),
    office.fetchRoute(billingOfficeRoutes.getMemberWallet, {params: member}),
    office.fetchRoute(billingOfficeRoutes.putInvoicePdf, {
      params: invoice,
      upload: {
        contentType: 'application/pdf',
        bytes: Buffer.from('%PDF-1.4 %%EOF'),
      },
    }),
  ]);

  expect(statusCodes).toEqual(Array(7).fill(404));
  expect(await billing.getInvoice(invoice.id)).toEqual(invoice);
});

test.for(
  Object.values(billingRoutes).filter(route => route.access !== 'public'),
)(
  'lets a lapsed member read but not write: $method $path',
  async (route, {billing, member}) => {
    const params = {
      ...(await billing.putInvoice()),
      ...(await billing.createTopUp(2000)),
    };
    await member.putMembership({endDate: '2026-11-30'});

    const response = await member.fetchRoute(route, {
      params,
      query: {from: '2027-01-01', to: '2027-12-31'},
    });

    expect(response.status).toBe(route.method === 'GET' ? 200 : 403);
  },
);
