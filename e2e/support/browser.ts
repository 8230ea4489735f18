// Launch options of Chromium, the simulated phone's window, and opening the app in it.
import type { BrowserContext, BrowserContextOptions, LaunchOptions, Page } from '@playwright/test';

import type { DeviceState } from '../../packages/mobile/dev/device/types';
import { findExecutable } from '../../scripts/environment.mjs';
import { getPhoneNumber, type Login } from './personas';

export const PHONE_OPTIONS = {
  viewport: { width: 390, height: 844 },
  isMobile: true,
  locale: 'ar-IQ',
  // Differs from the city's zone, so that a screen that uses the phone's zone fails.
  timezoneId: 'America/New_York',
  permissions: ['clipboard-read', 'clipboard-write'],
} satisfies BrowserContextOptions;

export function getLaunchOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ?? findExecutable('chromium', 'chromium-browser', 'google-chrome');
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

/** Opens the app in a new tab, which is a separate phone. Without `login` it is signed out. */
export async function openAppPage(
  context: BrowserContext,
  login?: Login,
  device: Partial<DeviceState> = {},
): Promise<Page> {
  const page = await context.newPage();
  await page.addInitScript(deviceJson => {
    if (!sessionStorage.getItem('device')) {
      sessionStorage.setItem('device', deviceJson);
    }
  }, JSON.stringify(device));
  const query = login ? `?login=${encodeURIComponent(getPhoneNumber(login))}` : '';
  await page.goto(`/preview/${query}`);
  await page.locator('#root > *').waitFor();
  return page;
}
