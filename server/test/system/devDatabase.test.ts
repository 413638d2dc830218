import {expect} from 'vitest';
import {prepareDevDatabase} from '../../../dev/devDatabase';
import {startMailbox} from '../../../dev/harness/mailbox';
import {test} from '../support/fixtures';

test('the dev server refuses a database that holds a real gym', async ({
  server,
  gym,
}) => {
  await expect(prepareDevDatabase(server.context.database.url)).rejects.toThrow(
    `holds the real gym ${gym.code}`,
  );
});

test('the dev server says in one line what to set when PostgreSQL is unreachable', async () => {
  const closedServer = await startMailbox();
  await closedServer.close();
  const {host} = new URL(closedServer.smtpUrl);

  await expect(
    prepareDevDatabase(`postgres://${host}/chalkspot_dev`),
  ).rejects.toThrow(/^Cannot connect to PostgreSQL at .* set DATABASE_URL=.*$/);
});
