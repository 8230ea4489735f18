// Playwright fixtures: fresh demo data for each test, signed-in apps, and the console check.
import { test as base, type ConsoleMessage, expect, type Page } from '@playwright/test';

import type { DeviceState } from '../../packages/mobile/dev/device/types';
import { openAppPage } from './browser';
import type { Login } from './personas';
import { Server } from './server';

const EXPECTED_MESSAGE_PREFIXES = [
  // Chromium itself logs each refused request and socket, which the app handles.
  'Failed to load resource',
  'WebSocket connection to',
  // The tests enable that setting.
  '[Reanimated] Reduced motion setting is enabled',
];

interface Fixtures {
  server: Server;
  openApp: (login?: Login, device?: Partial<DeviceState>) => Promise<Page>;
  checkConsole: void;
}

function isProblem(message: ConsoleMessage): boolean {
  return (
    ['error', 'warning'].includes(message.type()) &&
    !EXPECTED_MESSAGE_PREFIXES.some(prefix => message.text().startsWith(prefix))
  );
}

export const test = base.extend<Fixtures>({
  server: [
    async ({ request }, use) => {
      const server = new Server(request);
      await server.reset();
      await use(server);
    },
    { auto: true },
  ],

  checkConsole: [
    async ({ context }, use) => {
      const problems: string[] = [];
      context.on('console', message => isProblem(message) && problems.push(message.text()));
      context.on('weberror', webError => problems.push(String(webError.error().stack)));
      context.on('response', response => {
        if (response.status() === 500) {
          problems.push(`Status 500 from ${response.url()}`);
        }
      });
      await use();
      expect(problems, 'browser console errors and warnings').toEqual([]);
    },
    { auto: true },
  ],

  openApp: async ({ context }, use) => {
    await use((login, device) => openAppPage(context, login, device));
  },
});
