// Staff's records lead to one another: trip, line, rider, driver, thread, request and emergency.
import { expect, test } from './support';
import { getButton, getHeading } from './support/locators';
import { DemoTrip } from './support/demoTrip';
import { postEmergency } from './support/emergencies';
import { openLine, openMenuItem, openRider } from './support/management';
import { openStaffTrip, selectSubstitute } from './support/staffToday';

test('a search narrows the trips to one driver', async ({ openApp }) => {
  const page = await openApp('staff');
  await getButton(page, 'رحلات اليوم').click();

  await page.getByPlaceholder('ابحث بالخط أو السائق').fill('حيدر');

  await expect(getButton(page, /←/)).toHaveText([/حيدر كريم/, /حيدر كريم/]);
});

test('a trip leads to its driver', async ({ openApp }) => {
  const page = await openApp('staff');
  await openStaffTrip(page);

  await getButton(page, /حيدر كريم هيونداي/).click();

  await expect(page.getByRole('textbox', { name: 'الاسم الكامل' })).toHaveValue('حيدر كريم');
});

test('a trip leads to its riders', async ({ openApp }) => {
  const page = await openApp('staff');
  await openStaffTrip(page);

  await getButton(page, /^كرار جواد/).dispatchEvent('click');

  await expect(getHeading(page, 'ملف الراكب')).toBeVisible();
});

test("a line leads to tomorrow's trip, which takes a substitute", async ({ openApp, server }) => {
  const page = await openApp('staff');
  await openLine(page);
  await getButton(page, 'عرض الكل').click();
  await getButton(page, 'رحلة الذهاب · غداً').click();

  await getButton(page, 'تعيين بديل').click();
  await selectSubstitute(page, 'السائق', 'رائد منعم');
  await getButton(page, 'عيّن وأبلغ الركاب').click();

  await expect(getButton(page, 'اتصال: رائد منعم')).toBeVisible();
  expect(await server.listPushes('activeRider')).toMatchObject([
    { type: 'trip_substituted', payload: { payload: { date: '2027-01-11' } } },
  ]);
});

test('a held seat leads to its request', async ({ openApp }) => {
  const page = await openApp('staff');
  await openLine(page);
  await getButton(page, 'رقية سلمان').click();

  await getButton(page, 'افتح الطلب').click();

  await expect(getHeading(page, 'تفاصيل الطلب')).toBeVisible();
});

test('a rider leads to their support threads', async ({ openApp }) => {
  const page = await openApp('staff');
  await openRider(page, '07700000014', 'زهراء علي');

  await page.getByRole('radio', { name: 'الدعم' }).click();
  await getButton(page, 'تغيير نقطة الصعود').click();

  await expect(getHeading(page, 'تغيير نقطة الصعود')).toBeVisible();
});

test('a refund leads to its rider', async ({ openApp }) => {
  const page = await openApp('staff');
  await openMenuItem(page, 'إعادة المبالغ');

  await getButton(page, /07\d\d/).click();

  await expect(getHeading(page, 'ملف الراكب')).toBeVisible();
});

test('an emergency leads to its rider', async ({ openApp, server }) => {
  await (await DemoTrip.load(server)).start();
  await postEmergency(await server.signIn('activeRider'));
  const page = await openApp('staff');
  await getButton(page, 'بلاغ طوارئ لم يُستلم').click();

  await getButton(page, 'ملف الراكب').click();

  await expect(getButton(page, 'اتصال: زهراء علي')).toBeVisible();
});
