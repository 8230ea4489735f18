// Requesting a seat and the staff's review of the request.
import { expect, tapNotification, test } from './support';
import {
  assignSeat,
  enterRoute,
  fetchLatestRequest,
  fetchSeatStatus,
  FIRST_LINE,
  openLatestRequest,
  openMyRequests,
  openNewRequest,
  openReview,
  payAtGateway,
  pickPlace,
  SECOND_LINE,
} from './support/booking';
import { getButton, getHeading, getVisibleText } from './support/locators';
import { pickHour } from './support/schedule';
import { enterCode, submitPhone, waitForCodeScreen } from './support/signIn';

const NEW_PHONE = '+9647701234567';

test('a new rider signs in, requests a seat, gets one, pays and sees it on Home', async ({
  openApp,
  server,
}) => {
  const rider = await openApp();
  await submitPhone(rider, NEW_PHONE);
  await waitForCodeScreen(rider);
  await enterCode(rider, await server.getSmsCode(NEW_PHONE));
  await rider.getByRole('textbox', { name: 'الاسم الكامل' }).fill('نور الهدى كاظم');
  await rider.getByRole('radio', { name: 'طالب جامعي' }).click();
  await getButton(rider, 'ابدأ').click();
  await getButton(rider, 'طلب جديد').click();
  await enterRoute(rider);
  await getButton(rider, 'أرسل الطلب').click();
  await expect(getHeading(rider, 'طلباتي')).toBeVisible();

  const staff = await openApp('staff');
  await openReview(staff, 'نور الهدى كاظم');
  await assignSeat(staff, FIRST_LINE, 7);

  await rider.bringToFront();
  await tapNotification(rider);
  await payAtGateway(rider);
  await getButton(rider, 'إلى الرئيسية').click();

  await expect(getButton(rider, /اشتراكك الشهري/)).toContainText(
    new RegExp(`${FIRST_LINE}.*مقعدك7`),
  );
});

test('acceptance 02: a return before the arrival shows an error and saves nothing', async ({
  openApp,
  server,
}) => {
  const rider = await openApp('newRider');
  await openNewRequest(rider);
  await enterRoute(rider);
  await pickHour(rider, 'وقت العودة', 7, 'صباحاً');

  await getButton(rider, 'أرسل الطلب').click();

  await expect(getVisibleText(rider, 'وقت العودة يجب أن يكون بعد وقت الوصول.')).toBeVisible();
  expect(await fetchLatestRequest(server, 'newRider')).toBeUndefined();
});

test('a night shift is accepted with the next-day switch', async ({ openApp, server }) => {
  const rider = await openApp('newRider');
  await openNewRequest(rider);
  await enterRoute(rider);
  await rider.getByRole('radio', { name: 'مناوبة' }).click();
  await pickHour(rider, 'بداية المناوبة', 8, 'مساءً');
  await pickHour(rider, 'نهاية المناوبة', 8, 'صباحاً');
  await rider.getByRole('switch', { name: 'ينتهي في اليوم التالي' }).click();

  await getButton(rider, 'أرسل الطلب').click();

  await expect(getHeading(rider, 'طلباتي')).toBeVisible();
  expect(await fetchLatestRequest(server, 'newRider')).toMatchObject({
    scheduleMode: 'shift',
    arrivalTime: '20:00',
    returnTime: '08:00',
    endsNextDay: true,
  });
});

test('a typed neighbourhood takes its pin from the dragged map', async ({ openApp }) => {
  const rider = await openApp('newRider');
  await openNewRequest(rider);
  await rider.getByRole('textbox', { name: 'المنطقة' }).fill('حي الأطباء');
  await getButton(rider, 'أكّد نقطة الانطلاق').click();
  await expect(rider.getByRole('alert')).toContainText('حرّك الخريطة');

  const map = rider.getByTestId('map');
  await map.dragTo(map, { targetPosition: { x: 60, y: 120 }, steps: 5 });
  await expect(rider.getByRole('alert')).toBeHidden();
  await getButton(rider, 'أكّد نقطة الانطلاق').click();

  await expect(getHeading(rider, 'إلى أين تذهب؟')).toBeVisible();
});

