// The rider's Home before and during a subscription.
import { expect, type Page, test, updateDevice } from './support';
import { emulateSmallPhone } from './support/capture';
import { DemoTrip } from './support/demoTrip';
import { openEmergencyScreen, raiseEmergency } from './support/emergencies';
import { getButton, getExactButton } from './support/locators';

test('acceptance 01: a new rider sees the empty state with a New request button', async ({
  openApp,
}) => {
  const page = await openApp('newRider');

  await expect(page.getByText('لا اشتراك بعد')).toBeVisible();
  await page.getByRole('button', { name: 'طلب جديد' }).click();

  await expect(page.getByRole('button', { name: 'رجوع' })).toBeVisible();
});

test("the date is the city's, whatever the phone's time zone", async ({ openApp, server }) => {
  await server.setClock('2027-01-30T21:30:00Z');

  const page = await openApp('newRider');

  await expect(page.getByText('الأحد 31 كانون الثاني')).toBeVisible();
});

test("skipping today's ride home shows on the trip card", async ({ openApp }) => {
  const page = await openApp('activeRider');

  await page.getByRole('button', { name: 'لن أركب', exact: true }).click();
  await page.getByRole('button', { name: 'رحلة العودة: لن أركب' }).click();

  await expect(page.getByText('العودة اليوم · لن تركب')).toBeVisible();
});

test('a started trip shows its ETA without a reload', async ({ openApp, server }) => {
  const page = await openApp('activeRider');
  await expect(page.getByText('صعودك 7:18 ص')).toBeVisible();
  const trip = await DemoTrip.load(server);

  await trip.start();
  await trip.moveVehicle(trip.pickups[0]!);

  await expect(page.getByText(/يصل خلال/)).toBeVisible();
});

test('the countdown shows when the app opens after the driver arrived', async ({
  openApp,
  server,
}) => {
  const trip = await DemoTrip.load(server);
  await trip.start();
  await trip.markPickup('arrived');

  const page = await openApp('activeRider');

  await expect(page.getByRole('timer')).toBeVisible();
});

test('a cancelled trip opens its reason', async ({ openApp, server }) => {
  const trip = await DemoTrip.load(server);
  await (await server.signIn('staff')).post(`/staff/trips/${trip.id}/cancel`, { note: 'عطل' });
  const page = await openApp('activeRider');

  await page.getByRole('button', { name: 'التفاصيل' }).click();

  await expect(page.getByRole('heading', { name: 'أُلغيت الرحلة' })).toBeVisible();
});

test.describe('Emergency is visible without scrolling', () => {
  // The header's button precedes the tile.
  const expectEmergencyInViewport = (page: Page) =>
    expect(getExactButton(page, 'طوارئ').first()).toBeInViewport({ ratio: 1 });

  for (const [persona, loadedText] of [
    ['rejectedRider', 'تعذّر قبول طلبك'],
    ['awaitingPaymentRider', 'مقعدك جاهز'],
    ['activeRider', 'أسبوعك'],
  ] as const) {
    test(`for ${persona} on a small phone with large text`, async ({ openApp }) => {
      const page = await openApp(persona);
      await page.getByText(loadedText).waitFor();

      await emulateSmallPhone(page);

      await expectEmergencyInViewport(page);
    });
  }

  test('on a short phone whose cards push the tile out of view', async ({ openApp }) => {
    const page = await openApp('renewalDueRider');
    await page.getByText('آخر يوم للتجديد').waitFor();

    await page.setViewportSize({ width: 375, height: 667 });

    await expect(getExactButton(page, 'طوارئ').last()).not.toBeInViewport({ ratio: 1 });
    await expectEmergencyInViewport(page);
  });

  test('as the tile alone on a regular phone', async ({ openApp }) => {
    const page = await openApp('activeRider');
    await page.getByText('أسبوعك').waitFor();

    await expect(getExactButton(page, 'طوارئ')).toHaveText(['طوارئ']);
    await expectEmergencyInViewport(page);
  });
});

test("the header's Emergency button opens the report screen", async ({ openApp }) => {
  const page = await openApp('activeRider');
  await emulateSmallPhone(page);

  await openEmergencyScreen(page);

  await expect(getButton(page, 'أرسل بلاغ طوارئ')).toBeVisible();
});

test.describe('with a queued emergency report', () => {
  let page: Page;

  test.beforeEach(async ({ openApp }) => {
    page = await openApp('activeRider');
    await openEmergencyScreen(page);
    await updateDevice(page, { network: 'offline' });
    await raiseEmergency(page);
    await page.getByRole('dialog').waitFor({ state: 'hidden' });
    await page.getByRole('button', { name: 'رجوع' }).click();
  });

  test('Home leads back to the report', async () => {
    await page.getByRole('button', { name: 'عرض البلاغ' }).click();

    await expect(page.getByRole('heading', { name: 'لم يُرسل بعد' })).toBeVisible();
  });

  test('signing out warns that the report is unsent', async () => {
    await page.getByRole('tab', { name: 'حسابي' }).click();
    await page.getByRole('button', { name: 'تسجيل الخروج' }).click();

    await expect(page.getByRole('dialog')).toContainText('لديك بلاغ طوارئ لم يُرسل بعد');
  });
});
