import {execFile} from 'node:child_process';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {promisify} from 'node:util';
import {authRoutes} from '@chalkspot/core/auth/contract';
import {billingOfficeRoutes} from '@chalkspot/core/billing/contract';
import {profileRoutes} from '@chalkspot/core/profile/contract';
import sharp from 'sharp';
import {afterAll, beforeAll, expect, test} from 'vitest';
import {
  enableTopUps,
  putInvoice,
  topUpWallet,
} from '../../../dev/harness/billing';
import {buildTextPdf, createDocument} from '../../../dev/harness/documents';
import {createHttpClient} from '../../../dev/harness/httpClient';
import {createTestGym} from '../../../dev/harness/testGym';
import {buildTestWorkout, putWorkout} from '../../../dev/harness/workouts';
import {
  createActiveMember,
  createDeployment,
  createFutureClass,
} from './deployment';

const runProgram = promisify(execFile);

let original;
let restored;
let originalServer;
let restoredServer;
let records;

const createRecords = async server => {
  const gym = await createTestGym(server);
  const member = await createActiveMember(gym);
  const waitingMember = await createActiveMember(gym);
  const fullClass = await createFutureClass(gym, 1);
  await fullClass.bookAs(member);
  await fullClass.bookAs(waitingMember);
  await putWorkout(member, buildTestWorkout([['Bench press', 100, 5]]));
  await enableTopUps(gym.office);
  await topUpWallet(server.url, member, 2000);
  const invoice = await putInvoice(gym.office, member.id);
  await gym.office.callRoute(billingOfficeRoutes.putInvoicePdf, {
    params: {id: invoice.id},
    upload: {contentType: 'application/pdf', bytes: buildTextPdf('Invoice')},
  });
  const photo = await sharp({
    create: {width: 64, height: 64, channels: 3, background: 'navy'},
  })
    .png()
    .toBuffer();
  await member.callRoute(profileRoutes.putPhoto, {
    upload: {contentType: 'image/png', bytes: photo},
  });
  const document = await createDocument(gym, member.id);
  return {member, waitingMember, fullClass, invoice, document};
};

const copyDatabase = async (sourceUrl, targetUrl) => {
  const directory = await mkdtemp(join(tmpdir(), 'chalkspot-backup-'));
  const dumpPath = join(directory, 'chalkspot.dump');
  try {
    await runProgram('pg_dump', [
      '--format=custom',
      `--file=${dumpPath}`,
      sourceUrl,
    ]);
    await runProgram('pg_restore', [
      '--no-owner',
      '--single-transaction',
      `--dbname=${targetUrl}`,
      dumpPath,
    ]);
  } finally {
    await rm(directory, {recursive: true});
  }
};

const readContent = async (server, path) => {
  const response = await fetch(server.url + path, {
    headers: {authorization: `Bearer ${records.member.accessToken}`},
  });
  expect(response.status).toBe(200);
  return Buffer.from(await response.arrayBuffer()).toString('latin1');
};

const expectSameContent = async path =>
  expect(await readContent(restoredServer, path)).toBe(
    await readContent(originalServer, path),
  );

beforeAll(async () => {
  original = await createDeployment();
  restored = await createDeployment();
  originalServer = await original.startServer();
  records = await createRecords(originalServer);
  await copyDatabase(original.database.url, restored.database.url);
  restoredServer = await restored.startServer();
});

afterAll(() => Promise.all([original.destroy(), restored.destroy()]));

test.each([
  '/me',
  '/membership',
  '/workouts',
  '/records',
  '/invoices',
  '/wallet/transactions',
])('a restored gym answers GET %s as before, to the same token', async path => {
  await expectSameContent(path);
});

test('a restored gym serves the same photo, invoice PDF and document', async () => {
  await expectSameContent('/me/photo');
  await expectSameContent(records.invoice.pdfUrl);
  await expectSameContent(records.document.fileUrl);
});

test('in a restored gym, a member signs in and cancels, and the next in line is mailed', async () => {
  const {member, waitingMember, fullClass} = records;
  const {accessToken} = await restoredServer.publicClient.callRoute(
    authRoutes.signIn,
    {body: member.credentials},
  );

  await fullClass.cancelAs(createHttpClient(restoredServer.url, accessToken));

  expect(await restored.mailbox.takeMail(waitingMember.email)).toMatchObject({
    subject: 'You’re in: Spin 45',
  });
});
