// Screenshots of Pay, Checkout, Subscription and Receipt.
import { capture, expect, test } from '../support';
import {
  fetchLatestRequest,
  getGatewayButton,
  openGateway,
  openNewRequest,
  openPay,
  openSubscription,
  payAtGateway,
} from '../support/booking';
import { getButton, getHeading, getVisibleText } from '../support/locators';

test('pay and succeed', async ({ openApp }) => {
  const page = await openApp('awaitingPaymentRider');
  await openPay(page);
  await page.getByRole('radio', { name: '12 كانون الثاني' }).click();
  await page.getByRole('checkbox').click();
  await capture(page, 'pay');
  await getButton(page, /^ادفع/).click();
  await getGatewayButton(page, 'إتمام الدفع').waitFor();
  await capture(page, 'gateway');
  await getGatewayButton(page, 'إتمام الدفع').click();
  await expect(getHeading(page, 'تم الدفع، المقعد لك')).toBeVisible();
  await capture(page, 'success');
});

test('pay across two months and fail', async ({ openApp, server }) => {
  await server.reset({ now: '2027-01-25T09:00:00+03:00' });
  const page = await openApp('awaitingPaymentRider');
  await openPay(page);
  await capture(page, 'pay-two-months');
  await openGateway(page);
  await getGatewayButton(page, 'رفض البطاقة').click();
  await expect(getHeading(page, 'لم يتم الدفع')).toBeVisible();
  await capture(page, 'failure');
});

test('return without a result', async ({ openApp, context }) => {
  await context.clock.install();
  const page = await openApp('awaitingPaymentRider');
  await openPay(page);
  await openGateway(page);
  await getGatewayButton(page, 'العودة إلى مقعدي').click();
  await expect(getHeading(page, 'نتأكد من الدفع')).toBeVisible();
  await capture(page, 'confirming');
  await context.clock.fastForward(60_000);
  await expect(getHeading(page, 'ما زلنا نتأكد من الدفع')).toBeVisible();
  await capture(page, 'still-confirming');
  await getButton(page, 'رجوع').click();
  await getButton(page, /^ادفع/).click();
  await expect(getButton(page, 'أكمل دفع')).toBeVisible();
  await capture(page, 'pay-open-session');
});

test('pay after the hold', async ({ openApp, server }) => {
  await server.setClock('2027-01-13T09:00:00+03:00');
  const page = await openApp('awaitingPaymentRider');
  await page.getByRole('tab', { name: 'طلباتي' }).click();
  await getButton(page, /←/).click();
  await getButton(page, /^ادفع/).click();
  await expect(getVisibleText(page, 'انتهت مهلة حجز المقعد')).toBeVisible();
  await capture(page, 'pay-unavailable');
});

test('payment that is flagged for a refund', async ({ openApp, server }) => {
  const page = await openApp('awaitingPaymentRider');
  await openPay(page);
  await openGateway(page);
  const gatewayPath = await page.locator('iframe').getAttribute('src');
  const { id } = await fetchLatestRequest(server, 'awaitingPaymentRider');
  await (await server.signIn('awaitingPaymentRider')).post(`/requests/${id}/cancel`);
  await expect(getHeading(page, 'انتهت مهلة الدفع')).toBeVisible();
  await capture(page, 'expired');
  await page.request.post(gatewayPath!, { form: { decision: 'succeed' } });
  await expect(getVisibleText(page, 'وصل الدفع بعد إغلاق الطلب')).toBeVisible();
  await capture(page, 'refund');
});

test('subscription and receipt', async ({ openApp }) => {
  const page = await openApp('activeRider');
  await openSubscription(page);
  await capture(page, 'subscription');
  await getButton(page, /75,000/)
    .first()
    .click();
  await expect(getVisibleText(page, /^رقم العملية$/)).toBeVisible();
  await capture(page, 'receipt');
});

test('new request during a renewal session', async ({ openApp }) => {
  const page = await openApp('renewalDueRider');
  await openSubscription(page);
  await getButton(page, 'جدّد الاشتراك').click();
  await openGateway(page);
  await page.reload();
  await openNewRequest(page);
  await expect(getHeading(page, 'دفع التجديد لم يكتمل')).toBeVisible();
  await capture(page, 'new-request-blocked');
});

test('gateway page that fails to load', async ({ openApp, context }) => {
  await context.route('**/dev/gateway/*', route => route.abort());
  const page = await openApp('awaitingPaymentRider');
  await openPay(page);
  await page.getByRole('checkbox').click();
  await getButton(page, /^ادفع/).click();
  await expect(getVisibleText(page, 'تعذّر فتح صفحة الدفع')).toBeVisible();
  await capture(page, 'gateway-error');
});

test('renewal and leaving', async ({ openApp }) => {
  const page = await openApp('renewalDueRider');
  await openSubscription(page);
  await capture(page, 'subscription-renewal-due');
  await getButton(page, 'جدّد الاشتراك').click();
  await page.getByRole('checkbox').waitFor();
  await capture(page, 'pay-renewal');
  await payAtGateway(page);
  await getButton(page, 'رجوع').click();
  await getButton(page, 'ترك الخط').click();
  await expect(page.getByRole('dialog').getByText(/^تخسر/)).toHaveCount(2);
  await capture(page, 'leave');
});

for (const login of ['startsLaterRider', 'expiredRider'] as const) {
  test(`subscription of ${login}`, async ({ openApp }) => {
    const page = await openApp(login);
    await openSubscription(page);
    await expect(getButton(page, /مدفوع/)).toBeVisible();
    await capture(page, `subscription-${login}`);
  });
}
