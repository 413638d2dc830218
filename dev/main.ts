import {runCommand} from '@chalkspot/server/commands/runCommand';
import {startServer} from '@chalkspot/server/server';
import {parseSettings} from '@chalkspot/server/settings';
import {createServer, mergeConfig} from 'vite';
import {DEMO_GYM, DEMO_LOGINS, DEMO_PASSWORD} from './demo/demo';
import {seedDemo} from './demo/seedDemo';
import {prepareDevDatabase} from './devDatabase';
import {startMailbox} from './harness/mailbox';
import {buildDatabaseUrl} from './harness/postgres';
import {buildServerEnvironment} from './harness/testServer';
import {createPanelApiPlugin} from './panel/panelApi';
import {createCheckoutPlugin} from './payments/checkoutPlugin';
import {buildApiProxy, viteConfig} from './viteConfig';

const printLogins = (appUrl: string): void => {
  console.log(`\nChalkspot is running at ${appUrl}\n`);
  console.log(`  Gym code  ${DEMO_GYM.code}\n  Password  ${DEMO_PASSWORD}`);
  for (const {email, description} of Object.values(DEMO_LOGINS)) {
    console.log(`  E-mail    ${email.padEnd(20)}${description}`);
  }
  console.log('\nPress Ctrl-C to stop.');
};

await runCommand(async () => {
  const port = Number(process.env.DEV_PORT ?? 5173);
  const appUrl = `http://localhost:${port}`;
  const databaseUrl =
    process.env.DATABASE_URL ?? buildDatabaseUrl('chalkspot_dev');
  await prepareDevDatabase(databaseUrl);

  const mailbox = await startMailbox();
  const server = await startServer({
    settings: parseSettings({
      ...buildServerEnvironment(databaseUrl, mailbox.smtpUrl),
      PUBLIC_URL: `${appUrl}/api`,
      LOG_LEVEL: 'warn',
    }),
  });
  const demo = await seedDemo(server, appUrl);
  const vite = await createServer(
    mergeConfig(viteConfig, {
      plugins: [
        createPanelApiPlugin(demo, mailbox),
        createCheckoutPlugin(server.url),
      ],
      server: {
        host: '127.0.0.1',
        port,
        strictPort: true,
        proxy: buildApiProxy(server.url),
      },
    }),
  );
  await vite.listen();
  printLogins(appUrl);
});
