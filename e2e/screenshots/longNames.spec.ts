// The driver's and staff's screens with five-part names and long line names.
import type { BrowserContext } from '@playwright/test';

import { capture, expect, test } from '../support';
import { getButton, getHeading } from '../support/locators';
import { emulateSmallPhone } from '../support/capture';
import { startNextTrip } from '../support/driver';
import { postEmergency } from '../support/emergencies';
import { goBack, openLine, openRider } from '../support/management';
import { openStaffTrip } from '../support/staffToday';

const RIDER_NAME = 'زهراء علي عبد الحسين محمد الموسوي';
const LINE_NAME = 'المنصور وحي دراغ والداودي ← جامعة بغداد، مجمع الجادرية';
const REPLACEMENTS = [
  ['زهراء علي', RIDER_NAME],
  ['حيدر كريم', 'حيدر كريم عبد الرزاق جاسم الخفاجي'],
  ['فاطمة محمد', 'فاطمة محمد عبد الأمير حسن التميمي'],
  ['المنصور ← جامعة بغداد', LINE_NAME],
];

async function routeLongNames(context: BrowserContext): Promise<void> {
  await context.route(/\/(staff|driver)\/[a-z]/, async route => {
    if (route.request().resourceType() !== 'xhr') {
      return route.fallback();
    }
    const response = await route.fetch();
    const body = REPLACEMENTS.reduce(
      (text, [name, longName]) => text.replaceAll(name, longName),
      await response.text(),
    );
    await route.fulfill({ response, body });
  });
}

test.beforeEach(({ context }) => routeLongNames(context));
test.afterEach(({ context }) => context.unrouteAll({ behavior: 'ignoreErrors' }));

test('the driver keeps the main button in view on a small phone', async ({ openApp, server }) => {
  await startNextTrip(server, ['boarded', 'boarded']);
  const page = await openApp('driver', { locationPermission: 'denied' });
  await expect(getHeading(page, RIDER_NAME)).toBeVisible();
  await capture(page, 'driver-trip');

  await emulateSmallPhone(page);

  await expect(getButton(page, /^وصلت$/)).toBeInViewport({ ratio: 1 });
});

test('a trip, a line and a rider', async ({ openApp }) => {
  const page = await openApp('staff');
  await openStaffTrip(page, LINE_NAME);
  await capture(page, 'trip');
  await goBack(page);
  await capture(page, 'trips');
  await goBack(page);
  await openLine(page, LINE_NAME);
  await capture(page, 'line', { isTall: true });
  await goBack(page);
  await goBack(page);
  await openRider(page, '07700000014', RIDER_NAME);
  await page.getByRole('radio', { name: 'الدعم' }).click();
  await expect(getButton(page, 'تغيير نقطة الصعود')).toBeVisible();
  await capture(page, 'rider-threads', { isTall: true });
  await getButton(page, 'تغيير نقطة الصعود').click();
  await expect(getHeading(page, 'تغيير نقطة الصعود')).toBeVisible();
  await capture(page, 'thread');
});

test('an emergency', async ({ openApp, server }) => {
  await startNextTrip(server);
  await postEmergency(await server.signIn('activeRider'));
  const page = await openApp('staff');
  await getButton(page, 'بلاغ طوارئ لم يُستلم').click();
  await expect(getButton(page, 'ملف الراكب')).toBeVisible();
  await capture(page, 'emergency', { isTall: true });
});
