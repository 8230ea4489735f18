// Paying for a seat, renewing it and leaving the line.
import type { PaymentPage, PaymentTerms } from '../packages/mobile/src/api/types.gen';
import { expect, test, waitForDeviceEvent } from './support';
import {
  fetchLatestRequest,
  fetchSeatStatus,
  FIRST_LINE,
  getGatewayButton,
  openGateway,
  openPay,
  openSubscription,
  payAtGateway,
} from './support/booking';
import { getButton, getHeading, getVisibleText } from './support/locators';

for (const [year, expected] of [
  [2027, 'الأحد 28 شباط'],
  [2028, 'الثلاثاء 29 شباط'],
] as const) {
  test(`acceptance 04: a start on 31 January ${year} ends on the last day of February`, async ({
    openApp,
    server,
  }) => {
    await server.reset({ now: `${year}-01-25T09:00:00+03:00` });
    const rider = await openApp('awaitingPaymentRider');
    await openPay(rider);

    await rider.getByRole('radio', { name: '31 كانون الثاني' }).click();

    await expect(getVisibleText(rider, /^ينتهي$/).locator('..')).toContainText(expected);
  });
}

test('the start days follow the city date, not the phone', async ({ openApp, server }) => {
  await server.reset({ now: '2027-01-30T21:30:00Z' });
  const rider = await openApp('awaitingPaymentRider');

  await openPay(rider);

  const offeredDays = rider.getByRole('radio', { disabled: false });
  await expect(offeredDays.first()).toHaveAccessibleName('الأحد 31 كانون الثاني');
  await expect(offeredDays.last()).toHaveAccessibleName('الأحد 14 شباط');
});

test('acceptance 05: Pay stays disabled until the notice is ticked', async ({ openApp }) => {
  const rider = await openApp('awaitingPaymentRider');
  await openPay(rider);
  await expect(getButton(rider, 'ادفع 75,000')).toBeDisabled();

  await rider.getByRole('checkbox', { name: 'لا يُسترد' }).click();

  await expect(getButton(rider, 'ادفع 75,000')).toBeEnabled();
});

test('acceptance 06: a gateway success activates the subscription on Home', async ({
  openApp,
  server,
}) => {
  const rider = await openApp('awaitingPaymentRider');
  await openPay(rider);

  await payAtGateway(rider);
  await getButton(rider, 'إلى الرئيسية').click();

  await expect(getButton(rider, /اشتراكك الشهري/)).toContainText(FIRST_LINE);
  const request = await fetchLatestRequest(server, 'awaitingPaymentRider');
  expect(request.subscriptionStatus).toBe('active');
});

test('acceptance 07: a declined payment stays pending and offers Retry', async ({
  openApp,
  server,
}) => {
  const rider = await openApp('awaitingPaymentRider');
  await openPay(rider);
  const { id } = await fetchLatestRequest(server, 'awaitingPaymentRider');
  const api = await server.signIn('awaitingPaymentRider');
  const fetchPendingId = async () =>
    (await api.put<PaymentTerms>(`/requests/${id}/pending-subscription`, {})).subscriptionId;
  const pendingId = await fetchPendingId();
  await openGateway(rider);

  await getGatewayButton(rider, 'رفض البطاقة').click();

  await expect(getHeading(rider, 'لم يتم الدفع')).toBeVisible();
  expect(await fetchPendingId()).toBe(pendingId);
  await getButton(rider, 'أعد المحاولة').click();
  await payAtGateway(rider);
  await expect(getHeading(rider, 'تم الدفع، المقعد لك')).toBeVisible();
});

test('Retry keeps the start day of the declined payment', async ({ openApp }) => {
  const rider = await openApp('awaitingPaymentRider');
  await openPay(rider);
  const startDay = rider.getByRole('radio', { name: 'الأحد 17 كانون الثاني' });
  await startDay.click();
  await openGateway(rider);
  await getGatewayButton(rider, 'رفض البطاقة').click();

  await getButton(rider, 'أعد المحاولة').click();

  await expect(startDay).toBeChecked();
});

test('Pay shows the pickup before the rider pays', async ({ openApp }) => {
  const rider = await openApp('awaitingPaymentRider');

  await getButton(rider, /^ادفع/).click();

  await expect(getVisibleText(rider, 'شارع 14 رمضان · 7:14 ص')).toBeVisible();
});

test("a bank app's link goes to the operating system", async ({ openApp }) => {
  const rider = await openApp('awaitingPaymentRider');
  await openPay(rider);
  await openGateway(rider);

  await getGatewayButton(rider, 'الدفع من تطبيق المصرف').click();

  expect((await waitForDeviceEvent(rider, 'openUrl')).url).toMatch(/^demobank:/);
});

test('a renewal keeps the seat after the old period expires', async ({ openApp, server }) => {
  const rider = await openApp('renewalDueRider');
  await openSubscription(rider);
  await getButton(rider, 'جدّد الاشتراك').click();
  await payAtGateway(rider);
  await expect(getVisibleText(rider, '14 كانون الثاني إلى 14 شباط')).toBeVisible();

  await server.setClock('2027-01-14T00:05:00+03:00');
  await server.runPeriodicTasks();
  await rider.reload();

  await expect(getButton(rider, /اشتراكك الشهري/)).toContainText(/مقعدك6.*ينتهي في 14 شباط/);
  expect(await fetchSeatStatus(server, FIRST_LINE, 6)).toBe('taken');
});

test('acceptance 12: leaving frees the seat, opens Rate month and reverses no payment', async ({
  openApp,
  server,
}) => {
  const api = await server.signIn('activeRider');
  const receipts = await api.get<PaymentPage>('/payments');
  const rider = await openApp('activeRider');
  await openSubscription(rider);
  await getButton(rider, 'ترك الخط').click();
  await expect(rider.getByRole('dialog')).toContainText('المبلغ المدفوع لا يُسترد');

  await getButton(rider, 'نعم، اترك الخط').click();

  await expect(getHeading(rider, 'قيّم شهرك')).toBeVisible();
  expect(await fetchSeatStatus(server, FIRST_LINE, 4)).toBe('free');
  expect(receipts.results[0]).toMatchObject({ status: 'succeeded', refundReason: null });
  expect(await api.get<PaymentPage>('/payments')).toEqual(receipts);
});
