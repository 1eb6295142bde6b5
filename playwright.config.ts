import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/findChromium';
import {
  API_PORT,
  API_URL,
  PREVIEW_PORT,
  PREVIEW_URL,
} from './test/e2e/support/addresses';

const PREVIEW_OPTIONS =
  '--config dev/preview/vite.config.mts --outDir ../../.local/build/e2e-preview --logLevel error';

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 20_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium() },
    screenshot: 'only-on-failure',
  },
  webServer: [
    {
      name: 'preview',
      command: `vite build ${PREVIEW_OPTIONS} && vite preview ${PREVIEW_OPTIONS} --port ${PREVIEW_PORT} --strictPort`,
      env: { VITE_API_URL: API_URL },
      url: PREVIEW_URL,
      timeout: 180_000,
    },
    {
      name: 'server',
      command: `npm run --silent build:web -- --logLevel error && poetry -C server run python -m dev.server --port ${API_PORT} --temporary`,
      env: { PYTHONPATH: __dirname },
      url: `${API_URL}/health`,
      timeout: 180_000,
      // The server drops its temporary database on this signal.
      gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
    },
  ],
});
