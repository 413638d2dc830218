import {
  buildInvoiceFileName,
  buildStatementFileName,
} from '@chalkspot/core/billing/fileNames';
import type {DateRange} from '@chalkspot/core/billing/schemas';
import type {MemberCaller} from '../auth/callers';
import type {Queryable} from '../database/connection';
import {getGym} from '../gyms/gyms';
import {createNotFoundError} from '../http/errors';
import {assertPdfUpload} from '../http/pdfUpload';
import type {FileResponse} from '../http/router';
import {getMember} from '../profile/members';
import {getInvoice} from './invoices';
import type {Letterhead} from './pdf/content';
import type {PdfRenderer} from './pdf/renderer';
import {getStatementSummary, listStatementEntries} from './statements';

const getLetterhead = async (
  db: Queryable,
  {gymId, memberId, today}: MemberCaller,
): Promise<Letterhead> => {
  const gym = await getGym(db, gymId);
  const member = await getMember(db, gymId, memberId);
  const sellerDetails = [
    gym.sellerAddress,
    gym.sellerTaxId && `Tax ID ${gym.sellerTaxId}`,
    gym.contactEmail,
    gym.contactPhone,
  ];
  return {
    seller: {
      name: gym.sellerName ?? gym.name,
      details: sellerDetails.filter(detail => detail !== null),
    },
    customer: {name: member.name, details: [member.email]},
    createdOn: today,
  };
};

export const saveInvoicePdf = async (
  db: Queryable,
  gymId: string,
  invoiceId: string,
  content: Buffer,
): Promise<void> => {
  await db
    .selectFrom('invoices')
    .select('id')
    .where('id', '=', invoiceId)
    .where('gymId', '=', gymId)
    .executeTakeFirstOrThrow(() => createNotFoundError('invoice'));
  assertPdfUpload(content);
  await db
    .insertInto('invoicePdfs')
    .values({invoiceId, content})
    .onConflict(conflict =>
      conflict
        .column('invoiceId')
        .doUpdateSet(({ref}) => ({content: ref('excluded.content')})),
    )
    .execute();
};

export const getInvoicePdf = async (
  db: Queryable,
  renderer: PdfRenderer,
  caller: MemberCaller,
  invoiceId: string,
): Promise<FileResponse> => {
  const invoice = await getInvoice(db, caller.memberId, invoiceId);
  const officePdf = await db
    .selectFrom('invoicePdfs')
    .select('content')
    .where('invoiceId', '=', invoiceId)
    .executeTakeFirst();
  const content =
    officePdf?.content ??
    (await renderer.renderPdf(caller.memberId, {
      kind: 'invoice',
      letterhead: await getLetterhead(db, caller),
      invoice,
    }));
  return {fileName: buildInvoiceFileName(invoice), content};
};

export const buildStatementPdf = async (
  db: Queryable,
  renderer: PdfRenderer,
  caller: MemberCaller,
  range: DateRange,
): Promise<FileResponse> => {
  const {memberId} = caller;
  // One snapshot, so that the totals match the entries.
  const statement = await db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async transaction => ({
      entries: await listStatementEntries(transaction, memberId, range, 'pdf'),
      totals: (await getStatementSummary(transaction, memberId, range)).totals,
      letterhead: await getLetterhead(transaction, caller),
    }));
  return {
    fileName: buildStatementFileName(range, 'pdf'),
    content: await renderer.renderPdf(memberId, {
      kind: 'statement',
      range,
      ...statement,
    }),
  };
};
