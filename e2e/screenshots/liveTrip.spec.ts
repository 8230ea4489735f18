// Screenshots of the live trip in each state, the arrival banner and the share sheet.
import type { Page } from '@playwright/test';

import { capture, expect, test, updateDevice } from '../support';
import { DemoTrip } from '../support/demoTrip';
import { openLiveTrip } from '../support/liveTrip';
import type { Server } from '../support/server';

const TRIP_PATH = /\/trips\/\d+$/;

async function captureHeading(page: Page, heading: string | RegExp, name: string): Promise<void> {
  await expect(page.getByRole('heading', { name: heading })).toBeVisible();
  await capture(page, name);
}

/** Starts the trip at 07:02 and leaves the vehicle at the second pickup at `time`. */
async function driveToSecondPickup(server: Server, time = '07:12') {
  const trip = await DemoTrip.load(server);
  await server.setClock('2027-01-10T07:02:00+03:00');
  await trip.start();
  await trip.markPickup('boarded', trip.pickups[0]);
  await server.setClock(`2027-01-10T${time}:00+03:00`);
  await trip.moveVehicle(trip.pickups[1]!);
  return trip;
}

test('before the start', async ({ openApp, server }) => {
  const trip = await DemoTrip.load(server);
  const rider = await openApp('activeRider');
  await openLiveTrip(rider);
  await captureHeading(rider, /صعودك 7:18/, 'not-started');
  await trip.start();
  await captureHeading(rider, 'انطلق سائقك', 'started');
  const staff = await server.signIn('staff');
  await staff.post(`/staff/trips/${trip.id}/cancel`, {
    note: 'عطل في المركبة، ونعود غداً في الموعد.',
  });
  await captureHeading(rider, 'أُلغيت الرحلة', 'cancelled');
});

test('to the pickup', async ({ openApp, server }) => {
  const trip = await driveToSecondPickup(server);
  const rider = await openApp('activeRider', {
    position: {
      lat: trip.activeRiderPickup.lat + 0.0008,
      lng: trip.activeRiderPickup.lng - 0.0006,
    },
  });
  await openLiveTrip(rider);
  await captureHeading(rider, /يصل خلال/, 'approaching');
  await trip.moveVehicle({
    lat: trip.activeRiderPickup.lat + 0.0003,
    lng: trip.activeRiderPickup.lng + 0.0006,
  });
  await trip.markPickup('arrived');
  await captureHeading(rider, 'وصل سائقك', 'arrived');
  await server.setClock('2027-01-10T07:20:00+03:00');
  await trip.markPickup('no_show');
  await captureHeading(rider, 'فاتتك الرحلة', 'no-show');
});

test('on board', async ({ openApp, server }) => {
  const trip = await driveToSecondPickup(server);
  await server.setClock('2027-01-10T07:36:00+03:00');
  for (const pickup of trip.pickups.slice(1, 7)) {
    await trip.markPickup('boarded', pickup);
  }
  await trip.moveVehicle(trip.pickups[6]!);
  const rider = await openApp('activeRider');
  await openLiveTrip(rider);
  await captureHeading(rider, /وصولك خلال/, 'on-board');
  await trip.end();
  await captureHeading(rider, 'الحمد لله على السلامة', 'finished');
});

test('late, expanded and offline', async ({ openApp, server }) => {
  await driveToSecondPickup(server, '07:24');
  const rider = await openApp('activeRider', { locationPermission: 'denied' });
  await openLiveTrip(rider);
  await captureHeading(rider, /يصل خلال/, 'late');
  await updateDevice(rider, { network: 'offline' });
  await captureHeading(rider, /آخر تحديث/, 'offline');
  await updateDevice(rider, { network: 'online' });
  await rider.getByRole('heading', { name: /يصل خلال/ }).hover();
  await rider.mouse.down();
  await rider.mouse.move(195, 150, { steps: 12 });
  await rider.mouse.up();
  await expect(rider.getByText('المقعد', { exact: true })).toBeInViewport();
  await capture(rider, 'expanded');
});