test('the back button returns one step, then asks before discarding', async ({ openApp }) => {
  const rider = await openApp('newRider');
  await openNewRequest(rider);
  await pickPlace(rider, 'المنصور');
  await getButton(rider, 'أكّد نقطة الانطلاق').click();
  await getHeading(rider, 'إلى أين تذهب؟').waitFor();

  await rider.keyboard.press('Escape');
  await expect(rider.getByRole('textbox', { name: 'المنطقة' })).toHaveValue('المنصور');
  await getButton(rider, 'رجوع').click();

  await expect(rider.getByRole('dialog', { name: 'الخروج دون حفظ؟' })).toBeVisible();
});

test('a paid rider is told from when a new request is possible', async ({ openApp }) => {
  const rider = await openApp('activeRider');

  await openNewRequest(rider);

  await expect(getVisibleText(rider, 'يمكنك طلب خط جديد من 14 كانون الثاني')).toBeVisible();
  await expect(getButton(rider, 'راسل الدعم')).toBeVisible();
});

test('acceptance 03: assigning seat 4 pushes the rider and shows awaiting payment', async ({
  openApp,
  server,
}) => {
  const rider = await openApp('submittedRider');
  await openMyRequests(rider);
  const staff = await openApp('staff');
  await openReview(staff, 'فاطمة محمد');

  await assignSeat(staff, SECOND_LINE, 4);

  await expect(getButton(rider, FIRST_LINE)).toContainText('بانتظار الدفع');
  expect(await server.listPushes('submittedRider')).toMatchObject([
    { type: 'seat_assigned', payload: { payload: { seatNumber: 4, lineName: SECOND_LINE } } },
  ]);
});

test('a seat that another staff member takes is deselected', async ({ openApp, server }) => {
  const staff = await openApp('staff');
  await openReview(staff, 'فاطمة محمد');
  await staff.getByRole('radio', { name: 'مقعد 7: شاغر' }).click();
  const { id, start } = await fetchLatestRequest(server, 'underReviewRider');
  const otherStaff = await server.signIn('staff');

  const body = { lineId: 1, seatNumber: 7, pickup: start, pickupTime: '07:10' };
  await otherStaff.post(`/staff/requests/${id}/assign`, body);

  await expect(staff.getByRole('radio', { name: 'مقعد 7: محجوز' })).toBeVisible();
  await expect(getButton(staff, 'اختر مقعداً')).toBeDisabled();
});

test('staff assign a seat on a line that they found by search', async ({ openApp, server }) => {
  const staff = await openApp('staff');
  await openReview(staff, 'فاطمة محمد');
  await getButton(staff, 'خطوط أخرى').click();
  await staff.getByRole('searchbox').fill('الكاظميه');
  await expect(staff.getByRole('dialog').getByRole('radio')).toHaveCount(1);
  await staff.getByRole('dialog').getByRole('radio').click();
  await staff.getByRole('dialog').waitFor({ state: 'hidden' });
  await staff.getByRole('textbox', { name: 'أقرب نقطة دالّة' }).fill('أمام المخبز');

  await assignSeat(staff, 'الكاظمية', 4);

  expect((await fetchLatestRequest(server, 'submittedRider')).assignment).toMatchObject({
    line: { neighbourhood: 'الكاظمية' },
    pickup: { note: 'أمام المخبز' },
  });
});

test('the rider reads the reason of a rejection', async ({ openApp }) => {
  const staff = await openApp('staff');
  await openReview(staff, 'فاطمة محمد');
  await getButton(staff, 'رفض').click();
  await staff.getByRole('textbox', { name: 'سبب الرفض' }).fill('لا خط في هذا الوقت');
  await getButton(staff, 'ارفض الطلب').click();
  await getHeading(staff, 'الطلبات').waitFor();

  const rider = await openApp('submittedRider');
  await openLatestRequest(rider);

  await expect(getVisibleText(rider, 'لا خط في هذا الوقت')).toBeVisible();
});

test('cancelling a request frees its held seat', async ({ openApp, server }) => {
  const rider = await openApp('awaitingPaymentRider');
  await openLatestRequest(rider);

  await getButton(rider, 'إلغاء الطلب').click();
  await getButton(rider, 'نعم، ألغِ الطلب').click();

  await expect(rider.getByRole('listitem').last()).toContainText('ألغيت الطلب');
  expect(await fetchSeatStatus(server, FIRST_LINE, 9)).toBe('free');
});
