// Driver mode against the real server.
import { expect, test, updateDevice, waitForDeviceEvent } from './support';
import {
  dragSheetUp,
  getNextTrip,
  HOME_TRIP_TIME,
  startNextTrip,
  substituteDriver,
} from './support/driver';
import { getExactButton, getExactHeading } from './support/locators';
import type { Server } from './support/server';

async function getServerPosition(server: Server) {
  return (await getNextTrip(server)).trip.progress.position;
}

test('a driver runs the trip out from Start to End', async ({ openApp, server }) => {
  const { api, trip } = await getNextTrip(server);
  const driver = await openApp('driver', { position: null });
  await getExactButton(driver, 'ابدأ الرحلة').click();
  for (const { fullName } of trip.pickups) {
    await expect(getExactHeading(driver, fullName)).toBeVisible();
    await getExactButton(driver, 'وصلت').click();
    await getExactButton(driver, 'صعد').click();
  }
  await expect(getExactHeading(driver, trip.destinationName)).toBeVisible();
  await getExactButton(driver, 'إنهاء الرحلة').click();
  await getExactButton(driver, 'أنهِ الرحلة').click();

  await expect(driver.getByText('رحلتك التالية · رحلة العودة')).toBeVisible();
  expect(await api.get(`/driver/trips/${trip.id}`)).toMatchObject({
    status: 'finished',
    pickups: trip.pickups.map(() => ({ status: 'dropped_off' })),
  });
});

test('without the location permission, Start leads to the settings', async ({
  openApp,
  server,
}) => {
  const driver = await openApp('driver', { locationPermission: 'denied' });
  await getExactButton(driver, 'ابدأ الرحلة').click();
  await getExactButton(driver, 'افتح الإعدادات').click();

  await waitForDeviceEvent(driver, 'openSettings');
  expect((await getNextTrip(server)).trip.status).toBe('scheduled');
});

test('Near notifies the rider', async ({ openApp, server }) => {
  await startNextTrip(server, ['boarded', 'boarded']);
  const driver = await openApp('driver', { position: null });
  await getExactButton(driver, 'اقتربت').click();

  await expect(getExactButton(driver, 'تم التنبيه')).toBeDisabled();
  await expect
    .poll(() => server.listPushes('activeRider'))
    .toContainEqual(expect.objectContaining({ type: 'driver_near' }));
});

test('positions continue on another screen', async ({ openApp, server }) => {
  await startNextTrip(server);
  const driver = await openApp('driver', { position: null });
  await getExactButton(driver, 'رجوع').click();
  await driver.getByRole('tab', { name: 'حسابي' }).click();
  await updateDevice(driver, { position: { lat: 33.32, lng: 44.34 } });

  await expect.poll(() => getServerPosition(server)).toMatchObject({ lat: 33.32, lng: 44.34 });
});

test('reopening the app resumes the trip and its positions', async ({ openApp, server }) => {
  const driver = await openApp('driver', { position: null });
  await getExactButton(driver, 'ابدأ الرحلة').click();
  await getExactButton(driver, 'وصلت').click();
  await expect(driver.getByRole('timer')).toBeVisible();
  await driver.reload();

  await expect(driver.getByRole('timer')).toBeVisible();
  await updateDevice(driver, { position: { lat: 33.32, lng: 44.34 } });
  await expect.poll(() => getServerPosition(server)).toMatchObject({ lat: 33.32, lng: 44.34 });
});

test('a no-show is corrected to boarded', async ({ openApp, server }) => {
  const trip = await startNextTrip(server, [
    'boarded',
    'boarded',
    'boarded',
    'boarded',
    'boarded',
    'boarded',
    'boarded',
    'arrived',
  ]);
  const { fullName } = trip.pickups[7];
  await server.setClock('2027-01-10T07:45:00+03:00');
  const driver = await openApp('driver', { position: null });
  await getExactButton(driver, 'لم يحضر').click();
  await expect(getExactHeading(driver, trip.destinationName)).toBeVisible();
  await dragSheetUp(driver, getExactHeading(driver, trip.destinationName));
  await driver.getByRole('button', { name: new RegExp(`${fullName}.*لم يحضر`) }).click();
  await getExactButton(driver, 'حضر وصعد').click();

  await expect(driver.getByText('صعد 8 من 8', { exact: true })).toBeVisible();
});

