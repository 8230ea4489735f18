// Screenshots of staff's Today, trip list, map, trip and substitution screens.
import { capture, expect, type Page, test, updateDevice } from '../support';
import { DemoTrip } from '../support/demoTrip';
import { BUSY_MORNING, openStaffTrip, selectSubstitute } from '../support/staffToday';

async function captureWithText(page: Page, name: string, text: string | RegExp): Promise<void> {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await capture(page, name);
}

async function expandSheet(page: Page, heading: string): Promise<void> {
  const box = (await page.getByRole('heading', { name: heading }).boundingBox())!;
  await page.mouse.move(box.x + box.width / 2, box.y);
  await page.mouse.down();
  await page.mouse.move(box.x + box.width / 2, 20, { steps: 10 });
  await page.mouse.up();
}

test('today, the list and the map', async ({ openApp, server }) => {
  await server.reset({ now: BUSY_MORNING });
  const page = await openApp('staff');
  await captureWithText(page, 'today', 'لم تبدأ');
  await capture(page, 'today-whole', { isTall: true });

  await page.getByRole('button', { name: 'رحلات اليوم' }).click();
  await captureWithText(page, 'list', /^الكل \d+/);
  await page.getByRole('radio', { name: 'منتهية' }).click();
  await captureWithText(page, 'list-empty', 'لم تنتهِ أي رحلة بعد');

  await page.getByRole('button', { name: 'رجوع' }).click();
  await page.getByRole('button', { name: 'خريطة الرحلات' }).click();
  await captureWithText(page, 'map', /رحلات على الطريق/);
});

test('today on a new installation', async ({ openApp, server, context }) => {
  await server.reset({ now: '2027-01-15T11:00:00+03:00' });
  await context.route('**/staff/lines/counts', async route => {
    const counts = (await (await route.fetch()).json()) as object;
    await route.fulfill({ json: { ...counts, activeCount: 0, inactiveCount: 0 } });
  });
  const page = await openApp('staff');
  await captureWithText(page, 'today-setup', 'جهّز خطك الأول');
  await page.getByRole('button', { name: 'خريطة الرحلات' }).click();
  await captureWithText(page, 'map-empty', 'لا رحلات على الطريق');
});

test('today loading', async ({ openApp, context }) => {
  await context.route('**/staff/trips/counts', () => undefined);
  await captureWithText(await openApp('staff'), 'today-loading', 'الخطوط والمقاعد');
});

test('today error', async ({ openApp, context }) => {
  await context.route('**/staff/trips/counts', route => route.fulfill({ status: 429 }));
  await captureWithText(await openApp('staff'), 'today-error', 'تعذّر التحميل');
});

test('today offline', async ({ openApp }) => {
  const page = await openApp('staff');
  await expect(page.getByText('انقطع الموقع')).toBeVisible();
  await updateDevice(page, { network: 'offline' });
  await captureWithText(page, 'today-offline', 'أنت غير متصل');
});

test('a running trip', async ({ openApp, server }) => {
  const trip = await DemoTrip.load(server);
  await trip.start();
  await server.setClock('2027-01-10T07:10:00+03:00');
  await trip.markPickup('boarded', trip.pickups[0]);
  await trip.markPickup('arrived', trip.pickups[1]);
  await trip.moveVehicle(trip.pickups[1]!);
  const page = await openApp('staff');
  await openStaffTrip(page);
  await captureWithText(page, 'trip-running', 'صعد 1 من 8');
  await expandSheet(page, 'الركاب بترتيب الصعود');
  await captureWithText(page, 'trip-timeline', 'زهراء علي');

  await page.getByRole('button', { name: 'إنهاء الرحلة' }).click();
  await captureWithText(page, 'trip-finish', 'إنهاء هذه الرحلة؟');
  await page.getByRole('button', { name: 'أنهِ الرحلة' }).click();
  await page.getByRole('button', { name: 'إعادة فتح الرحلة' }).click();
  await captureWithText(page, 'trip-reopen', 'إعادة فتح الرحلة؟');
});

test('a stale trip and its cancellation', async ({ openApp, server }) => {
  await server.reset({ now: BUSY_MORNING });
  const page = await openApp('staff');
  await openStaffTrip(page, 'زيونة ← جامعة النهرين');
  await captureWithText(page, 'trip-stale', 'لا يرسل هاتف السائق موقعه');

  await page.getByRole('button', { name: 'إلغاء الرحلة' }).click();
  await page.getByRole('button', { name: 'ألغِ الرحلة' }).click();
  await captureWithText(page, 'trip-cancel', 'اكتب السبب ليعرفه الركاب.');
  await page.getByRole('textbox', { name: 'السبب' }).fill('عطل في المركبة ولا بديل');
  await page.getByRole('button', { name: 'ألغِ الرحلة' }).click();
  await captureWithText(page, 'trip-cancelled', 'ألغاها فريق العمليات');
});

test('an unstarted trip and its substitution', async ({ openApp, server }) => {
  await server.reset({ now: BUSY_MORNING });
  const page = await openApp('staff');
  await openStaffTrip(page);
  await captureWithText(page, 'trip-not-started', 'فات موعدها');

  await page.getByRole('button', { name: 'تعيين بديل' }).click();
  await captureWithText(page, 'substitution', 'ورحلة العودة أيضاً');
  await selectSubstitute(page, 'السائق', 'باسم نوري');
  await page.getByRole('button', { name: 'عيّن وأبلغ الركاب' }).click();
  await captureWithText(page, 'substitution-busy', 'رحلة أخرى في الوقت نفسه');
  await page.getByRole('button', { name: 'المركبة:' }).click();
  await captureWithText(page, 'substitution-vehicles', /كيا كرنفال/);
});
