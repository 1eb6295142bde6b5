import path from 'node:path';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const projectDirectory = path.resolve(import.meta.dirname, '..');
const API_ROUTES = '^/(auth|account|sync|media|geocode|terms|privacy|pages)\\b';

export default defineConfig({
  root: import.meta.dirname,
  cacheDir: path.join(projectDirectory, '.local/vite/web'),
  plugins: [react()],
  resolve: {
    alias: [{ find: /^@(data|web)\//, replacement: `${projectDirectory}/$1/` }],
  },
  build: {
    // The Content-Security-Policy allows no font from a data: URL.
    assetsInlineLimit: 0,
    chunkSizeWarningLimit: 2000,
    reportCompressedSize: false,
  },
  server: {
    host: '127.0.0.1',
    proxy: {
      // The server compares Origin with Host, so the proxy keeps the Host header.
      [API_ROUTES]: {
        target: process.env.VITE_API_URL ?? 'http://127.0.0.1:8000',
        changeOrigin: false,
        ws: true,
      },
    },
  },
});
