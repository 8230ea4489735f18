// Staff manage lines, seats, the fleet, accounts and refunds against the real server.
import type { SubscriptionOverview } from '../packages/mobile/src/api/types.gen';
import { expect, type Server, test } from './support';
import { SECOND_LINE } from './support/booking';
import { getButton, getField, getHeading, getVisibleText } from './support/locators';
import {
  goBack,
  openLine,
  openMenuItem,
  openRider,
  selectAssignment,
  submitSheet,
} from './support/management';

async function expectRiderPush(server: Server, type: string): Promise<void> {
  await expect
    .poll(() => server.listPushes('activeRider'))
    .toContainEqual(expect.objectContaining({ type }));
}

test('a price change appears in the line and its history', async ({ openApp }) => {
  const page = await openApp('staff');
  await openLine(page);
  await getButton(page, 'تعديل').click();
  await getField(page, 'سعر الشهر').fill('80000');
  await getButton(page, 'حفظ').click();

  await expect(getVisibleText(page, '80,000 د.ع شهرياً')).toBeVisible();
  await expect(getVisibleText(page, 'السعر: من 75,000 د.ع إلى 80,000 د.ع')).toBeVisible();
});

test('a driver who is busy at that time is refused beside the field', async ({ openApp }) => {
  const page = await openApp('staff');
  await openLine(page, SECOND_LINE);
  await getButton(page, 'تعديل').click();
  await selectAssignment(page, 'السائق', 'حيدر كريم');
  await getButton(page, 'حفظ').click();

  await expect(getVisibleText(page, 'لهذا السائق خط آخر في الوقت نفسه')).toBeVisible();
});

test('a line whose driver is deactivated asks for a replacement', async ({ openApp }) => {
  const page = await openApp('staff');
  await openLine(page);
  await getButton(page, /^حيدر كريم/).click();
  await getButton(page, 'أوقف السائق').click();
  await submitSheet(page, 'أوقف السائق');
  await getButton(page, 'أعد تفعيل السائق').waitFor();
  await goBack(page);

  await expect(getButton(page, 'عيّن بديلاً')).toBeVisible();
});

test('a route is drawn by tapping the map', async ({ openApp }) => {
  const page = await openApp('staff');
  await openLine(page);
  const routeRow = getButton(page, 'مسار العودة');
  const previousText = await routeRow.innerText();
  await routeRow.click();
  await getButton(page, 'امسح').click();
  const map = page.getByTestId('map').filter({ visible: true });
  await map.click({ position: { x: 60, y: 300 } });
  await map.click({ position: { x: 320, y: 160 } });
  await getButton(page, 'احفظ المسار').click();

  await expect(routeRow).toContainText('مرسوم');
  await expect(routeRow).not.toHaveText(previousText, { useInnerText: true });
});

test('an edited pickup is shown, recorded and sent to the rider', async ({ openApp, server }) => {
  const page = await openApp('staff');
  await openLine(page);
  await page.getByRole('radio', { name: 'مقعد 4: مشغول' }).click();
  await getButton(page, 'عدّل الصعود').click();
  await page.getByRole('dialog').getByRole('textbox').fill('أمام المخبز');
  await submitSheet(page, 'حفظ');

  await expect(getButton(page, 'زهراء علي')).toContainText('أمام المخبز');
  await expectRiderPush(server, 'pickup_changed');
  await page.getByRole('radio', { name: 'مقعد 4: مشغول' }).click();
  await expect(page.getByRole('dialog').getByText(/النقطة الدالّة:.*أمام المخبز/)).toBeVisible();
});

test('a rider found by phone moves to another line with unchanged dates', async ({
  openApp,
  server,
}) => {
  const rider = await server.signIn('activeRider');
  const fetchPeriod = async () =>
    (await rider.get<SubscriptionOverview>('/subscriptions/current')).periods[0];
  const { startDate, endDate } = await fetchPeriod();
  const page = await openApp('staff');
  await openRider(page, '٠٧٧٠٠٠٠٠٠١٤', 'زهراء علي');
  await getButton(page, 'انقل الراكب').click();
  await page.getByRole('radio', { name: SECOND_LINE }).click();
  await page.getByRole('radio', { name: 'مقعد 4: شاغر' }).click();
  await getButton(page, 'انقل إلى المقعد 4').click();
  await submitSheet(page, 'أكّد النقل');

  await expect(getHeading(page, 'ملف الراكب')).toBeVisible();
  expect(await fetchPeriod()).toMatchObject({ startDate, endDate, line: { name: SECOND_LINE } });
});

test('a closure is added and removed, and the riders are told', async ({ openApp, server }) => {
  const page = await openApp('staff');
  await openMenuItem(page, 'أيام التوقف');
  await getButton(page, 'أضف توقفاً').click();
  await getField(page, 'السبب').fill('أمطار غزيرة');
  await submitSheet(page, 'سجّل التوقف');
  await expectRiderPush(server, 'line_closure');

  await getButton(page, 'ألغِ توقف الاثنين 11 كانون الثاني').click();
  await submitSheet(page, 'أعد الرحلات');
  await expectRiderPush(server, 'line_reopened');
});

test("an announcement reaches the line's riders", async ({ openApp, server }) => {
  const page = await openApp('staff');
  await openLine(page);
  await getButton(page, 'إعلان').click();
  await getField(page, 'نص الإعلان').fill('الجسر مغلق غداً');
  await getButton(page, 'أرسل الإعلان').click();
  await submitSheet(page, 'أرسل الآن');

  await expect(getField(page, 'نص الإعلان')).toBeEmpty();
  await expectRiderPush(server, 'announcement');
});

test("adding a rider's number makes that account staff", async ({ openApp }) => {
  const page = await openApp('staff');
  await openMenuItem(page, 'فريق العمليات');
  await getButton(page, 'عضو جديد').click();
  await getField(page, 'الاسم الكامل').fill('نور سعد');
  await getField(page, 'رقم الهاتف').fill('0770 000 0010');
  await submitSheet(page, 'أضف العضو');

  await expect(getButton(await openApp('newRider'), 'فريق العمليات')).toBeVisible();
});

test('a settled refund moves to the settled list', async ({ openApp }) => {
  const page = await openApp('staff');
  await openMenuItem(page, 'إعادة المبالغ');
  await getButton(page, 'سجّل الإعادة').click();
  await submitSheet(page, 'نعم، أُعيد المبلغ');
  await expect(getHeading(page, 'لا مبالغ تنتظر الإعادة')).toBeVisible();
  await page.getByRole('radio', { name: 'أُعيدت' }).click();

  await expect(getVisibleText(page, /^أعاده /)).toBeVisible();
});
