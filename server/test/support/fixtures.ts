import {test as baseTest} from 'vitest';
import {
  createTestGym,
  type TestGym,
  type TestMember,
} from '../../../dev/harness/testGym';
import {
  startTestServer,
  TEST_NOW,
  type TestServer,
} from '../../../dev/harness/testServer';

interface Fixtures {
  fileServer: TestServer;
  /** The test file's real server, with its clock reset to TEST_NOW. */
  server: TestServer;
  gym: TestGym;
  otherGym: TestGym;
  member: TestMember;
}

export const test = baseTest.extend<Fixtures>({
  fileServer: [
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.stop();
    },
    {scope: 'file'},
  ],
  server: async ({fileServer}, provide) => {
    fileServer.clock.setNow(TEST_NOW);
    await provide(fileServer);
  },
  gym: async ({server}, provide) => provide(await createTestGym(server)),
  otherGym: async ({server}, provide) => provide(await createTestGym(server)),
  member: async ({gym}, provide) => provide(await gym.createMember()),
});
