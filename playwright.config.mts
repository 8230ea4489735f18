// Runs the end-to-end tests and the screenshot scenarios on their own server, database and ports.
import { defineConfig } from '@playwright/test';

import { getLaunchOptions, PHONE_OPTIONS } from './scripts/chromium.mjs';
import {
  E2E_PORTS,
  MOBILE_DIRECTORY,
  PYTHON_PATH,
  SERVER_DIRECTORY,
} from './scripts/environment.mjs';

export default defineConfig({
  // Each test resets the one database and the one clock.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    ...PHONE_OPTIONS,
    baseURL: `http://127.0.0.1:${E2E_PORTS.preview}`,
    actionTimeout: 15_000,
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: getLaunchOptions(),
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: '**/e2e/screenshots/**' },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
  ],
  webServer: [
    {
      name: 'server',
      command: `"${PYTHON_PATH}" -m dev prepare_database && "${PYTHON_PATH}" -m dev serve --port ${E2E_PORTS.server}`,
      cwd: SERVER_DIRECTORY,
      env: { DJANGO_SETTINGS_MODULE: 'dev.e2e_settings' },
      port: E2E_PORTS.server,
      timeout: 300_000,
    },
    {
      name: 'preview',
      // A development build keeps React's warnings, which fail a test.
      command: 'npx vite build dev --mode development --logLevel error && npx vite preview dev',
      cwd: MOBILE_DIRECTORY,
      env: { NODE_ENV: 'development' },
      port: E2E_PORTS.preview,
      timeout: 300_000,
    },
  ],
});
