// Screenshots of support threads for riders and staff.
import { capture, expect, test } from '../support';

test('first support thread', async ({ openApp }) => {
  const rider = await openApp('newRider');
  await rider.getByRole('button', { name: 'الدعم' }).click();
  await expect(rider.getByText('كيف نساعدك؟')).toBeVisible();
  await capture(rider, 'threads-empty');

  await rider.getByRole('button', { name: 'رسالة جديدة' }).click();
  await rider.getByRole('textbox', { name: 'الموضوع' }).fill('خط إلى الجامعة التكنولوجية');
  await rider.getByRole('button', { name: 'إرسال' }).click();
  await expect(rider.getByText('اكتب تفاصيل الرسالة')).toBeVisible();
  await capture(rider, 'new-thread');
});

test('rider threads and chat', async ({ openApp }) => {
  const rider = await openApp('activeRider');
  await rider.getByRole('button', { name: 'الدعم' }).click();
  await expect(rider.getByText('تغيير نقطة الصعود')).toBeVisible();
  await capture(rider, 'threads');

  await rider.getByRole('button', { name: 'الدوام في العطلة' }).click();
  await expect(rider.getByText('أغلق الفريق هذه المحادثة')).toBeVisible();
  await capture(rider, 'chat-closed');

  await rider.getByRole('button', { name: 'رجوع' }).click();
  await rider.getByRole('button', { name: 'تغيير نقطة الصعود' }).click();
  await rider.getByRole('textbox', { name: 'نص الرسالة' }).fill('شكراً لكم');
  await rider.route('**/messages', route => route.fulfill({ status: 503 }));
  await rider.getByRole('button', { name: 'إرسال' }).click();
  await expect(rider.getByText('لم تُرسل')).toBeVisible();
  await capture(rider, 'chat-failed-message');
});

test('rider threads that fail to load', async ({ openApp, context }) => {
  await context.route('**/support/threads?*', route => route.fulfill({ status: 503 }));
  const rider = await openApp('activeRider');
  await rider.getByRole('button', { name: 'الدعم' }).click();
  await expect(rider.getByRole('button', { name: 'أعد المحاولة' })).toBeVisible();
  await capture(rider, 'threads-error');
});

test('staff inbox and chat', async ({ openApp }) => {
  const staff = await openApp('staff');
  await staff.getByRole('tab', { name: 'الدعم' }).click();
  await expect(staff.getByText('التدفئة لا تعمل')).toBeVisible();
  await capture(staff, 'inbox');

  await staff.getByRole('radio', { name: 'تم الرد' }).click();
  await staff.getByRole('button', { name: 'تغيير نقطة الصعود' }).click();
  await expect(staff.getByText('مقابل أسواق الرواد')).toBeVisible();
  await capture(staff, 'staff-chat');

  await staff.getByRole('button', { name: 'رجوع' }).click();
  await staff.getByRole('radio', { name: 'شكوى' }).click();
  await expect(staff.getByText('لا محادثات هنا')).toBeVisible();
  await capture(staff, 'inbox-no-match');
});
