// Steps of signing in through the screens.
import type { Page } from '@playwright/test';

export async function submitPhone(page: Page, phone: string): Promise<void> {
  await page.getByRole('textbox', { name: 'رقم الهاتف' }).fill(phone);
  await page.getByRole('button', { name: 'أرسل الرمز' }).click();
}

export async function enterCode(page: Page, code: string): Promise<void> {
  const response = page.waitForResponse('**/auth/verify');
  await page.getByRole('textbox', { name: 'رمز الدخول' }).fill(code);
  await response;
}

/** Enters `attemptCount` codes that differ from `code`. */
export async function enterWrongCodes(
  page: Page,
  code: string,
  attemptCount: number,
): Promise<void> {
  const wrongCode = code === '000000' ? '111111' : '000000';
  for (let attemptIndex = 0; attemptIndex < attemptCount; attemptIndex += 1) {
    await enterCode(page, wrongCode);
    await page.getByRole('alert').first().waitFor();
  }
}

export async function waitForCodeScreen(page: Page): Promise<void> {
  await page.getByRole('heading', { name: 'أدخل رمز الدخول' }).waitFor();
}
