import {randomUUID} from 'node:crypto';
import {
  documentOfficeRoutes,
  documentRoutes,
} from '@chalkspot/core/documents/contract';
import {addCalendarDays} from '@chalkspot/core/time';
import {expect} from 'vitest';
import {buildTextPdf, createDocument} from '../../../dev/harness/documents';
import {test} from '../support/fixtures';

const listDocuments = (member, cursor) =>
  member.callRoute(documentRoutes.listDocuments, {query: {cursor}});

const downloadDocument = (member, {id}) =>
  member.fetchRoute(documentRoutes.downloadDocument, {params: {id}});

const putFile = (gym, {id}, bytes) =>
  gym.office.fetchRoute(documentOfficeRoutes.putDocumentFile, {
    params: {id},
    upload: {contentType: 'application/pdf', bytes},
  });

const deleteDocument = (gym, {id}) =>
  gym.office.fetchRoute(documentOfficeRoutes.deleteDocument, {params: {id}});

test('pages through documents, newest first', async ({gym, member}) => {
  const dates = Array.from({length: 32}, (_value, index) =>
    addCalendarDays('2026-12-31', -index),
  );
  await Promise.all(
    dates.map(issuedAt => createDocument(gym, member.id, {issuedAt})),
  );

  const firstPage = await listDocuments(member);
  const lastPage = await listDocuments(member, firstPage.nextCursor);

  expect(
    [...firstPage.items, ...lastPage.items].map(item => item.issuedAt),
  ).toEqual(dates);
});

test('a lapsed member downloads the uploaded bytes', async ({gym}) => {
  const member = await gym.createMember({membership: {endDate: '2026-11-30'}});
  await createDocument(gym, member.id, {title: 'Waiver'});

  const response = await downloadDocument(
    member,
    (await listDocuments(member)).items[0],
  );

  expect(Buffer.from(await response.arrayBuffer())).toEqual(
    buildTextPdf('Waiver'),
  );
});

test('a document is hidden until it has a file', async ({gym, member}) => {
  const document = await gym.office.callRoute(
    documentOfficeRoutes.putDocument,
    {
      params: {id: randomUUID()},
      body: {memberId: member.id, title: 'Waiver', issuedAt: '2026-01-01'},
    },
  );

  expect((await listDocuments(member)).items).toEqual([]);
  expect((await downloadDocument(member, document)).status).toBe(404);
});

test('a new title keeps the file', async ({gym, member}) => {
  const document = await createDocument(gym, member.id);

  await gym.office.callRoute(documentOfficeRoutes.putDocument, {
    params: {id: document.id},
    body: {...document, title: 'Договор'},
  });

  expect((await listDocuments(member)).items).toEqual([
    {...document, title: 'Договор'},
  ]);
  expect((await downloadDocument(member, document)).status).toBe(200);
});

test('refuses a file that is not a PDF', async ({gym, member}) => {
  const document = await createDocument(gym, member.id);

  expect((await putFile(gym, document, Buffer.from('<html>'))).status).toBe(
    400,
  );
});

test('a deleted document is gone', async ({gym, member}) => {
  const document = await createDocument(gym, member.id);

  await deleteDocument(gym, document);

  expect((await downloadDocument(member, document)).status).toBe(404);
});

test('another member neither sees nor downloads a document', async ({
  gym,
  member,
}) => {
  const document = await createDocument(gym, member.id);
  const otherMember = await gym.createMember();

  expect((await listDocuments(otherMember)).items).toEqual([]);
  expect((await downloadDocument(otherMember, document)).status).toBe(404);
});

test('a document cannot be moved to another member', async ({gym, member}) => {
  const {id} = await createDocument(gym, member.id);
  const otherMember = await gym.createMember();

  await expect(createDocument(gym, otherMember.id, {id})).rejects.toMatchObject(
    {status: 404},
  );
});

test('another gym can neither replace nor delete a document', async ({
  gym,
  otherGym,
  member,
}) => {
  const document = await createDocument(gym, member.id);

  expect(
    (await putFile(otherGym, document, buildTextPdf('Other'))).status,
  ).toBe(404);
  expect((await deleteDocument(otherGym, document)).status).toBe(404);
});
