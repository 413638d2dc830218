import {
  test as baseTest,
  type BrowserContextOptions,
  expect,
} from '@playwright/test';
import {startAppPreview} from '../../dev/harness/appPreview';
import {
  createTestGym,
  type TestGym,
  type TestMember,
} from '../../dev/harness/testGym';
import {
  startTestServer,
  TEST_NOW,
  type TestServer,
} from '../../dev/harness/testServer';
import {restoreDateSubclasses} from './dateSubclasses';
import {Phone} from './Phone';

interface WorkerFixtures {
  workerServer: TestServer;
  appUrl: string;
}

interface TestFixtures {
  /** The worker's real server, with its clock reset to TEST_NOW. */
  server: TestServer;
  gym: TestGym;
  member: TestMember;
  /** Opens a fresh install on Sign in. Its clock starts at the server's time and runs. */
  openPhone(options?: BrowserContextOptions): Promise<Phone>;
  phone: Phone;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  workerServer: [
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.stop();
    },
    {scope: 'worker'},
  ],
  appUrl: [
    async ({workerServer}, provide) => {
      const preview = await startAppPreview(workerServer.url);
      await provide(preview.url);
      await preview.close();
    },
    {scope: 'worker'},
  ],
  server: async ({workerServer}, provide) => {
    workerServer.clock.setNow(TEST_NOW);
    await provide(workerServer);
  },
  gym: async ({server}, provide) => provide(await createTestGym(server)),
  member: async ({gym}, provide) => provide(await gym.createMember()),
  openPhone: async ({browser, server, appUrl}, provide) => {
    const phones: Phone[] = [];
    await provide(async options => {
      const context = await browser.newContext({
        viewport: {width: 390, height: 844},
        timezoneId: 'Europe/Berlin',
        locale: 'en-GB',
        ...options,
      });
      await context.clock.install({time: server.clock.getNow()});
      await restoreDateSubclasses(context);
      const phone = new Phone(await context.newPage());
      phones.push(phone);
      await phone.page.goto(appUrl);
      return phone;
    });
    const unexpectedErrors = phones.flatMap(phone =>
      phone.listUnexpectedErrors(),
    );
    await Promise.all(phones.map(phone => phone.page.context().close()));
    expect(unexpectedErrors, 'console errors').toEqual([]);
  },
  phone: async ({openPhone}, provide) => provide(await openPhone()),
});

export {expect};
