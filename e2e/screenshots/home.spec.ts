// Screenshots of the rider's Home in each state, and of the Schedule screens.
import { capture, expect, type Page, test, updateDevice } from '../support';
import { DemoTrip } from '../support/demoTrip';
import { openEmergencyScreen, raiseEmergency } from '../support/emergencies';
import { openSchedule, pickHour } from '../support/schedule';

const HOME_STATES = [
  ['newRider', 'new', 'لا اشتراك بعد'],
  ['submittedRider', 'submitted', 'استلمنا طلبك'],
  ['underReviewRider', 'under-review', 'نبحث لك عن مقعد'],
  ['awaitingPaymentRider', 'awaiting-payment', 'مقعدك جاهز'],
  ['rejectedRider', 'rejected', 'تعذّر قبول طلبك'],
  ['startsLaterRider', 'starts-later', 'أول رحلاتك'],
  ['activeRider', 'active', 'صعودك 7:18 ص'],
  ['renewalDueRider', 'renewal-due', 'آخر يوم للتجديد'],
  ['expiredRider', 'expired', 'كيف كان شهرك؟'],
  ['nightShiftRider', 'night-shift', 'أسبوعك'],
] as const;

async function captureWithText(page: Page, name: string, text: string | RegExp): Promise<void> {
  await expect(page.getByText(text).first()).toBeVisible();
  await capture(page, name);
}

for (const [persona, name, text] of HOME_STATES) {
  test(`home ${name}`, async ({ openApp }) => {
    await captureWithText(await openApp(persona), `home-${name}`, text);
  });
}

test('home during and after the trip', async ({ openApp, server }) => {
  const trip = await DemoTrip.load(server);
  await trip.start();
  await trip.moveVehicle(trip.pickups[0]!);
  const page = await openApp('activeRider');
  await captureWithText(page, 'home-running', /يصل خلال/);

  await trip.end();
  await page.getByRole('button', { name: 'لن أركب', exact: true }).click();
  await page.getByRole('button', { name: 'رحلة العودة: لن أركب' }).click();
  await captureWithText(page, 'home-day-over', 'لا رحلات أخرى اليوم');
});

test('home after the driver arrived, and after a no-show', async ({ openApp, server }) => {
  const trip = await DemoTrip.load(server);
  await trip.start();
  await trip.markPickup('arrived');
  const page = await openApp('activeRider');
  await captureWithText(page, 'home-arrived', 'وصل سائقك');
  await server.setClock('2027-01-10T07:20:00+03:00');
  await trip.markPickup('no_show');
  await captureWithText(page, 'home-no-show', 'فاتتك الرحلة');
});

test('home and sign-out with a queued report', async ({ openApp }) => {
  const page = await openApp('activeRider');
  await openEmergencyScreen(page);
  await updateDevice(page, { network: 'offline' });
  await raiseEmergency(page);
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await page.getByRole('button', { name: 'رجوع' }).click();
  await captureWithText(page, 'home-queued-report', 'عرض البلاغ');
  await page.getByRole('tab', { name: 'حسابي' }).click();
  await page.getByRole('button', { name: 'تسجيل الخروج' }).click();
  await captureWithText(page, 'sign-out-queued-report', 'لديك بلاغ طوارئ');
});

test('home with cards that push the Emergency tile out of view', async ({ openApp }) => {
  const page = await openApp('renewalDueRider');
  await openEmergencyScreen(page);
  await updateDevice(page, { network: 'offline' });
  await raiseEmergency(page);
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await page.getByRole('button', { name: 'رجوع' }).click();
  await captureWithText(page, 'home-overflowing', 'عرض البلاغ');
});

test('home with its whole week', async ({ openApp }) => {
  const page = await openApp('activeRider');
  await expect(page.getByText('أسبوعك')).toBeVisible();
  await capture(page, 'home-week', { isTall: true });
});

test('home offline', async ({ openApp }) => {
  const page = await openApp('activeRider');
  await expect(page.getByText('أسبوعك')).toBeVisible();
  await updateDevice(page, { network: 'offline' });
  await captureWithText(page, 'home-offline', 'أنت غير متصل');
});

test('home offline without a cache', async ({ openApp, context }) => {
  await context.route('**/home', route => route.abort());
  await captureWithText(await openApp('activeRider'), 'home-no-cache', 'سنحدّث الصفحة');
});

test('home loading', async ({ openApp, context }) => {
  await context.route('**/home', () => {});
  await captureWithText(await openApp('activeRider'), 'home-loading', 'صباح الخير');
});

test('schedule', async ({ openApp, server }) => {
  const rider = await server.signIn('activeRider');
  await rider.put('/schedule/days/2', {
    isEnabled: true,
    arrivalTime: '09:00',
    returnTime: '14:30',
  });
  await rider.post('/schedule/skips', { date: '2027-01-13', directions: ['to_dest', 'home'] });
  const page = await openApp('activeRider');
  await openSchedule(page);
  await capture(page, 'schedule', { isTall: true });

  await page.getByRole('button', { name: 'الاثنين 11 كانون الثاني' }).click();
  await captureWithText(page, 'skip-date', 'لن أركب طوال اليوم');
  await page.getByRole('button', { name: 'إغلاق' }).click();

  await page.getByRole('button', { name: 'تعديل الثلاثاء' }).click();
  await pickHour(page, 'وقت العودة', 7, 'صباحاً');
  await page.getByRole('button', { name: 'حفظ' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, 'schedule-day-invalid');
});

test('shift', async ({ openApp }) => {
  const page = await openApp('nightShiftRider');
  await openSchedule(page);
  await capture(page, 'schedule-shift', { isTall: true });
  await page.getByRole('button', { name: 'الاثنين 11 كانون الثاني' }).click();
  await captureWithText(page, 'skip-night', 'لن أركب طوال اليوم');
  await page.getByRole('button', { name: 'إغلاق' }).click();
  await page.getByRole('button', { name: 'مناوبتك' }).click();
  await captureWithText(page, 'shift-form', 'بداية المناوبة');
  await page.getByRole('button', { name: 'طبّق على كل الأيام' }).click();
  await captureWithText(page, 'shift-confirmation', 'استبدال جدولك كله؟');
});

test('schedule before a subscription', async ({ openApp }) => {
  const page = await openApp('newRider');
  await page.getByRole('tab', { name: 'جدولي' }).click();
  await captureWithText(page, 'schedule-empty', 'يظهر جدولك بعد الاشتراك');
});
