import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';

const SERVER_DIRECTORY = new URL('../../server/', import.meta.url);
/** Those of the `start` script in server/package.json. */
const NODE_FLAGS = ['--heap-growing-percent=50', '--import', 'tsx'];
const LISTENING_LOG_LINE = /Server listening at (http:[^"]+)/;

export interface ServerProcess {
  url: string;
  pid: number;
  /** Resolves at the next log line that matches `pattern`, and rejects if the process exits first. */
  waitForLogLine(pattern: RegExp): Promise<RegExpExecArray>;
  /** Sends `signal` and resolves to the exit code, which is null if the signal killed the process. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Starts the production entry point as a child process, with the settings in `environment`. */
export const startServerProcess = async (
  environment: Record<string, string>,
  entryPath = 'src/commands/serve.ts',
): Promise<ServerProcess> => {
  const child = spawn(process.execPath, [...NODE_FLAGS, entryPath], {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      NODE_ENV: 'production',
      HOST: '127.0.0.1',
      LOG_LEVEL: 'info',
      ...environment,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const killChild = (): boolean => child.kill('SIGKILL');
  process.once('exit', killChild);
  const exitCode = once(child, 'exit').then(([code]): number | null => {
    process.off('exit', killChild);
    return code;
  });
  const logLines = createInterface({input: child.stdout});

  const waitForLogLine = (pattern: RegExp): Promise<RegExpExecArray> =>
    new Promise((resolve, reject) => {
      const matchLine = (line: string): void => {
        const match = pattern.exec(line);
        if (match) {
          logLines.off('line', matchLine);
          resolve(match);
        }
      };
      logLines.on('line', matchLine);
      exitCode.then(code =>
        reject(
          new Error(`The server exited with code ${code} before ${pattern}`),
        ),
      );
    });

  const [, url = ''] = await waitForLogLine(LISTENING_LOG_LINE);
  return {
    url,
    pid: Number(child.pid),
    waitForLogLine,
    stop: (signal = 'SIGTERM') => {
      child.kill(signal);
      return exitCode;
    },
  };
};
