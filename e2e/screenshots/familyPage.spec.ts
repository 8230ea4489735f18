// Every state of the family page.
import { capture, expect, type Page, test } from '../support';
import { DemoTrip } from '../support/demoTrip';
import { createShareLink, openFamilyPage } from '../support/familyPage';

let trip: DemoTrip;

test.beforeEach(async ({ server }) => {
  trip = await DemoTrip.load(server);
});

async function captureState(page: Page, name: string, title: string): Promise<void> {
  await expect(page.getByRole('heading')).toContainText(title);
  await capture(page, name);
}

test('a whole ride', async ({ page, server }) => {
  await openFamilyPage(page, server, trip);
  await captureState(page, 'not-started', 'لم تبدأ الرحلة');
  await trip.start();
  await captureState(page, 'locating', 'انطلقت الرحلة');
  await trip.moveVehicle(trip.pickups[0]);
  await page.locator('.vehicle').waitFor();
  await captureState(page, 'approaching', 'يصل خلال');
  await trip.moveVehicle(trip.activeRiderPickup);
  await trip.markPickup('arrived');
  await captureState(page, 'arrived', 'وصل السائق');
  await trip.markPickup('boarded');
  await captureState(page, 'on-board', 'الوصول خلال');
  await trip.markPickup('dropped_off');
  await captureState(page, 'dropped-off', 'على السلامة');
  await trip.end();
  await page.reload();
  await captureState(page, 'invalid', 'لم يعد صالحاً');
});

test('a lost signal and a lost connection', async ({ page, server }) => {
  await trip.start();
  await trip.moveVehicle(trip.pickups[0]);
  await server.setClock('2027-01-10T07:03:00+03:00');
  await openFamilyPage(page, server, trip);
  await page.locator('.vehicle').waitFor();
  await captureState(page, 'stale', 'آخر تحديث');

  // The socket is refused instead of the network, so that the tiles of each variant load.
  await page.evaluate(() => {
    WebSocket.prototype.send = () => {};
    dispatchEvent(new Event('offline'));
  });
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, 'offline');
});

test('a rider who skips the trip', async ({ page, server }) => {
  await openFamilyPage(page, server, trip);
  const rider = await server.signIn('activeRider');
  await rider.post('/schedule/skips', { date: '2027-01-10', directions: ['to_dest'] });
  await captureState(page, 'skipped', 'اعتذر عن الرحلة');
});

test('a rider who does not show up', async ({ page, server }) => {
  await trip.start();
  await trip.markPickup('arrived');
  await openFamilyPage(page, server, trip);
  await server.setClock('2027-01-10T07:25:00+03:00');
  await trip.markPickup('no_show');
  await captureState(page, 'no-show', 'لم يصعد');
});

test('a server that does not answer', async ({ page, server }) => {
  const url = await createShareLink(server, trip);
  await page.routeWebSocket('**/ws/family', () => {});
  await page.goto(url);
  await captureState(page, 'loading', 'جارٍ تحميل');
  await page.evaluate(() => dispatchEvent(new Event('offline')));
  await captureState(page, 'unreachable', 'لا يوجد اتصال');
});
