import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

const ROOT = path.resolve(__dirname, '../..');
const READY_LINE = /^Server listening at (\S+)$/;

interface ServerOptions {
  /** 0, the default, picks a free port. */
  port?: number;
  /** The default is an empty database and media directory, which `stop` removes. */
  isTemporary?: boolean;
  /** Added to the environment, such as DATABASE_URL or WEB_DIRECTORY. */
  environment?: Record<string, string>;
}

export interface RunningServer {
  url: string;
  stop(): Promise<void>;
}

/** Starts the server's development entry point, and rejects if it exits before it listens. */
export function startServer({
  port = 0,
  isTemporary = true,
  environment,
}: ServerOptions = {}): Promise<RunningServer> {
  const command = ['python', '-m', 'dev.server', `--port=${port}`];
  const child = spawn(
    'poetry',
    [
      '-C',
      'server',
      'run',
      ...command,
      ...(isTemporary ? ['--temporary'] : []),
    ],
    {
      cwd: ROOT,
      env: { ...process.env, ...environment, PYTHONPATH: ROOT },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );

  async function stop(): Promise<void> {
    if (child.kill()) {
      await once(child, 'exit');
    }
  }

  return new Promise((resolve, reject) => {
    child.once('error', reject);
    child.once('exit', code =>
      reject(new Error(`The server exited with code ${code}.`)),
    );
    createInterface(child.stdout).on('line', line => {
      const url = READY_LINE.exec(line)?.[1];
      if (url) {
        resolve({ url, stop });
      } else {
        console.log(line);
      }
    });
  });
}
