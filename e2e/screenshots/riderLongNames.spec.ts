// Screenshots of the rider's screens with five-part names and a long line name.
import { capture, expect, test } from '../support';
import { openPay, openSubscription } from '../support/booking';
import { getButton, getHeading } from '../support/locators';
import { DemoTrip } from '../support/demoTrip';
import { openLiveTrip } from '../support/liveTrip';

const LONG_NAMES = [
  ['المنصور ←', 'حي الجامعة والخضراء الثانية ←'],
  ['جامعة بغداد', 'الجامعة التقنية الوسطى، مجمع الزعفرانية'],
  ['حيدر كريم', 'عبد الرحمن عبد الكريم محمد حسين الجبوري'],
  ['11 A 24816', 'ب ١٢٣٤٥ بغداد خصوصي'],
] as const;

test.beforeEach(async ({ context }) => {
  await context.route(/\/(home|subscription[\w/-]*|trips\/\d+|requests[^.]*)$/, async route => {
    const response = await route.fetch();
    const body = LONG_NAMES.reduce(
      (text, [name, longName]) => text.replaceAll(name, longName),
      await response.text(),
    );
    await route.fulfill({ response, body });
  });
});

test.afterEach(({ context }) => context.unrouteAll({ behavior: 'ignoreErrors' }));

test('a paid rider', async ({ openApp, server }) => {
  const trip = await DemoTrip.load(server);
  await trip.start();
  await trip.moveVehicle(trip.pickups[0]!);
  const page = await openApp('activeRider');
  await expect(page.getByText(/يصل خلال/)).toBeVisible();
  await capture(page, 'home');
  await openLiveTrip(page);
  await expect(getHeading(page, 'يصل خلال')).toBeVisible();
  await capture(page, 'live-trip');
  await getButton(page, 'رجوع').click();
  await openSubscription(page);
  await capture(page, 'subscription', { isTall: true });
});

test('a rider who pays', async ({ openApp }) => {
  const page = await openApp('awaitingPaymentRider');
  await openPay(page);
  await capture(page, 'pay', { isTall: true });
});
