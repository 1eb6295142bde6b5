import path from 'node:path';

import { API_PORT, PREVIEW_PORT } from '../../test/e2e/support/addresses';
import { startServer } from '../server/startServer';

const ROOT = path.join(__dirname, '../..');
const BUILD_DIRECTORY = path.join(ROOT, '.local/build/screenshots');

const PREVIEW_CONFIG = {
  configFile: path.join(ROOT, 'dev/preview/vite.config.mts'),
  build: { outDir: path.join(BUILD_DIRECTORY, 'preview'), emptyOutDir: true },
};

const WEB_CONFIG = {
  configFile: path.join(ROOT, 'web/vite.config.mts'),
  build: { outDir: path.join(BUILD_DIRECTORY, 'web'), emptyOutDir: true },
};

export async function buildApp(appName: 'preview' | 'web'): Promise<void> {
  const vite = await import('vite');
  const config = appName === 'web' ? WEB_CONFIG : PREVIEW_CONFIG;
  await vite.build({ ...config, logLevel: 'error' });
}

/** Serves both builds, with a temporary database. Returns the function that stops them. */
export async function startServers(): Promise<() => Promise<void>> {
  const vite = await import('vite');
  const server = await startServer({
    port: API_PORT,
    environment: { WEB_DIRECTORY: WEB_CONFIG.build.outDir },
  });
  try {
    const preview = await vite.preview({
      ...PREVIEW_CONFIG,
      preview: { port: PREVIEW_PORT, strictPort: true },
    });
    return async () => {
      await Promise.all([preview.close(), server.stop()]);
    };
  } catch (error) {
    await server.stop();
    throw error;
  }
}
