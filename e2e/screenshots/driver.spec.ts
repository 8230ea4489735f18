// Every screen and state of driver mode.
import { capture, expect, test, updateDevice } from '../support';
import {
  dragSheetUp,
  getNextTrip,
  HOME_TRIP_TIME,
  startNextTrip,
  substituteDriver,
} from '../support/driver';
import { getExactButton, getExactHeading } from '../support/locators';

test('today and the trips before they start', async ({ openApp, server }) => {
  const { trip } = await getNextTrip(server);
  const driver = await openApp('driver', { locationPermission: 'denied' });
  await expect(driver.getByText('رحلات الغد')).toBeVisible();
  await capture(driver, 'today');
  await capture(driver, 'today-whole', { isTall: true });

  await getExactButton(driver, 'ابدأ الرحلة').click();
  await expect(getExactButton(driver, 'افتح الإعدادات')).toBeInViewport();
  await capture(driver, 'permission');
  await getExactButton(driver, 'تراجع').click();

  await updateDevice(driver, { locationPermission: 'granted' });
  await driver
    .getByRole('button', { name: /^رحلة العودة/ })
    .first()
    .click();
  await expect(getExactHeading(driver, `العودة من ${trip.destinationName}`)).toBeInViewport();
  await capture(driver, 'trip-scheduled');

  await getExactButton(driver, 'ابدأ الرحلة').click();
  await expect(getExactButton(driver, 'ابدأ الآن')).toBeInViewport();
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

  await getExactButton(driver, 'وصلت').click();
  await expect(getExactButton(driver, 'صعد')).toBeEnabled();
  await capture(driver, 'arrived');

  await driver
    .getByRole('button', { name: new RegExp(`${trip.pickups[3].fullName} مقعد`) })
    .click();
  await expect(driver.getByRole('dialog')).toBeInViewport();
  await capture(driver, 'pickup-sheet');
  await getExactButton(driver, 'إغلاق').click();
  await expect(driver.getByRole('dialog')).toBeHidden();

  await dragSheetUp(driver, getExactHeading(driver, trip.pickups[2].fullName));
  await capture(driver, 'all-pickups');
  await getExactButton(driver, 'إنهاء الرحلة').click();
  await expect(driver.getByRole('dialog')).toBeInViewport();
  await capture(driver, 'end-unresolved');
});

test('the destination and the finished trip', async ({ openApp, server }) => {
  const trip = await startNextTrip(server, Array(8).fill('boarded'));
  const driver = await openApp('driver', { position: trip.pickups[7].point });
  await expect(getExactHeading(driver, trip.destinationName)).toBeInViewport();
  await capture(driver, 'destination');

  await (await server.signIn('driver')).post(`/driver/trips/${trip.id}/end`);
  await expect(driver.getByText(/^انتهت الرحلة/)).toBeVisible();
  await capture(driver, 'trip-finished');
});

test('the trip home', async ({ openApp, server }) => {
  await server.reset({ now: HOME_TRIP_TIME });
  const trip = await startNextTrip(server);
  const driver = await openApp('driver', { position: trip.destination });
  await expect(getExactButton(driver, 'تم التنبيه')).toBeVisible();
  await capture(driver, 'home-approach');

  await getExactButton(driver, 'وصلت').click();
  await expect(getExactButton(driver, `صعد: ${trip.pickups[0].fullName}`)).toBeEnabled();
  await capture(driver, 'home-boarding');

  await startNextTrip(server, Array(trip.pickups.length).fill('boarded'));
  await expect(getExactButton(driver, 'نزل')).toBeVisible();
  await capture(driver, 'home-dropoff');

  await startNextTrip(server, Array(trip.pickups.length).fill('dropped_off'));
  await expect(getExactHeading(driver, 'اكتملت المحطات')).toBeVisible();
  await capture(driver, 'home-complete');

  await getExactButton(driver, 'إنهاء الرحلة').click();
  await getExactButton(driver, 'أنهِ الرحلة').click();
  await expect(driver.getByText('انتهى يومك')).toBeVisible();
  await capture(driver, 'today-done');
});

test('a withdrawn permission and a cancellation', async ({ openApp, server }) => {
  const trip = await startNextTrip(server, ['boarded']);
  const driver = await openApp('driver', { locationPermission: 'denied' });
  await expect(driver.getByText('الموقع متوقف')).toBeVisible();
  await capture(driver, 'trip-permission-denied');

  await getExactButton(driver, 'رجوع').click();
  await expect(getExactButton(driver, 'تابع الرحلة')).toBeVisible();
  await capture(driver, 'today-running');

  await getExactButton(driver, 'تابع الرحلة').click();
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
  await expect(getExactHeading(driver, 'الرحلة ليست في قائمتك')).toBeVisible();
  await capture(driver, 'trip-reassigned');

  const substitute = await openApp(substitutePhone, { position: trip.pickups[4].point });
  await expect(substitute.getByText('أنت السائق البديل')).toBeVisible();
  await capture(substitute, 'trip-handover');
});

test('today without trips', async ({ openApp, server }) => {
  await server.reset({ now: '2027-01-15T07:00:00+03:00' });
  const driver = await openApp('driver');
  await expect(getExactHeading(driver, 'لا رحلات اليوم')).toBeVisible();
  await capture(driver, 'today-empty');
});

test('today while loading', async ({ openApp, context }) => {
  await context.route('**/driver/trips', () => {});
  const driver = await openApp('driver');
  await expect(getExactButton(driver, 'طوارئ')).toBeVisible();
  await capture(driver, 'today-loading');
});

test('today after an error', async ({ openApp, context }) => {
  await context.route('**/driver/trips', route => route.fulfill({ status: 503 }));
  const driver = await openApp('driver');
  await expect(getExactButton(driver, 'أعد المحاولة')).toBeVisible();
  await capture(driver, 'today-error');
});
