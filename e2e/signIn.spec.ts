// Signing in and out through the screens.
import { expect, PERSONAS, test } from './support';
import { enterCode, enterWrongCodes, submitPhone, waitForCodeScreen } from './support/signIn';

const NEW_PHONE = '+9647701234567';

function toArabicIndicDigits(text: string): string {
  return text.replace(/\d/g, digit => '٠١٢٣٤٥٦٧٨٩'[Number(digit)]!);
}

test('a new rider signs in with Arabic-Indic digits and completes the profile', async ({
  openApp,
  server,
}) => {
  const page = await openApp();

  await submitPhone(page, '٠٧٧٠١٢٣٤٥٦٧');
  await waitForCodeScreen(page);
  await enterCode(page, toArabicIndicDigits(await server.getSmsCode(NEW_PHONE)));
  await page.getByRole('textbox', { name: 'الاسم الكامل' }).fill('نور الهدى كاظم');
  await page.getByRole('radio', { name: 'طالب جامعي' }).click();
  await page.getByRole('button', { name: 'ابدأ' }).click();

  await expect(page.getByRole('heading', { name: 'صباح الخير، نور' })).toBeVisible();
});

test('a staff account signs in to the staff tabs', async ({ openApp, server }) => {
  const page = await openApp();

  await submitPhone(page, PERSONAS.staff);
  await waitForCodeScreen(page);
  await enterCode(page, await server.getSmsCode('staff'));

  await expect(page.getByRole('tab', { name: 'الطوارئ' })).toBeVisible();
});

test('a refused number is explained and stays in the field', async ({ openApp }) => {
  const page = await openApp();

  await submitPhone(page, '+44 7400 123456');

  await expect(page.getByText('نقبل أرقام الهواتف العراقية فقط.')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'رقم الهاتف' })).toHaveValue('+44 7400 123456');
});

test('a failed SMS can be retried', async ({ openApp, server }) => {
  await server.setFaults({ sms: true });
  const page = await openApp();
  await submitPhone(page, NEW_PHONE);
  await expect(page.getByText('تعذّر إرسال الرسالة النصية')).toBeVisible();

  await server.setFaults({ sms: false });
  await page.getByRole('button', { name: 'أعد المحاولة' }).click();

  await expect(page.getByRole('heading', { name: 'أدخل رمز الدخول' })).toBeVisible();
});

test('five wrong codes lock the number for ten minutes', async ({ openApp, server }) => {
  const page = await openApp();
  await submitPhone(page, NEW_PHONE);
  await waitForCodeScreen(page);

  await enterWrongCodes(page, await server.getSmsCode(NEW_PHONE), 5);

  await expect(page.getByText(/خمس محاولات خاطئة. حاول بعد 10 دقائق/)).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'رمز الدخول' })).not.toBeEditable();
});

test('signing out on one phone sends the other to sign-in with an explanation', async ({
  openApp,
}) => {
  const otherPhone = await openApp('newRider');
  const page = await openApp('newRider');

  await page.getByRole('tab', { name: 'حسابي' }).click();
  await page.getByRole('button', { name: 'تسجيل الخروج' }).click();
  await page.getByRole('button', { name: 'نعم، سجّل خروجي' }).click();

  await expect(otherPhone.getByText('انتهت جلستك على هذا الهاتف')).toBeVisible();
  await expect(page.getByRole('button', { name: 'أرسل الرمز' })).toBeVisible();
  await expect(page.getByText('انتهت جلستك على هذا الهاتف')).toBeHidden();
});

test('an edited name shows on the Account screen', async ({ openApp }) => {
  const page = await openApp('activeRider');
  await page.getByRole('tab', { name: 'حسابي' }).click();

  await page.getByRole('button', { name: 'تعديل بياناتي' }).click();
  await page.getByRole('textbox', { name: 'الاسم الكامل' }).fill('زهراء علي حسن');
  await page.getByRole('button', { name: 'حفظ' }).click();

  await expect(page.getByText('زهراء علي حسن')).toBeVisible();
});

test('leaving a changed form asks first', async ({ openApp }) => {
  const page = await openApp('activeRider');
  await page.getByRole('tab', { name: 'حسابي' }).click();
  await page.getByRole('button', { name: 'تعديل بياناتي' }).click();
  await page.getByRole('textbox', { name: 'الاسم الكامل' }).fill('زهراء علي حسن');

  await page.getByRole('button', { name: 'رجوع' }).click();
  await page.getByRole('button', { name: 'اخرج دون حفظ' }).click();

  await expect(page.getByText('زهراء علي', { exact: true })).toBeVisible();
});