test("Call and Navigate use the next rider's phone and pickup", async ({ openApp, server }) => {
  const [{ phone, point }] = (await startNextTrip(server)).pickups;
  const driver = await openApp('driver', { position: null });
  await getExactButton(driver, 'اتصال').click();
  await getExactButton(driver, 'الاتجاهات').click();

  expect(JSON.stringify(await waitForDeviceEvent(driver, 'dial'))).toContain(phone);
  expect(JSON.stringify(await waitForDeviceEvent(driver, 'openNavigation'))).toContain(
    `${point.lat}`,
  );
});

test('End trip lists the unresolved riders, who can be marked from there', async ({
  openApp,
  server,
}) => {
  const trip = await startNextTrip(server, Array(6).fill('boarded'));
  const driver = await openApp('driver', { position: null });
  await dragSheetUp(driver, getExactHeading(driver, trip.pickups[6].fullName));
  await getExactButton(driver, 'إنهاء الرحلة').click();
  const riderRows = driver
    .getByRole('dialog', { name: 'إنهاء الرحلة؟' })
    .getByRole('button', { name: /مقعد/ });
  await expect(riderRows).toHaveCount(2);
  await riderRows.last().click();
  await getExactButton(
    driver.getByRole('dialog', { name: trip.pickups[7].fullName }),
    'صعد',
  ).click();

  await expect(riderRows).toHaveCount(1);
});

test('the trip home has one Arrived, then boardings and drop-offs', async ({ openApp, server }) => {
  await server.reset({ now: HOME_TRIP_TIME });
  const { trip } = await getNextTrip(server);
  const driver = await openApp('driver', { position: null });
  await getExactButton(driver, 'ابدأ الرحلة').click();
  await getExactButton(driver, 'وصلت').click();
  for (const { fullName } of trip.pickups) {
    await getExactButton(driver, `صعد: ${fullName}`).click();
  }
  for (const { fullName } of trip.pickups) {
    await expect(getExactHeading(driver, fullName)).toBeVisible();
    await getExactButton(driver, 'نزل').click();
  }

  await expect(getExactHeading(driver, 'اكتملت المحطات')).toBeVisible();
});

test('a cancellation reaches the driver in the middle of the trip', async ({ openApp, server }) => {
  const trip = await startNextTrip(server);
  const driver = await openApp('driver');
  await expect(getExactButton(driver, 'وصلت')).toBeVisible();
  await (
    await server.signIn('staff')
  ).post(`/staff/trips/${trip.id}/cancel`, { note: 'الطريق مغلق' });

  await expect(driver.getByText('الطريق مغلق')).toBeVisible();
});

test('a substitution moves the running trip to the new driver', async ({ openApp, server }) => {
  const trip = await startNextTrip(server, ['boarded']);
  const driver = await openApp('driver');
  await expect.poll(() => getServerPosition(server)).not.toBeNull();
  const substitute = await openApp(await substituteDriver(server, trip));

  await expect(getExactHeading(driver, 'الرحلة ليست في قائمتك')).toBeVisible();
  await expect(getExactHeading(substitute, trip.pickups[1].fullName)).toBeVisible();
  await expect(substitute.getByRole('img', { name: 'آخر موقع للمركبة السابقة' })).toBeAttached();
});

test("tomorrow's pickups and phone numbers open offline after a restart", async ({
  openApp,
  server,
}) => {
  const [{ fullName, phone }] = (await getNextTrip(server)).trip.pickups;
  const driver = await openApp('driver');
  await driver.waitForFunction(() =>
    JSON.stringify({ ...sessionStorage, ...localStorage }).includes('plannedStartAt'),
  );
  await updateDevice(driver, { network: 'offline' });
  await driver.reload();
  await driver
    .getByRole('button', { name: /^رحلة الذهاب/ })
    .last()
    .click();
  await expect(driver.getByText(/غداً/)).toBeVisible();
  await driver.getByRole('button', { name: new RegExp(`${fullName} مقعد`) }).click();
  await getExactButton(driver, 'اتصال').click();

  expect(JSON.stringify(await waitForDeviceEvent(driver, 'dial'))).toContain(phone);
});

test('the driver calls the operations team without a connection', async ({ openApp }) => {
  const driver = await openApp('driver');
  await expect(getExactButton(driver, 'ابدأ الرحلة')).toBeVisible();
  await updateDevice(driver, { network: 'offline' });

  await getExactButton(driver, 'اتصل بالعمليات').click();

  expect(JSON.stringify(await waitForDeviceEvent(driver, 'dial'))).toContain('+9647700000099');
});
