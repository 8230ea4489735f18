// The rider's side of a running trip: near and arrived, offline, and the tracking link.
import { expect, test, updateDevice, waitForDeviceEvent } from './support';
import { DemoTrip } from './support/demoTrip';
import { openLiveTrip } from './support/liveTrip';

const DEGREES_PER_METER = 1 / 111_195;

function offsetNorth({ lat, lng }: { lat: number; lng: number }, meters: number) {
  return { lat: lat + meters * DEGREES_PER_METER, lng };
}

test('acceptance 09: near is pushed once within 1 km, and Arrived starts a 3:00 countdown', async ({
  openApp,
  server,
}) => {
  const trip = await DemoTrip.load(server);
  const countNearPushes = async () =>
    (await server.listPushes('activeRider')).filter(push => push.type === 'driver_near').length;
  await trip.start();
  const rider = await openApp('activeRider');
  await openLiveTrip(rider);

  await trip.moveVehicle(offsetNorth(trip.activeRiderPickup, 1200));
  await expect(rider.getByRole('heading', { name: /يصل خلال/ })).toBeVisible();
  expect(await countNearPushes()).toBe(0);

  for (const meters of [900, 600, 0]) {
    await trip.moveVehicle(offsetNorth(trip.activeRiderPickup, meters));
  }
  await expect.poll(countNearPushes).toBe(1);

  // The read starts before the tap, because 3:00 lasts only a second.
  const countdown = rider.getByRole('timer');
  const firstTime = countdown.textContent();
  await trip.markPickup('arrived');
  await expect(rider.getByRole('heading', { name: 'وصل سائقك' })).toBeVisible();
  expect(await firstTime).toMatch(/^(3:00|2:5\d)$/);
  expect(await countNearPushes()).toBe(1);
});

test('the last position survives a restart without a network', async ({ openApp, server }) => {
  const trip = await DemoTrip.load(server);
  await trip.start();
  await trip.moveVehicle(trip.pickups[0]!);
  const rider = await openApp('activeRider');
  await openLiveTrip(rider);
  await expect(rider.getByRole('heading', { name: /يصل خلال/ })).toBeVisible();
  await rider.waitForFunction(() =>
    JSON.stringify({ ...sessionStorage, ...localStorage }).includes('getRiderTrip'),
  );

  await updateDevice(rider, { network: 'offline' });
  await rider.reload();
  await openLiveTrip(rider);

  await expect(rider.getByRole('heading', { name: 'آخر تحديث 7:00 ص' })).toBeVisible();
  await expect(rider.getByTestId('marker-vehicle')).toBeVisible();
});

test('a rider creates, copies, sends and revokes a tracking link', async ({ openApp, server }) => {
  const trip = await DemoTrip.load(server);
  await trip.start();
  const riderApi = await server.signIn('activeRider');
  const getLink = async () =>
    (await riderApi.get<{ link: { url: string } | null }>(`/trips/${trip.id}/share-link`)).link;
  const rider = await openApp('activeRider');
  await openLiveTrip(rider);

  await rider.getByRole('button', { name: 'مشاركة الرحلة' }).click();
  await rider.getByRole('button', { name: 'أنشئ الرابط وأرسله' }).click();
  await rider.getByRole('button', { name: 'نسخ الرابط' }).click();
  const { url } = (await getLink())!;
  expect(await waitForDeviceEvent(rider, 'copy')).toMatchObject({ text: url });

  expect(await waitForDeviceEvent(rider, 'share')).toMatchObject({ url });

  await rider.getByRole('button', { name: 'إيقاف الرابط' }).click();
  await rider.getByRole('button', { name: 'نعم، أوقفه' }).click();
  await expect(rider.getByRole('button', { name: 'أنشئ الرابط وأرسله' })).toBeVisible();
  expect(await getLink()).toBeNull();
});
