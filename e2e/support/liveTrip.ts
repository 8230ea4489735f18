// Opens the live trip from a rider's Home.
import { expect, type Page } from '@playwright/test';

export async function openLiveTrip(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'تتبّع الرحلة' }).click();
  await expect(page.getByRole('button', { name: 'توسيط الخريطة' })).toBeVisible();
}
