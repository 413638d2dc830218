import {
  billingOfficeRoutes,
  billingRoutes,
} from '@chalkspot/core/billing/contract';
import {gymOfficeRoutes} from '@chalkspot/core/gyms/contract';
import {extractText} from 'unpdf';
import {expect} from 'vitest';
import {putInvoice} from '../../../dev/harness/billing';
import {createPdfRenderer} from '../../src/billing/pdf/renderer';
import {test} from './support';

const OFFICE_PDF = '%PDF-1.4\n% The back office’s own file\n%%EOF\n';
const PARTY = {name: 'Maya', details: []};
const EMPTY_STATEMENT = {
  kind: 'statement',
  letterhead: {seller: PARTY, customer: PARTY, createdOn: '2027-01-07'},
  range: {from: '2027-01-01', to: '2027-12-31'},
  totals: [],
  entries: [],
};

const readPdfPages = async response =>
  (await extractText(await response.arrayBuffer())).text;

const fetchInvoicePdf = (member, {id}) =>
  member.fetchRoute(billingRoutes.downloadInvoicePdf, {params: {id}});

const readInvoiceText = async (member, invoice) => {
  const response = await fetchInvoicePdf(member, invoice);
  return (await readPdfPages(response)).join('\n');
};

const uploadPdf = (gym, {id}, text) =>
  gym.office.callRoute(billingOfficeRoutes.putInvoicePdf, {
    params: {id},
    upload: {contentType: 'application/pdf', bytes: Buffer.from(text)},
  });

test('prints what an expense claim needs', async ({billing, gym, member}) => {
  await gym.office.callRoute(gymOfficeRoutes.putGymDetails, {
    body: {
      sellerName: 'Northside Ltd',
      sellerAddress: '14 Mill Quay',
      sellerTaxId: 'IE1234567T',
    },
  });
  const invoice = await billing.putInvoice({
    number: 'INV-7',
    status: 'paid',
    paidOn: '2027-01-06',
    paymentMethod: 'Direct debit',
    period: {startDate: '2027-01-01', endDate: '2027-01-31'},
    lines: [
      {description: 'Plan', amountMinor: 5400},
      {description: 'Discount', amountMinor: -500},
    ],
    taxMinor: 405,
    taxLabel: 'VAT 9%',
  });

  expect((await readInvoiceText(member, invoice)).split('\n')).toEqual(
    expect.arrayContaining([
      'Northside Ltd',
      '14 Mill Quay',
      'Tax ID IE1234567T',
      'Maya Okafor',
      'Invoice number INV-7',
      'Issued on 5 Jan 2027',
      'Period 1–31 Jan 2027',
      'Paid on 6 Jan 2027',
      'Payment method Direct debit',
      'Plan €54.00',
      'Discount −€5.00',
      'Total €49.00',
      'Includes VAT 9% €4.05',
    ]),
  );
});

test('keeps the PDF current with the status', async ({billing, member}) => {
  const invoice = await billing.putInvoice();
  expect(await readInvoiceText(member, invoice)).toContain('Status Due');

  await billing.topUpWallet(5000);
  await billing.payInvoice(invoice.id);

  expect(await readInvoiceText(member, invoice)).toContain('Status Paid');
});

test.for([
  [{amountMinor: 1935, currency: 'JPY'}, 'Total ¥1,935'],
  [{description: '=SUM(A1) <b>x</b>'}, '=SUM(A1) <b>x</b>'],
])(
  'prints an invoice with %j',
  async ([fields, expected], {billing, member}) => {
    expect(
      await readInvoiceText(member, await billing.putInvoice(fields)),
    ).toContain(expected);
  },
);

test.for(['Łukasz', 'Мария', '王芳', 'محمد', 'Zoe\u0308'])(
  'prints the name %s',
  async (name, {gym}) => {
    const member = await gym.createMember({name});

    const text = await readInvoiceText(
      member,
      await putInvoice(gym.office, member.id),
    );

    expect(text).toContain(name.normalize('NFC'));
  },
);

test('serves the back office’s own PDF when it sent one', async ({
  billing,
  gym,
  member,
}) => {
  const invoice = await billing.putInvoice();
  await uploadPdf(gym, invoice, '%PDF-1.4 draft %%EOF');
  await uploadPdf(gym, invoice, OFFICE_PDF);

  expect(await (await fetchInvoicePdf(member, invoice)).text()).toBe(
    OFFICE_PDF,
  );
});

test.for(['<html>Error</html>', '%PDF-1.4 truncated'])(
  'refuses the upload "%s"',
  async (text, {billing, gym}) => {
    await expect(
      uploadPdf(gym, await billing.putInvoice(), text),
    ).rejects.toMatchObject({code: 'invalid_pdf'});
  },
);

test('prints every entry of a statement of several pages', async ({
  billing,
  member,
}) => {
  await Promise.all(
    Array.from({length: 60}, (_value, index) =>
      billing.putInvoice({
        number: `INV-${index}`,
        description: 'Personal training '.repeat(1 + (index % 8)),
      }),
    ),
  );

  const response = await member.fetchRoute(billingRoutes.downloadStatementPdf, {
    query: EMPTY_STATEMENT.range,
  });
  const pages = await readPdfPages(response);

  expect(pages[0]).toContain('EUR €2,940.00');
  expect(pages[1]).toContain(`Page 2 of ${pages.length}`);
  expect(new Set(pages.join('\n').match(/INV-\d+/g)).size).toBe(60);
});

test('renders the next PDF after one has failed', async () => {
  const renderer = createPdfRenderer();

  const results = await Promise.allSettled([
    renderer.renderPdf('maya', {...EMPTY_STATEMENT, range: null}),
    renderer.renderPdf('maya', EMPTY_STATEMENT),
  ]);

  expect(results.map(result => result.status)).toEqual([
    'rejected',
    'fulfilled',
  ]);
});

test('limits one member’s queued PDFs without refusing another member', async () => {
  const renderer = createPdfRenderer();

  const results = await Promise.allSettled(
    [...Array(11).fill('maya'), 'leo'].map(memberId =>
      renderer.renderPdf(memberId, EMPTY_STATEMENT),
    ),
  );

  expect(results.slice(-2)).toMatchObject([
    {reason: {statusCode: 429}},
    {status: 'fulfilled'},
  ]);
});
