import {z} from 'zod';
import {PDF_CONTENT_TYPE, PDF_UPLOAD} from '../contract/pdf';
import {defineRoute} from '../contract/route';
import {
  createPageSchema,
  createRequiredTextSchema,
  dateSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
} from '../contract/schemas';

const MAX_TITLE_LENGTH = 200;

const documentSchema = z.object({
  id: idSchema,
  memberId: idSchema,
  title: z.string(),
  fileUrl: z.string().describe('A path on this server.'),
  issuedAt: dateSchema,
});

const officeDocumentSchema = z.object({
  memberId: idSchema,
  title: createRequiredTextSchema(MAX_TITLE_LENGTH),
  issuedAt: dateSchema,
});

export type MemberDocument = z.infer<typeof documentSchema>;
export type OfficeDocument = z.infer<typeof officeDocumentSchema>;

export const buildDocumentFileName = (title: string): string => `${title}.pdf`;

export const documentRoutes = {
  listDocuments: defineRoute({
    method: 'GET',
    path: '/documents',
    summary: 'The member’s documents, newest first',
    access: 'anyMember',
    query: pageQuerySchema,
    response: createPageSchema(documentSchema),
  }),
  downloadDocument: defineRoute({
    method: 'GET',
    path: '/documents/:id/file',
    summary: 'The PDF of a document',
    access: 'anyMember',
    params: idParamsSchema,
    download: PDF_CONTENT_TYPE,
  }),
};

export const documentOfficeRoutes = {
  putDocument: defineRoute({
    method: 'PUT',
    path: '/office/documents/:id',
    summary:
      'Creates or updates a document, which is listed once it has a file',
    access: 'office',
    params: idParamsSchema,
    body: officeDocumentSchema,
    response: documentSchema,
  }),
  putDocumentFile: defineRoute({
    method: 'PUT',
    path: '/office/documents/:id/file',
    summary: 'Stores or replaces the PDF of a document',
    access: 'office',
    params: idParamsSchema,
    upload: PDF_UPLOAD,
  }),
  deleteDocument: defineRoute({
    method: 'DELETE',
    path: '/office/documents/:id',
    summary: 'Deletes a document and its file',
    access: 'office',
    params: idParamsSchema,
  }),
};
