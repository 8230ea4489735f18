// The simulated phone's window, and opening the app in it.
import type { BrowserContext, BrowserContextOptions, Page } from '@playwright/test';

import type { DeviceState } from '../../packages/mobile/dev/device/types';
import { getPhoneNumber, type Login } from './personas';

export const PHONE_OPTIONS = {
  viewport: { width: 390, height: 844 },
  isMobile: true,
  locale: 'ar-IQ',
  // Differs from the city's zone, so that a screen that uses the phone's zone fails.
  timezoneId: 'America/New_York',
  permissions: ['clipboard-read', 'clipboard-write'],
} satisfies BrowserContextOptions;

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
