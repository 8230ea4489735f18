// The rider's schedule: one day's edit, shift mode and skipping a date.
import type { Schedule } from '../packages/mobile/src/api';
import { expect, test } from './support';
import { openSchedule, pickHour } from './support/schedule';

const TUESDAY = 2;

test('acceptance 08: editing Tuesday leaves the other six days unchanged', async ({
  openApp,
  server,
}) => {
  const rider = await server.signIn('activeRider');
  const listOtherDays = async () =>
    (await rider.get<Schedule>('/schedule')).days.filter(day => day.weekday !== TUESDAY);
  const otherDays = await listOtherDays();
  const page = await openApp('activeRider');
  await openSchedule(page);

  await page.getByRole('button', { name: 'تعديل الثلاثاء' }).click();
  await pickHour(page, 'وقت الوصول', 9, 'صباحاً');
  await page.getByRole('button', { name: 'حفظ' }).click();

  const tuesdayRow = page.getByRole('button', { name: 'تعديل الثلاثاء' });
  await expect(tuesdayRow).toContainText('الوصول 9:00 ص');
  await expect(tuesdayRow).toContainText('موعد الخط: الوصول 8:00 ص');
  expect(otherDays).toHaveLength(6);
  expect(await listOtherDays()).toEqual(otherDays);
});

test("turning a weekday off shows in Home's week", async ({ openApp }) => {
  const page = await openApp('activeRider');
  await openSchedule(page);

  await page.getByRole('switch', { name: 'أركب يوم الثلاثاء' }).click();
  await page.getByRole('tab', { name: 'الرئيسية' }).click();

  await expect(
    page.getByRole('button', { name: 'الثلاثاء 12 كانون الثاني: لا رحلات لك' }),
  ).toBeVisible();
});

test('a night shift needs the next-day switch, then overwrites the week after a confirmation', async ({
  openApp,
}) => {
  const page = await openApp('activeRider');
  await openSchedule(page);
  await page.getByRole('button', { name: 'دوامك بنظام المناوبات؟' }).click();
  await pickHour(page, 'بداية المناوبة', 8, 'مساءً');
  await pickHour(page, 'نهاية المناوبة', 8, 'صباحاً');
  await page.getByRole('button', { name: 'طبّق على كل الأيام' }).click();
  await expect(page.getByRole('alert')).toBeVisible();

  await page.getByRole('switch', { name: 'ينتهي في اليوم التالي' }).click();
  await expect(page.getByRole('alert')).toBeHidden();
  await page.getByRole('button', { name: 'طبّق على كل الأيام' }).click();
  await page.getByRole('button', { name: 'نعم، استبدل الجدول' }).click();

  await expect(page.getByRole('button', { name: /^تعديل .*الوصول 8:00 م/ })).toHaveCount(5);
});

test('a skipped date can be restored in one direction', async ({ openApp }) => {
  const page = await openApp('activeRider');
  await openSchedule(page);
  const monday = page.getByRole('button', { name: 'الاثنين 11 كانون الثاني' });

  await monday.click();
  await page.getByRole('button', { name: 'لن أركب طوال اليوم' }).click();
  await expect(monday).toHaveAccessibleName(/لن تركب$/);
  await expect(page.getByRole('dialog')).toBeHidden();
  await monday.click();
  await page.getByRole('button', { name: 'رحلة العودة: سأركب' }).click();

  await expect(monday).toHaveAccessibleName(/تركب في اتجاه واحد$/);
});

test("the skip sheet names the morning of a night shift's trip home", async ({ openApp }) => {
  const page = await openApp('nightShiftRider');
  await openSchedule(page);

  await page.getByRole('button', { name: 'الاثنين 11 كانون الثاني' }).click();

  await expect(page.getByRole('dialog')).toContainText('الانطلاق يوم الثلاثاء 8:00 ص');
});

test('a date is 44 points wide on a 320-point screen', async ({ openApp }) => {
  const page = await openApp('activeRider');
  await page.setViewportSize({ width: 320, height: 640 });
  await openSchedule(page);

  const box = await page.getByRole('button', { name: 'الاثنين 11 كانون الثاني' }).boundingBox();

  expect(box?.width).toBeGreaterThanOrEqual(44);
});
