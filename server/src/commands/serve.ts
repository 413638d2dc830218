import {startServer} from '../server';
import {parseSettings} from '../settings';
import {runCommand} from './runCommand';

/** The listeners stay, because npm forwards a signal that the process group already received. */
const waitForStopSignal = (): Promise<unknown> =>
  new Promise(resolve => process.on('SIGTERM', resolve).on('SIGINT', resolve));

await runCommand(async () => {
  const server = await startServer({settings: parseSettings(process.env)});
  await waitForStopSignal();
  await server.stop();
});
