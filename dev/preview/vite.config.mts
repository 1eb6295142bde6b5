import path from 'node:path';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

import { createPrintPlugin } from '../pdf/printPlugin.mts';
import { createWorkletsPlugin } from './workletsPlugin.mts';

const projectDirectory = path.resolve(import.meta.dirname, '../..');

/** Libraries ship their browser implementations as `.web.*` files. */
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

export default defineConfig(({ mode }) => {
  const define = {
    __DEV__: String(mode === 'development'),
    global: 'globalThis',
  };
  return {
    root: import.meta.dirname,
    cacheDir: path.join(projectDirectory, '.local/vite/preview'),
    plugins: [react(), createWorkletsPlugin(), createPrintPlugin()],
    define,
    resolve: {
      extensions,
      alias: [
        { find: /^react-native$/, replacement: 'react-native-web' },
        {
          find: /^@(app|data|dev|web)\//,
          replacement: `${projectDirectory}/$1/`,
        },
      ],
    },
    optimizeDeps: {
      rolldownOptions: { resolve: { extensions }, transform: { define } },
    },
    build: {
      outDir: path.join(projectDirectory, '.local/build/preview'),
      emptyOutDir: true,
      chunkSizeWarningLimit: Infinity,
      reportCompressedSize: false,
    },
    server: { host: '127.0.0.1' },
    preview: { host: '127.0.0.1' },
  };
});
