// Screenshots of New request, My requests and Request detail.
import { capture, expect, test } from '../support';
import {
  enterRoute,
  openLatestRequest,
  openMyRequests,
  openNewRequest,
  pickPlace,
} from '../support/booking';
import { getButton, getHeading, getVisibleText } from '../support/locators';
import { pickHour } from '../support/schedule';

test('new request: places', async ({ openApp }) => {
  const page = await openApp('newRider');
  await openMyRequests(page);
  await expect(getHeading(page, 'لا طلبات بعد')).toBeVisible();
  await capture(page, 'list-empty');
  await getButton(page, 'طلب جديد').click();
  await getButton(page, 'أكّد نقطة الانطلاق').click();
  await expect(page.getByRole('alert')).toHaveCount(2);
  await capture(page, 'new-start-errors');
  await pickPlace(page, 'المنصور');
  await capture(page, 'new-start');
  await getButton(page, 'أكّد نقطة الانطلاق').click();
  await expect(getHeading(page, 'إلى أين تذهب؟')).toBeVisible();
  await capture(page, 'new-destination');
});

test('new request: times', async ({ openApp }) => {
  const page = await openApp('newRider');
  await openNewRequest(page);
  await enterRoute(page);
  await capture(page, 'new-times');
  await page.getByRole('radio', { name: 'مناوبة' }).click();
  await pickHour(page, 'بداية المناوبة', 8, 'مساءً');
  await getButton(page, 'أرسل الطلب').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, 'new-shift-error');
});

for (const [login, heading] of [
  ['activeRider', 'اشتراكك ما زال سارياً'],
  ['submittedRider', 'لديك طلب مفتوح'],
] as const) {
  test(`new request: blocked for ${login}`, async ({ openApp }) => {
    const page = await openApp(login);
    await openNewRequest(page);
    await expect(getHeading(page, heading)).toBeVisible();
    await capture(page, `new-blocked-${login}`);
  });
}

test('my requests', async ({ openApp }) => {
  const page = await openApp('rejectedRider');
  await openNewRequest(page);
  await enterRoute(page, 'بغداد الجديدة');
  await getButton(page, 'أرسل الطلب').click();
  await expect(getButton(page, /←/)).toHaveCount(2);
  await capture(page, 'list');
});

test('my requests: error', async ({ openApp, context }) => {
  await context.route('**/requests?*', route => route.fulfill({ status: 503 }));
  const page = await openApp('submittedRider');
  await openMyRequests(page);
  await expect(getHeading(page, 'تعذّر التحميل')).toBeVisible();
  await capture(page, 'list-error');
});

for (const login of ['underReviewRider', 'activeRider', 'expiredRider', 'rejectedRider'] as const) {
  test(`request detail of ${login}`, async ({ openApp }) => {
    const page = await openApp(login);
    await openLatestRequest(page);
    await capture(page, `detail-${login}`);
  });
}

test('request detail: held, cancelling and released', async ({ openApp, server }) => {
  const page = await openApp('awaitingPaymentRider');
  await openLatestRequest(page);
  await capture(page, 'detail-held');
  await getButton(page, 'إلغاء الطلب').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture(page, 'detail-cancel');
  await getButton(page, 'تراجع').click();
  await server.setClock('2027-01-13T09:00:00+03:00');
  await server.runPeriodicTasks();
  await expect(getVisibleText(page, 'أُتيح المقعد لغيرك')).toBeVisible();
  await capture(page, 'detail-released');
});
