// Screenshots of sign-in, the Account tab and the notification list.
import { capture, expect, test } from '../support';
import { enterCode, enterWrongCodes, submitPhone, waitForCodeScreen } from '../support/signIn';

const NEW_PHONE = '+9647701234567';

const NOTIFICATIONS = [
  ['driver_near', { tripId: 1, etaMinutes: 3 }, '2027-01-10T06:58:00+03:00', false],
  [
    'trip_substituted',
    { tripId: 1, personName: 'سجاد عادل', plate: '11 A 12345' },
    '2027-01-10T06:20:00+03:00',
    false,
  ],
  [
    'announcement',
    { text: 'جسر الجادرية مغلق صباح الاثنين، فننطلق أبكر بعشر دقائق.' },
    '2027-01-09T18:00:00+03:00',
    true,
  ],
  [
    'seat_assigned',
    {
      requestId: 1,
      lineName: 'المنصور ← جامعة بغداد',
      seatNumber: 4,
      deadline: '2026-12-29T09:05:00+03:00',
    },
    '2026-12-26T09:05:00+03:00',
    true,
  ],
] as const;

test('sign-in', async ({ openApp, server }) => {
  const page = await openApp();
  await expect(page.getByText('مقعدك باسمك، كل يوم')).toBeVisible();
  await capture(page, 'sign-in');

  await server.setFaults({ sms: true });
  await submitPhone(page, '0770 123 4567');
  await expect(page.getByText('تعذّر إرسال الرسالة النصية')).toBeVisible();
  await capture(page, 'sign-in-sms-failure');

  await server.setFaults({ sms: false });
  await page.getByRole('button', { name: 'أعد المحاولة' }).click();
  await page.getByRole('textbox', { name: 'رمز الدخول' }).fill('482');
  await capture(page, 'code');

  await enterCode(page, await server.getSmsCode(NEW_PHONE));
  await page.getByRole('button', { name: 'ابدأ' }).click();
  await expect(page.getByText('أدخل اسمك الكامل.')).toBeVisible();
  await capture(page, 'complete-profile');
});

test('wrong codes', async ({ openApp, server }) => {
  const page = await openApp();
  await submitPhone(page, NEW_PHONE);
  await waitForCodeScreen(page);
  const code = await server.getSmsCode(NEW_PHONE);

  await enterWrongCodes(page, code, 1);
  await capture(page, 'code-incorrect');
  await enterWrongCodes(page, code, 4);
  await capture(page, 'code-locked');
});

test('revoked session', async ({ openApp, server }) => {
  const page = await openApp('newRider');
  await (await server.signIn('newRider')).post('/auth/sign-out');
  await expect(page.getByText('انتهت جلستك على هذا الهاتف')).toBeVisible();
  await capture(page, 'sign-in-revoked');
});

test('account', async ({ openApp, server }) => {
  const rider = await server.signIn('activeRider');
  await rider.put('/me', { fullName: 'زهراء علي عبد الحسين محمد الموسوي' });
  const page = await openApp('activeRider');
  await page.getByRole('tab', { name: 'حسابي' }).click();
  await capture(page, 'account');

  await page.getByRole('button', { name: 'تسجيل الخروج' }).click();
  await capture(page, 'sign-out');
  await page.getByRole('button', { name: 'تراجع' }).click();

  await page.getByRole('button', { name: 'تعديل بياناتي' }).click();
  await page.getByRole('radio', { name: 'موظف' }).click();
  await capture(page, 'edit-profile');
  await page.getByRole('button', { name: 'رجوع' }).click();
  await capture(page, 'unsaved-changes');
});

test('notifications', async ({ openApp, context }) => {
  const results = NOTIFICATIONS.map(([type, payload, createdAt, isRead], id) => ({
    id,
    type,
    payload,
    createdAt,
    readAt: isRead ? createdAt : null,
  }));
  await context.route('**/notifications?*', route =>
    route.fulfill({ json: { results, nextOffset: null } }),
  );
  await context.route('**/notifications/unread-count', route =>
    route.fulfill({ json: { unreadCount: 2 } }),
  );
  const page = await openApp('activeRider');
  await page.getByRole('button', { name: 'الإشعارات' }).click();
  await expect(page.getByText('سائقك يقترب')).toBeVisible();
  await capture(page, 'notifications');
});

test('no notifications', async ({ openApp }) => {
  const page = await openApp('newRider');
  await page.getByRole('button', { name: 'الإشعارات' }).click();
  await expect(page.getByText('لا إشعارات بعد')).toBeVisible();
  await capture(page, 'notifications-empty');
});
