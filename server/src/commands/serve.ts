import {once} from 'node:events';
import {startServer} from '../server';
import {parseSettings} from '../settings';
import {runCommand} from './runCommand';

await runCommand(async () => {
  const server = await startServer({settings: parseSettings(process.env)});
  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  await server.stop();
});
