// Staff watch today's trips, and cancel, finish, reopen and substitute them.
import { expect, test, waitForDeviceEvent } from './support';
import { DemoTrip } from './support/demoTrip';
import { BUSY_MORNING, openStaffTrip, selectSubstitute } from './support/staffToday';
import { FIRST_LINE } from './support/booking';

test('a count tile filters the list', async ({ openApp, server }) => {
  await server.reset({ now: BUSY_MORNING });
  const page = await openApp('staff');
  await expect(page.getByRole('button', { name: FIRST_LINE })).toContainText('لم تبدأ');

  await page.getByRole('radio', { name: 'رحلات جارية' }).click();

  await expect(page.getByRole('button', { name: 'الدورة' })).toContainText('متأخرة');
  await expect(page.getByRole('button', { name: FIRST_LINE })).toBeHidden();
});

test('a trip leaves the exceptions when its driver starts it', async ({ openApp, server }) => {
  await server.reset({ now: BUSY_MORNING });
  const page = await openApp('staff');
  await expect(page.getByRole('button', { name: FIRST_LINE })).toBeVisible();

  await (await DemoTrip.load(server)).start();

  await expect(page.getByRole('button', { name: FIRST_LINE })).toBeHidden();
});

test('the timeline follows the driver', async ({ openApp, server }) => {
  const trip = await DemoTrip.load(server);
  await trip.start();
  const page = await openApp('staff');
  await openStaffTrip(page);

  await trip.markPickup('boarded');

  await expect(page.getByRole('listitem').filter({ hasText: 'زهراء علي' })).toContainText(
    'صعد 7:00 ص',
  );
});

test('staff call the driver', async ({ openApp }) => {
  const page = await openApp('staff');
  await openStaffTrip(page);

  await page.getByRole('button', { name: 'اتصال: حيدر كريم' }).click();

  expect(JSON.stringify(await waitForDeviceEvent(page, 'dial'))).toContain('+9647700000002');
});

test('a cancellation reaches the riders with its reason', async ({ openApp, server }) => {
  const page = await openApp('staff');
  await openStaffTrip(page);

  await page.getByRole('button', { name: 'إلغاء الرحلة' }).click();
  await page.getByRole('textbox', { name: 'السبب' }).fill('عطل في المركبة');
  await page.getByRole('button', { name: 'ألغِ الرحلة' }).click();

  await expect(page.getByText('ألغاها فريق العمليات')).toBeVisible();
  expect(await server.listPushes('activeRider')).toMatchObject([
    { type: 'trip_cancelled', payload: { payload: { text: 'عطل في المركبة' } } },
  ]);
});

test('a finished trip can be reopened', async ({ openApp, server }) => {
  await (await DemoTrip.load(server)).start();
  const page = await openApp('staff');
  await openStaffTrip(page);
  await page.getByRole('button', { name: 'إنهاء الرحلة' }).click();
  await page.getByRole('button', { name: 'أنهِ الرحلة' }).click();

  await page.getByRole('button', { name: 'إعادة فتح الرحلة' }).click();
  await page.getByRole('button', { name: 'أعد فتحها' }).click();

  await expect(page.getByRole('button', { name: 'إنهاء الرحلة' })).toBeVisible();
});

test('a rider who is watching sees the substitute', async ({ openApp, server }) => {
  await (await DemoTrip.load(server)).start();
  const rider = await openApp('activeRider');
  await rider.getByRole('button', { name: 'تتبّع الرحلة' }).click();
  const staff = await openApp('staff');
  await openStaffTrip(staff);

  await staff.getByRole('button', { name: 'تعيين بديل' }).click();
  await selectSubstitute(staff, 'السائق', 'رائد منعم');
  await staff.getByRole('button', { name: 'عيّن وأبلغ الركاب' }).click();

  await expect(staff.getByRole('button', { name: 'اتصال: رائد منعم' })).toBeVisible();
  await expect(rider.getByText('رائد منعم', { exact: true })).toBeVisible();
});
