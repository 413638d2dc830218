import {buildRequestPath} from '@chalkspot/core/contract/route';
import {
  dateSchema,
  idSchema,
  type Page,
} from '@chalkspot/core/contract/schemas';
import {
  buildDocumentFileName,
  documentRoutes,
  type MemberDocument,
  type OfficeDocument,
} from '@chalkspot/core/documents/contract';
import {sql} from 'kysely';
import {z} from 'zod';
import type {Queryable} from '../database/connection';
import {createNotFoundError} from '../http/errors';
import {buildPage, decodeCursor, PAGE_SIZE} from '../http/paging';
import {assertPdfUpload} from '../http/pdfUpload';
import type {FileResponse} from '../http/router';
import {requestDeviceSync} from '../notifications/notifications';
import {getMember} from '../profile/members';

const DOCUMENT_COLUMNS = ['id', 'memberId', 'title', 'issuedAt'] as const;

const addFileUrl = (row: Omit<MemberDocument, 'fileUrl'>): MemberDocument => ({
  ...row,
  fileUrl: buildRequestPath(documentRoutes.downloadDocument, {
    params: {id: row.id},
  }),
});

export const listDocuments = async (
  db: Queryable,
  memberId: string,
  cursor: string | undefined,
): Promise<Page<MemberDocument>> => {
  const lastKey = decodeCursor(cursor, z.tuple([dateSchema, idSchema]));
  let query = db
    .selectFrom('documents')
    .select(DOCUMENT_COLUMNS)
    .where('memberId', '=', memberId)
    .where('content', 'is not', null)
    .orderBy('issuedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE + 1);
  if (lastKey) {
    query = query.where(sql<boolean>`(issued_at, id) < (${sql.join(lastKey)})`);
  }
  const rows = await query.execute();
  return buildPage(rows.map(addFileUrl), row => [row.issuedAt, row.id]);
};

export const getDocumentFile = async (
  db: Queryable,
  memberId: string,
  documentId: string,
): Promise<FileResponse> => {
  const row = await db
    .selectFrom('documents')
    .select(['title', 'content'])
    .where('id', '=', documentId)
    .where('memberId', '=', memberId)
    .executeTakeFirst();
  if (!row?.content) {
    throw createNotFoundError('document');
  }
  return {fileName: buildDocumentFileName(row.title), content: row.content};
};

/** A document never moves to another member, who could then read its file. */
export const saveDocument = async (
  db: Queryable,
  gymId: string,
  documentId: string,
  {memberId, ...columns}: OfficeDocument,
): Promise<MemberDocument> => {
  await getMember(db, gymId, memberId);
  const row = await db
    .insertInto('documents')
    .values({id: documentId, gymId, memberId, ...columns})
    .onConflict(conflict =>
      conflict
        .column('id')
        .doUpdateSet(columns)
        .where('documents.memberId', '=', memberId),
    )
    .returning(DOCUMENT_COLUMNS)
    .executeTakeFirstOrThrow(() => createNotFoundError('document'));
  return addFileUrl(row);
};

export const saveDocumentFile = async (
  db: Queryable,
  gymId: string,
  documentId: string,
  content: Buffer,
): Promise<void> => {
  assertPdfUpload(content);
  const {memberId} = await db
    .updateTable('documents')
    .set({content})
    .where('id', '=', documentId)
    .where('gymId', '=', gymId)
    .returning('memberId')
    .executeTakeFirstOrThrow(() => createNotFoundError('document'));
  await requestDeviceSync(db, memberId);
};

export const deleteDocument = async (
  db: Queryable,
  gymId: string,
  documentId: string,
): Promise<void> => {
  const {memberId} = await db
    .deleteFrom('documents')
    .where('id', '=', documentId)
    .where('gymId', '=', gymId)
    .returning('memberId')
    .executeTakeFirstOrThrow(() => createNotFoundError('document'));
  await requestDeviceSync(db, memberId);
};
