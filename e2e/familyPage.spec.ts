// The family page, opened from a share link without an account.
import { expect, test } from './support';
import { DemoTrip } from './support/demoTrip';
import { createShareLink, openFamilyPage } from './support/familyPage';

const INVALID_LINK_TITLE = 'هذا الرابط لم يعد صالحاً';
const MAX_PAGE_BYTES = 300_000;

let trip: DemoTrip;

test.beforeEach(async ({ server }) => {
  trip = await DemoTrip.load(server);
  await trip.start();
  await trip.moveVehicle(trip.pickups[0]);
});

test('acceptance 10: a link opened after the trip ended is no longer valid', async ({
  page,
  server,
}) => {
  const url = await createShareLink(server, trip);
  await trip.end();

  await page.goto(url);

  await expect(page.getByRole('heading')).toHaveText(INVALID_LINK_TITLE);
});

test('the page shows the vehicle, the ETA, the first name of the driver and the plate', async ({
  page,
  server,
}) => {
  await openFamilyPage(page, server, trip);

  await expect(page.getByRole('heading')).toHaveText(/^يصل خلال/);
  await expect(page.locator('.vehicle')).toBeVisible();
  await expect(page.locator('#driver-name')).toHaveText('حيدر');
  await expect(page.getByText('11 A 24816')).toBeVisible();
});

test('revoking the link clears an open page', async ({ page, server }) => {
  await openFamilyPage(page, server, trip);
  const rider = await server.signIn('activeRider');

  await rider.delete(`/trips/${trip.id}/share-link`);

  await expect(page.getByRole('heading')).toHaveText(INVALID_LINK_TITLE);
  await expect(page.locator('.vehicle')).toBeHidden();
  await expect(page.getByText('حيدر')).toBeHidden();
});

test('an open page says that the rider arrived when the outbound trip ends', async ({
  page,
  server,
}) => {
  await trip.markPickup('boarded');
  await openFamilyPage(page, server, trip);

  await trip.end();

  await expect(page.getByRole('heading')).toHaveText('الحمد لله على السلامة');
  await expect(page.locator('.vehicle')).toBeHidden();
});

test('the ETA gives way to the time of the last position after 90 s without one', async ({
  page,
  server,
}) => {
  await page.clock.install();
  await openFamilyPage(page, server, trip);

  await page.clock.runFor(91_000);

  await expect(page.getByRole('heading')).toHaveText(/^آخر تحديث 7:00/);
});

test('the page catches up when the connection returns', async ({ page, context, server }) => {
  await openFamilyPage(page, server, trip);
  await expect(page.locator('.vehicle')).toBeVisible();
  await context.setOffline(true);
  await expect(page.getByRole('alert')).toBeVisible();
  await trip.markPickup('arrived');

  await context.setOffline(false);

  await expect(page.getByRole('heading')).toHaveText('وصل السائق');
  await expect(page.getByRole('alert')).toBeHidden();
});

test('the text works without the map', async ({ page, server }) => {
  await page.route('**/leaflet/**', route => route.abort());

  await openFamilyPage(page, server, trip);

  await expect(page.getByRole('heading')).toHaveText(/^يصل خلال/);
  await expect(page.locator('#map')).toBeHidden();
});

test('punctuation after the link is ignored', async ({ page, server }) => {
  await page.goto(`${await createShareLink(server, trip)}).`);

  await expect(page.getByRole('heading')).toHaveText(/^يصل خلال/);
});

test('no request carries the token', async ({ page, server }) => {
  const sentTexts: Promise<string>[] = [];
  page.on('request', request =>
    sentTexts.push(request.allHeaders().then(headers => request.url() + JSON.stringify(headers))),
  );

  await openFamilyPage(page, server, trip);
  await expect(page.locator('.leaflet-tile-loaded').first()).toBeVisible();

  const token = new URL(page.url()).hash.slice(1);
  expect((await Promise.all(sentTexts)).join()).not.toContain(token);
});

test('the page loads under 300 KB besides tiles, even without compression', async ({
  page,
  server,
}) => {
  await openFamilyPage(page, server, trip);
  await expect(page.locator('.vehicle')).toBeVisible();

  const byteCount = await page.evaluate(async () => {
    await document.fonts.ready;
    return performance
      .getEntries()
      .filter(entry => entry instanceof PerformanceResourceTiming)
      .filter(({ name }) => !name.includes('/tiles/'))
      .reduce((sum, { decodedBodySize }) => sum + decodedBodySize, 0);
  });

  expect(byteCount).toBeLessThan(MAX_PAGE_BYTES);
});
