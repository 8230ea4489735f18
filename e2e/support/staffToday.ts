// Steps that the tests and screenshots of staff's trip screens share.
import { expect, type Page } from '@playwright/test';

import { FIRST_LINE } from './booking';

/** At this time the demo has a late, a stale and an unstarted trip. */
export const BUSY_MORNING = '2027-01-10T07:20:00+03:00';

export async function openStaffTrip(page: Page, lineName = FIRST_LINE): Promise<void> {
  await page.getByRole('button', { name: 'رحلات اليوم' }).click();
  await expect(page.getByRole('heading', { name: 'رحلات اليوم' })).toBeVisible();
  await page.getByRole('button', { name: lineName }).filter({ hasNotText: 'العودة' }).click();
  await expect(page.getByRole('heading', { name: lineName })).toBeVisible();
}

export async function selectSubstitute(page: Page, label: string, option: string): Promise<void> {
  await page.getByRole('button', { name: `${label}:` }).click();
  await page.getByRole('dialog').getByRole('button', { name: option }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}
