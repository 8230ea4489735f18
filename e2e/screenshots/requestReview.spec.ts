// Screenshots of the staff's request queue and review.
import { capture, expect, test } from '../support';
import { openQueue, openReview } from '../support/booking';
import { getButton, getHeading, getVisibleText } from '../support/locators';

test('queues', async ({ openApp }) => {
  const page = await openApp('staff');
  await openQueue(page);
  await expect(getButton(page, 'يوسف خالد')).toBeVisible();
  await capture(page, 'queue');
  await page.getByRole('radio', { name: 'بانتظار الدفع' }).click();
  await expect(getButton(page, 'رقية سلمان')).toBeVisible();
  await capture(page, 'queue-awaiting-payment');
  await getButton(page, 'رقية سلمان').click();
  await expect(getVisibleText(page, 'رقم 9 من 11')).toBeVisible();
  await capture(page, 'review-held');
});

test('empty queue', async ({ openApp, context }) => {
  const json = { results: [], nextOffset: null };
  await context.route('**/staff/requests?*', route => route.fulfill({ json }));
  await context.route('**/staff/requests/counts', route =>
    route.fulfill({ json: { submittedCount: 0, waitingCount: 0, awaitingPaymentCount: 0 } }),
  );
  const page = await openApp('staff');
  await openQueue(page);
  await expect(getHeading(page, 'لا طلبات تنتظر')).toBeVisible();
  await capture(page, 'queue-empty');
});

test('review', async ({ openApp }) => {
  const page = await openApp('staff');
  await openReview(page, 'فاطمة محمد');
  await page.getByRole('radio', { name: 'مقعد 7: شاغر' }).click();
  await capture(page, 'review');
  await capture(page, 'review-whole', { isTall: true });
  await getButton(page, 'خطوط أخرى').click();
  await expect(page.getByRole('dialog').getByRole('radio')).toHaveCount(8);
  await capture(page, 'review-lines');
  await getButton(page, 'إغلاق').click();
  await getButton(page, 'رفض').click();
  await getButton(page, 'ارفض الطلب').click();
  await expect(getVisibleText(page, 'اكتب ما سيقرؤه الراكب')).toBeVisible();
  await capture(page, 'review-reject');
});

test('review without a free seat', async ({ openApp, context }) => {
  await context.route('**/staff/requests/*/lines*', route => route.fulfill({ json: [] }));
  const page = await openApp('staff');
  await openQueue(page);
  await getButton(page, 'يوسف خالد').click();
  await expect(getHeading(page, 'لا خط فيه مقعد شاغر')).toBeVisible();
  await capture(page, 'review-no-lines');
  await getButton(page, 'اترك ملاحظة').last().click();
  await page.getByRole('radio', { name: 'لا مقعد شاغراً الآن' }).click();
  await capture(page, 'review-note');
});
