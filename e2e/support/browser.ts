// Opens the app in a browser tab.
import type { BrowserContext, Page } from '@playwright/test';

import type { DeviceState } from '../../packages/mobile/dev/device/types';
import { getPhoneNumber, type Login } from './personas';

/** Opens the app in a new tab, which is a separate phone. Without `login` it is signed out. */
export async function openAppPage(
  context: BrowserContext,
  login?: Login,
  device: Partial<DeviceState> = {},
): Promise<Page> {
  const page = await context.newPage();
  await page.addInitScript(deviceJson => {
    if (window === window.top && !sessionStorage.getItem('device')) {
      sessionStorage.setItem('device', deviceJson);
    }
  }, JSON.stringify(device));
  const query = login ? `?login=${encodeURIComponent(getPhoneNumber(login))}` : '';
  await page.goto(`/preview/${query}`);
  await page.locator('#root > *').waitFor();
  return page;
}