test('stop passed, then skipped', async ({ openApp, server }) => {
  const trip = await driveToSecondPickup(server);
  const rider = await openApp('activeRider');
  await openLiveTrip(rider);
  await trip.moveVehicle(trip.activeRiderPickup);
  const driver = await server.signIn('driver');
  for (const [index, { lat, lng }] of trip.pickups.slice(3, 5).entries()) {
    await server.setClock(`2027-01-10T07:${13 + index}:20+03:00`);
    await driver.post(`/driver/trips/${trip.id}/positions`, { lat, lng });
  }
  await captureHeading(rider, 'تجاوز السائق نقطتك', 'stop-passed');
  const riderApi = await server.signIn('activeRider');
  await riderApi.post('/schedule/skips', { date: '2027-01-10', directions: ['to_dest'] });
  await captureHeading(rider, 'لن تركب هذه الرحلة', 'skipped');
});

test('stale', async ({ openApp, server }) => {
  await driveToSecondPickup(server, '07:10');
  await server.setClock('2027-01-10T07:12:00+03:00');
  const rider = await openApp('activeRider');
  await openLiveTrip(rider);
  await captureHeading(rider, 'آخر تحديث 7:10 ص', 'stale');
});

test('the trip home', async ({ openApp, server }) => {
  await server.reset({ now: '2027-01-10T14:28:00+03:00' });
  const trip = await DemoTrip.load(server, 'home');
  await trip.start();
  for (const pickup of trip.pickups) {
    await trip.markPickup('boarded', pickup);
  }
  await server.setClock('2027-01-10T14:45:00+03:00');
  await trip.moveVehicle(trip.pickups[1]!);
  const rider = await openApp('activeRider');
  await openLiveTrip(rider);
  await captureHeading(rider, /وصولك خلال/, 'home');
});

test('share sheet', async ({ openApp, server }) => {
  await driveToSecondPickup(server);
  const rider = await openApp('activeRider');
  await openLiveTrip(rider);
  await rider.getByRole('button', { name: 'مشاركة الرحلة' }).click();
  const createButton = rider.getByRole('button', { name: 'أنشئ الرابط وأرسله' });
  await expect(createButton).toBeVisible();
  await capture(rider, 'share-create');
  await createButton.click();
  await expect(rider.getByRole('button', { name: 'نسخ الرابط' })).toBeVisible();
  await capture(rider, 'share-link');
  await rider.getByRole('button', { name: 'إيقاف الرابط' }).click();
  await captureHeading(rider, 'إيقاف الرابط؟', 'share-revoke');
});

test('arrival banner', async ({ openApp, server }) => {
  const trip = await DemoTrip.load(server);
  await trip.start();
  const rider = await openApp('activeRider');
  await rider.waitForLoadState('networkidle');
  await trip.moveVehicle({
    lat: trip.activeRiderPickup.lat + 0.006,
    lng: trip.activeRiderPickup.lng,
  });
  await expect(rider.getByText('سائقك قريب')).toBeVisible();
  await capture(rider, 'banner-near');
  await trip.markPickup('arrived');
  await expect(rider.getByText('اخرج الآن، السائق بانتظارك')).toBeVisible();
  await capture(rider, 'banner-arrived');
});

const UNCACHED_STATES = [
  { name: 'loading', heading: 'تتبّع الرحلة', status: null },
  { name: 'error', heading: 'تعذّر التحميل', status: 400 },
  { name: 'unavailable', heading: 'هذه الرحلة غير متاحة', status: 404 },
];

for (const { name, heading, status } of UNCACHED_STATES) {
  test(name, async ({ context, openApp, server }) => {
    await (await DemoTrip.load(server)).start();
    // Home would put the trip in the cache, so it never answers and a notification opens the trip.
    await context.route('**/home', () => {});
    await context.route(TRIP_PATH, route => status && route.fulfill({ status }));
    const rider = await openApp('activeRider');
    await rider.getByRole('button', { name: /الإشعارات/ }).click();
    await rider
      .getByRole('button', { name: /انطلقت رحلتك/ })
      .first()
      .click();
    await captureHeading(rider, heading, name);
  });
}
