// Steps of the Schedule screens.
import type { Page } from '@playwright/test';

export async function openSchedule(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'جدولي' }).click();
  await page.getByRole('heading', { name: 'أيام دوامك' }).waitFor();
}

/** Sets the time field labelled `label` to a full hour. */
export async function pickHour(
  page: Page,
  label: string,
  hour: number,
  period: 'صباحاً' | 'مساءً',
): Promise<void> {
  await page.getByRole('button', { name: label }).click();
  const pickItem = (group: string, name: string) =>
    page.getByRole('radiogroup', { name: group }).getByRole('radio', { name, exact: true }).click();
  await pickItem('الساعة', String(hour));
  await pickItem('الدقيقة', '00');
  await pickItem('الفترة', period);
  await page.getByRole('button', { name: 'تم', exact: true }).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}
