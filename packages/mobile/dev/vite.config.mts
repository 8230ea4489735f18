// Serves the preview under /preview/ and proxies every other path to the Django server.
import { readFileSync } from 'node:fs';

import { type CommonServerOptions, defineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';

import { DEV_PORTS, E2E_PORTS } from '../../../scripts/environment.mjs';

/** The app and its API share one origin. PROXY_TARGET replaces the server's address. */
function createServerOptions(ports: { server: number; preview: number }): CommonServerOptions {
  const target = process.env.PROXY_TARGET ?? `http://127.0.0.1:${ports.server}`;
  return {
    host: '127.0.0.1',
    port: ports.preview,
    strictPort: true,
    proxy: { '^/(?!preview/|$|\\?)': { target, ws: true } },
  };
}

/** Babel takes most of a build's time, so it runs only on the app's files that may hold worklets. */
function getBabelOptions(moduleId: string) {
  const hasWorklets =
    moduleId.includes('/packages/mobile/src/') &&
    /worklet|reanimated|gesture-handler/.test(readFileSync(moduleId, 'utf8'));
  return { plugins: hasWorklets ? ['react-native-worklets/plugin'] : [] };
}

export default defineConfig({
  root: import.meta.dirname,
  base: '/preview/',
  clearScreen: false,
  plugins: [rnw({ babel: getBabelOptions })],
  server: createServerOptions(DEV_PORTS),
  // The end-to-end tests load a build, which starts faster than unbundled modules.
  preview: createServerOptions(E2E_PORTS),
  build: { minify: false, reportCompressedSize: false, chunkSizeWarningLimit: Infinity },
});
