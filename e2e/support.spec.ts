// Support threads between a rider and staff.
import { expect, type Page, test, updateDevice } from './support';

async function sendMessage(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'نص الرسالة' }).fill(text);
  await page.getByRole('button', { name: 'إرسال', exact: true }).click();
}

function findMessage(page: Page, text: string) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

async function openDemoThread(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'الدعم' }).click();
  await page.getByRole('button', { name: 'تغيير نقطة الصعود' }).click();
  await expect(page.getByRole('textbox', { name: 'نص الرسالة' })).toBeVisible();
}

test('a rider opens a thread, staff reply and close it, and a new message reopens it', async ({
  openApp,
}) => {
  const staff = await openApp('staff');
  await staff.getByRole('tab', { name: 'الدعم' }).click();
  const rider = await openApp('activeRider');
  await rider.getByRole('button', { name: 'الدعم' }).click();
  await rider.getByRole('button', { name: 'رسالة جديدة' }).click();
  await rider.getByRole('radio', { name: 'شكوى' }).click();
  await rider.getByRole('textbox', { name: 'الموضوع' }).fill('الباب لا يُغلق');
  await rider.getByRole('textbox', { name: 'التفاصيل' }).fill('الباب الجانبي يهتز أثناء السير');
  await rider.getByRole('button', { name: 'إرسال' }).click();

  await staff.getByRole('button', { name: 'الباب لا يُغلق' }).click();
  await expect(staff.getByText('مقعد 4')).toBeVisible();
  await sendMessage(staff, 'سنصلحه اليوم');
  await expect(findMessage(rider, 'سنصلحه اليوم')).toBeVisible();

  await staff.getByRole('button', { name: 'إغلاق' }).click();
  await expect(rider.getByText('أغلق الفريق هذه المحادثة')).toBeVisible();

  await sendMessage(rider, 'ما زال يهتز');
  await expect(findMessage(staff, 'ما زال يهتز')).toBeVisible();
  await expect(staff.getByText('شكوى · بانتظار الرد')).toBeVisible();
});

test('reading a thread clears its unread count', async ({ openApp }) => {
  const rider = await openApp('activeRider');
  await expect(rider.getByRole('button', { name: 'الدعم: 1' })).toBeVisible();

  await openDemoThread(rider);
  await rider.getByRole('button', { name: 'رجوع' }).click();

  await expect(rider.getByRole('button', { name: 'رسالة جديدة' })).toBeVisible();
  await expect(rider.getByRole('img', { name: 'رسائل غير مقروءة' })).toBeHidden();
});

test('a failed message is sent by its retry button', async ({ openApp }) => {
  const rider = await openApp('activeRider');
  await openDemoThread(rider);
  await rider.route('**/messages', route => route.fulfill({ status: 503 }), { times: 1 });

  await sendMessage(rider, 'شكراً لكم');
  await rider.getByRole('button', { name: 'لم تُرسل' }).click();

  await expect(rider.getByText('سؤال · بانتظار الرد')).toBeVisible();
  await expect(findMessage(rider, 'شكراً لكم')).toHaveCount(1);
});

test('an offline message is blocked and stays in the composer', async ({ openApp }) => {
  const rider = await openApp('activeRider');
  await openDemoThread(rider);
  await updateDevice(rider, { network: 'offline' });

  await sendMessage(rider, 'شكراً لكم');

  await expect(findMessage(rider, 'لا يوجد اتصال')).toBeVisible();
  await expect(rider.getByRole('textbox', { name: 'نص الرسالة' })).toHaveValue('شكراً لكم');
});
