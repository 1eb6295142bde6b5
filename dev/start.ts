/** `npm run dev`: starts the preview, the web app, Metro and the server. */
import { spawn } from 'node:child_process';
import path from 'node:path';

import { type RunningServer, startServer } from './server/startServer';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const HOST = '127.0.0.1';

const PORTS = {
  api: Number(process.env.API_PORT ?? 8000),
  metro: Number(process.env.METRO_PORT ?? 8081),
  preview: Number(process.env.PREVIEW_PORT ?? 5173),
  web: Number(process.env.WEB_PORT ?? 5174),
};

function printAddress(name: string, address: string): void {
  console.log(`  ${name.padEnd(16)}${address}`);
}

/** Serves a Vite project in this process, on `port` or the next free one. Returns its address. */
async function startVite(configPath: string, port: number): Promise<string> {
  const { createServer } = await import('vite');
  const server = await createServer({
    configFile: path.join(PROJECT_DIRECTORY, configPath),
    clearScreen: false,
    logLevel: 'warn',
    server: { host: HOST, port },
  });
  await server.listen();
  return server.resolvedUrls?.local[0] ?? '';
}

function startMetro(): void {
  const metro = spawn(
    process.execPath,
    [
      require.resolve('react-native/cli.js'),
      'start',
      '--no-interactive',
      `--host=${HOST}`,
      `--port=${PORTS.metro}`,
    ],
    { cwd: PROJECT_DIRECTORY, stdio: ['ignore', 'ignore', 'inherit'] },
  );
  metro.once('exit', code => {
    if (code !== null) {
      console.error(
        `Metro exited with code ${code}. Run npm start to see why.`,
      );
    }
  });
  process.once('exit', () => metro.kill());
}

/** Resolves with null when the server cannot start. It has then printed the reason. */
async function startApiServer(): Promise<RunningServer | null> {
  try {
    const server = await startServer({ port: PORTS.api, isTemporary: false });
    process.once('exit', () => server.stop());
    return server;
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'ENOENT') {
      console.error(
        'Cannot run poetry. Install it, then run: poetry -C server install',
      );
    }
    return null;
  }
}

async function startPrograms(): Promise<void> {
  process.env.VITE_API_URL = `http://${HOST}:${PORTS.api}`;
  const pendingServer = startApiServer();
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, async () => {
      await (await pendingServer)?.stop();
      process.exit();
    });
  }
  startMetro();

  console.log('\nHoldall\n');
  printAddress(
    'Phone preview',
    await startVite('dev/preview/vite.config.mts', PORTS.preview),
  );
  printAddress('Web app', await startVite('web/vite.config.mts', PORTS.web));
  printAddress('Metro', `http://${HOST}:${PORTS.metro}/`);
  const server = await pendingServer;
  printAddress(
    'Server',
    server?.url ?? 'not running; the preview works without an account',
  );
  if (server) {
    printAddress('Test login', 'free@example.com; its code appears here');
  }
  console.log('\nPress Ctrl-C to stop.\n');
}

void startPrograms();
