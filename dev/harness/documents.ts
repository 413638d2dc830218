import {randomUUID} from 'node:crypto';
import {PDF_CONTENT_TYPE} from '@chalkspot/core/contract/pdf';
import {
  documentOfficeRoutes,
  type MemberDocument,
} from '@chalkspot/core/documents/contract';
import type {HttpClient} from './httpClient';

interface DocumentOptions {
  id?: string;
  title?: string;
  issuedAt?: string;
  lines?: string[];
}

const formatPdfString = (text: string): string =>
  `(${text.replace(/[\\()]/g, '\\$&')})`;

/** Builds a one-page PDF of ASCII text. */
export const buildTextPdf = (
  title: string,
  lines: string[] = [],
): Buffer<ArrayBuffer> => {
  const stream = [
    `BT /F1 22 Tf 56 770 Td ${formatPdfString(title)} Tj /F1 12 Tf 20 TL T*`,
    ...lines.map(line => `T* ${formatPdfString(line)} Tj`),
    'ET',
  ].join('\n');
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>',
    `<< /Length ${stream.length} >>\nstream\n${stream}\nendstream`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
  ];
  const entryCount = objects.length + 1;
  let body = '%PDF-1.4\n';
  let xrefTable = `xref\n0 ${entryCount}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    xrefTable += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  return Buffer.from(
    `${body}${xrefTable}trailer\n<< /Size ${entryCount} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`,
    'latin1',
  );
};

/** Sends a document and its PDF from the back office. */
export const createDocument = async (
  {office}: {office: HttpClient},
  memberId: string,
  {
    id = randomUUID(),
    title = 'Membership agreement',
    issuedAt = '2026-01-01',
    lines,
  }: DocumentOptions = {},
): Promise<MemberDocument> => {
  const document = await office.callRoute(documentOfficeRoutes.putDocument, {
    params: {id},
    body: {memberId, title, issuedAt},
  });
  await office.callRoute(documentOfficeRoutes.putDocumentFile, {
    params: {id},
    upload: {contentType: PDF_CONTENT_TYPE, bytes: buildTextPdf(title, lines)},
  });
  return document;
};
