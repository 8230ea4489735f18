// Controls the simulated phone of a page that runs the app.
import { expect, type Page } from '@playwright/test';

import type { DeviceEvent, DeviceState } from '../../packages/mobile/dev/device/types';

type EventOfKind<Kind> = Extract<DeviceEvent, { kind: Kind }>;

/** Changes the network mode, the location permission or the position. A reload keeps them. */
export async function updateDevice(page: Page, changes: Partial<DeviceState>): Promise<void> {
  await page.waitForFunction(() => window.previewDevice);
  await page.evaluate(values => window.previewDevice.updateDeviceState(values), changes);
}

/** Lists what the app has requested of the operating system, oldest first. */
async function listDeviceEvents<Kind extends DeviceEvent['kind']>(
  page: Page,
  kind: Kind,
): Promise<EventOfKind<Kind>[]> {
  const events = await page.evaluate(() => window.previewDevice.getDeviceState().events);
  return events.filter((event): event is EventOfKind<Kind> => event.kind === kind);
}

/** Waits for an event of `kind` and returns the latest one. */
export async function waitForDeviceEvent<Kind extends DeviceEvent['kind']>(
  page: Page,
  kind: Kind,
): Promise<EventOfKind<Kind>> {
  await expect.poll(() => listDeviceEvents(page, kind)).not.toEqual([]);
  return (await listDeviceEvents(page, kind)).at(-1)!;
}

/** Taps the latest notification. With `isColdStart`, the tap launches the app anew. */
export async function tapNotification(page: Page, { isColdStart = false } = {}): Promise<void> {
  const { data } = await waitForDeviceEvent(page, 'notification');
  if (!isColdStart) {
    await updateDevice(page, { pendingTap: data });
    return;
  }
  const appUrl = page.url();
  // Any document of the same origin shares the tab's sessionStorage, without running the app.
  await page.goto('/config');
  await page.evaluate(pendingTap => {
    const state = JSON.parse(sessionStorage.getItem('device')!);
    sessionStorage.setItem('device', JSON.stringify({ ...state, pendingTap }));
  }, data);
  await page.goto(appUrl);
}
