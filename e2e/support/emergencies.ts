// Steps that raise an emergency report, in the app or through the API.
import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { type ApiClient, START_TIME } from './server';

export const REPORT_POSITION = { lat: 33.3128, lng: 44.3615 };

export async function openEmergencyScreen(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'طوارئ' }).click();
}

export async function raiseEmergency(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'أرسل بلاغ طوارئ' }).click();
  await page.getByRole('button', { name: 'نعم، أرسل البلاغ' }).click();
}

/** Returns the report's id. */
export async function postEmergency(reporter: ApiClient, overrides: object = {}): Promise<string> {
  const id = randomUUID();
  const report = { id, reportedAt: START_TIME, position: REPORT_POSITION, accuracyMeters: 12 };
  await reporter.post('/emergencies', { ...report, ...overrides });
  return id;
}
