// Every screen and state of driver mode.
import { capture, expect, test, updateDevice } from '../support';
import {
  dragSheetUp,
  getButton,
  getHeading,
  getNextTrip,
  HOME_TRIP_TIME,
  startNextTrip,
  substituteDriver,
} from '../support/driver';

test('today and the trips before they start', async ({ openApp, server }) => {
  const { trip } = await getNextTrip(server);
  const driver = await openApp('driver', { locationPermission: 'denied' });
  await expect(driver.getByText('رحلات الغد')).toBeVisible();
  await capture(driver, 'today');
  await capture(driver, 'today-whole', { isTall: true });

  await getButton(driver, 'ابدأ الرحلة').click();
  await expect(getButton(driver, 'افتح الإعدادات')).toBeInViewport();
  await capture(driver, 'permission');
  await getButton(driver, 'تراجع').click();

  await updateDevice(driver, { locationPermission: 'granted' });
  await driver
    .getByRole('button', { name: /^رحلة العودة/ })
    .first()
    .click();
  await expect(getHeading(driver, `العودة من ${trip.destinationName}`)).toBeInViewport();
  await capture(driver, 'trip-scheduled');

  await getButton(driver, 'ابدأ الرحلة').click();
  await expect(getButton(driver, 'ابدأ الآن')).toBeInViewport();
  await capture(driver, 'early-start');
});

test('the trip out', async ({ openApp, server }) => {
  const trip = await startNextTrip(server, ['boarded', 'boarded']);
  const driver = await openApp('driver', { position: trip.pickups[0].point });
  await expect(driver.getByText(/^بعد /)).toBeVisible();
  await capture(driver, 'next-pickup');

  await updateDevice(driver, { network: 'offline' });
  await expect(driver.getByText('موقعك لا يصل')).toBeVisible();
  await capture(driver, 'trip-offline');
  await updateDevice(driver, { network: 'online' });
  await expect(driver.getByText('موقعك يُرسل')).toBeVisible();

  await getButton(driver, 'وصلت').click();
  await expect(getButton(driver, 'صعد')).toBeEnabled();
  await capture(driver, 'arrived');

  await driver
    .getByRole('button', { name: new RegExp(`${trip.pickups[3].fullName} مقعد`) })
    .click();
  await expect(driver.getByRole('dialog')).toBeInViewport();
  await capture(driver, 'pickup-sheet');
  await getButton(driver, 'إغلاق').click();
  await expect(driver.getByRole('dialog')).toBeHidden();

  await dragSheetUp(driver, getHeading(driver, trip.pickups[2].fullName));
  await capture(driver, 'all-pickups');
  await getButton(driver, 'إنهاء الرحلة').click();
  await expect(driver.getByRole('dialog')).toBeInViewport();
  await capture(driver, 'end-unresolved');
});

test('the destination and the finished trip', async ({ openApp, server }) => {
  const trip = await startNextTrip(server, Array(8).fill('boarded'));
  const driver = await openApp('driver', { position: trip.pickups[7].point });
  await expect(getHeading(driver, trip.destinationName)).toBeInViewport();
  await capture(driver, 'destination');

  await (await server.signIn('driver')).post(`/driver/trips/${trip.id}/end`);
  await expect(driver.getByText(/^انتهت الرحلة/)).toBeVisible();
  await capture(driver, 'trip-finished');
});

test('the trip home', async ({ openApp, server }) => {
  await server.reset({ now: HOME_TRIP_TIME });
  const trip = await startNextTrip(server);
  const driver = await openApp('driver', { position: trip.destination });
  await expect(getButton(driver, 'تم التنبيه')).toBeVisible();
  await capture(driver, 'home-approach');

  await getButton(driver, 'وصلت').click();
  await expect(getButton(driver, `صعد: ${trip.pickups[0].fullName}`)).toBeEnabled();
  await capture(driver, 'home-boarding');

  await startNextTrip(server, Array(trip.pickups.length).fill('boarded'));
  await expect(getButton(driver, 'نزل')).toBeVisible();
  await capture(driver, 'home-dropoff');

  await startNextTrip(server, Array(trip.pickups.length).fill('dropped_off'));
  await expect(getHeading(driver, 'اكتملت المحطات')).toBeVisible();
  await capture(driver, 'home-complete');

  await getButton(driver, 'إنهاء الرحلة').click();
  await getButton(driver, 'أنهِ الرحلة').click();
  await expect(driver.getByText('انتهى يومك')).toBeVisible();
  await capture(driver, 'today-done');
});

test('a withdrawn permission and a cancellation', async ({ openApp, server }) => {
  const trip = await startNextTrip(server, ['boarded']);
  const driver = await openApp('driver', { locationPermission: 'denied' });
  await expect(driver.getByText('الموقع متوقف')).toBeVisible();
  await capture(driver, 'trip-permission-denied');

  await getButton(driver, 'رجوع').click();
  await expect(getButton(driver, 'تابع الرحلة')).toBeVisible();
  await capture(driver, 'today-running');

  await getButton(driver, 'تابع الرحلة').click();
  await (
    await server.signIn('staff')
  ).post(`/staff/trips/${trip.id}/cancel`, { note: 'جسر الجادرية مغلق اليوم.' });
  await expect(driver.getByText('أُلغيت هذه الرحلة')).toBeVisible();
  await capture(driver, 'trip-cancelled');
});

test('a substitution', async ({ openApp, server }) => {
  const trip = await startNextTrip(server, ['boarded', 'boarded']);
  const driver = await openApp('driver', { position: trip.pickups[1].point });
  await expect(driver.getByText(/^بعد /)).toBeVisible();
  const substitutePhone = await substituteDriver(server, trip);
  await expect(getHeading(driver, 'الرحلة ليست في قائمتك')).toBeVisible();
  await capture(driver, 'trip-reassigned');

  const substitute = await openApp(substitutePhone, { position: trip.pickups[4].point });
  await expect(substitute.getByText('أنت السائق البديل')).toBeVisible();
  await capture(substitute, 'trip-handover');
});

test('today without trips', async ({ openApp, server }) => {
  await server.reset({ now: '2027-01-15T07:00:00+03:00' });
  const driver = await openApp('driver');
  await expect(getHeading(driver, 'لا رحلات اليوم')).toBeVisible();
  await capture(driver, 'today-empty');
});

test('today while loading', async ({ openApp, context }) => {
  await context.route('**/driver/trips', () => {});
  const driver = await openApp('driver');
  await expect(getButton(driver, 'طوارئ')).toBeVisible();
  await capture(driver, 'today-loading');
});

test('today after an error', async ({ openApp, context }) => {
  await context.route('**/driver/trips', route => route.fulfill({ status: 503 }));
  const driver = await openApp('driver');
  await expect(getButton(driver, 'أعد المحاولة')).toBeVisible();
  await capture(driver, 'today-error');
});
