// Launch options of the installed Chromium, and the options of a phone's window.
import { accessSync, constants } from 'node:fs';
import path from 'node:path';

import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';

export const PHONE_OPTIONS = {
  viewport: { width: 390, height: 844 },
  isMobile: true,
  locale: 'ar-IQ',
  // Differs from the city's zone, so that a screen that uses the phone's zone fails.
  timezoneId: 'America/New_York',
  permissions: ['clipboard-read', 'clipboard-write'],
} satisfies BrowserContextOptions;

// The headless shell is preferred: it starts no browser interface for each context.
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

function isExecutable(filePath: string): boolean {
  try {
    accessSync(filePath, constants.X_OK);
    return true;
  } catch {
    return false;
  }
}

/** Returns the first of `names` found on PATH, or undefined. */
function findExecutable(...names: string[]): string | undefined {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  return names
    .flatMap(name => directories.map(directory => path.join(directory, name)))
    .find(isExecutable);
}

export function getLaunchOptions(): LaunchOptions {
  const executablePath = process.env.CHROMIUM_PATH ?? findExecutable(...EXECUTABLE_NAMES);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  const args = [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-quic',
    '--disable-sync',
    '--no-first-run',
  ];
  return { executablePath, args };
}
