// Screenshots of the staff's management screens.
import { capture, expect, type Page, test } from '../support';
import { getButton, getField, getSheetButton, getVisibleText } from '../support/locators';
import {
  fillDriver,
  fillLine,
  fillVehicle,
  goBack,
  installService,
  NEW_DRIVER,
  NEW_PLATE,
  openLine,
  openMenuItem,
  openRider,
  submitSheet,
} from '../support/management';

async function captureText(
  page: Page,
  name: string,
  text: string | RegExp,
  isTall = false,
): Promise<void> {
  await expect(getVisibleText(page, text).first()).toBeVisible();
  await capture(page, name, { isTall });
}

function closeSheet(page: Page): Promise<void> {
  return submitSheet(page, 'إغلاق');
}

test('a new installation', async ({ openApp, server }) => {
  test.slow();
  await installService(server);
  const page = await openApp('staff');
  await openMenuItem(page, 'الركاب');
  await captureText(page, 'riders-empty', 'لا ركاب بعد');
  await goBack(page);
  await openMenuItem(page, 'السائقون والمركبات');
  await captureText(page, 'drivers-empty', 'لم تضف سائقاً بعد');
  await page.getByRole('radio', { name: 'المركبات' }).click();
  await captureText(page, 'vehicles-empty', 'لم تضف مركبة بعد');
  await goBack(page);
  await openMenuItem(page, 'الخطوط والمقاعد');
  await getButton(page, 'أضف مركبة').click();
  await getButton(page, 'أضف المركبة').click();
  await captureText(page, 'vehicle-errors', 'هذا الحقل مطلوب.');
  await fillVehicle(page);
  await capture(page, 'vehicle-new');
  await getButton(page, 'أضف المركبة').click();
  await getButton(page, 'أضف سائقاً موثّقاً').waitFor();
  await capture(page, 'setup-guide');
  await getButton(page, 'أضف سائقاً موثّقاً').click();
  await fillDriver(page);
  await capture(page, 'driver-new');
  await getButton(page, 'أضف السائق').click();
  await getButton(page, 'أنشئ الخط').click();
  await captureText(page, 'line-new', 'من أين وإلى أين');
  await getButton(page, 'أنشئ الخط').click();
  await captureText(page, 'line-new-errors', 'راجع الحقول', true);
  await fillLine(page, NEW_DRIVER.name, NEW_PLATE);
  await getButton(page, 'أنشئ الخط').click();
  await captureText(page, 'line-without-riders', 'أُنشئ السجل', true);
  await getButton(page, 'مسار الذهاب').click();
  await getButton(page, 'من رحلة').click();
  await captureText(page, 'route-no-traces', 'لا رحلات منتهية');
  await closeSheet(page);
  await goBack(page);
  await getButton(page, 'أوقف الخط').click();
  await captureText(page, 'line-deactivation', 'إيقاف هذا الخط؟');
  await submitSheet(page, 'أوقف الخط');
  await captureText(page, 'line-inactive', 'هذا الخط موقوف', true);
});

test('lines and the line form', async ({ openApp }) => {
  const page = await openApp('staff');
  await openMenuItem(page, 'الخطوط والمقاعد');
  await captureText(page, 'lines', /من 11/);
  await page.getByRole('radio', { name: 'موقوفة' }).click();
  await captureText(page, 'lines-filter-empty', 'لا خطوط موقوفة');
  await goBack(page);
  await openLine(page);
  await capture(page, 'line');
  await getButton(page, 'تعديل').click();
  await getField(page, 'سعر الشهر').fill('80000');
  await captureText(page, 'line-edit', 'يسري السعر الجديد', true);
  await getButton(page, 'نقطة الانطلاق:').click();
  await captureText(page, 'line-pin', 'ثبّت النقطة');
  await closeSheet(page);
  await getButton(page, 'السائق:').click();
  await getSheetButton(page, 'حيدر كريم').waitFor();
  await capture(page, 'line-driver-picker');
  await closeSheet(page);
  await getButton(page, 'حفظ').click();
  await captureText(page, 'line-whole', 'السعر: من', true);
  await getButton(page, 'أوقف الخط').click();
  await captureText(page, 'line-deactivation-blocked', 'على الخط مقاعد مشغولة');
});

test('seat holders and a move', async ({ openApp, server }) => {
  const rider = await server.signIn('activeRider');
  await rider.put('/schedule/days/2', {
    isEnabled: true,
    arrivalTime: '08:00',
    returnTime: '12:30',
    endsNextDay: false,
  });
  const page = await openApp('staff');
  await openLine(page);
  await page.getByRole('radio', { name: 'مقعد 9: محجوز' }).click();
  await captureText(page, 'holder-held', 'محجوز بانتظار الدفع');
  await closeSheet(page);
  await page.getByRole('radio', { name: 'مقعد 4: مشغول' }).click();
  await captureText(page, 'holder', 'طلب مواعيد تختلف');
  await getButton(page, 'عدّل الصعود').click();
  await captureText(page, 'holder-pickup', 'صعود زهراء علي');
  await page.keyboard.press('Escape');
  await getButton(page, 'انقل الراكب').click();
  await page.getByRole('radio', { name: 'مقعد 7: شاغر' }).click();
  await capture(page, 'move', { isTall: true });
  await getButton(page, 'انقل إلى المقعد 7').click();
  await captureText(page, 'move-confirmation', 'أكّد النقل');
});

test('the route editor', async ({ openApp }) => {
  const page = await openApp('staff');
  await openLine(page);
  await getButton(page, 'مسار الذهاب').click();
  await captureText(page, 'route', 'اضغط على الخريطة');
  await getButton(page, 'من رحلة').click();
  await getSheetButton(page, 'الخميس').waitFor();
  await capture(page, 'route-traces');
  await submitSheet(page, 'الخميس');
  await expect(getButton(page, 'احفظ المسار')).toBeEnabled();
  await capture(page, 'route-adopted');
});

test('drivers and vehicles', async ({ openApp }) => {
  const page = await openApp('staff');
  await openMenuItem(page, 'السائقون والمركبات');
  await captureText(page, 'drivers', 'بانتظار التوثيق');
  await getButton(page, /^حيدر كريم/).click();
  await getButton(page, 'أوقف السائق').click();
  await captureText(page, 'driver-deactivation', 'إيقاف هذا السائق؟');
  await submitSheet(page, 'أوقف السائق');
  await captureText(page, 'driver', 'تم الإيقاف', true);
  await getButton(page, 'المنصور').click();
  await captureText(page, 'line-needs-driver', 'عيّن بديلاً');
  await goBack(page);
  await goBack(page);
  await page.getByRole('radio', { name: 'المركبات' }).click();
  await captureText(page, 'vehicles', '11 مقعداً');
  await getButton(page, 'المنصور').click();
  await captureText(page, 'vehicle', 'لم يغيّر الفريق', true);
});

test('closures and announcements', async ({ openApp }) => {
  const page = await openApp('staff');
  await openMenuItem(page, 'أيام التوقف');
  await captureText(page, 'closures-empty', 'لا أيام توقف قادمة');
  await getButton(page, 'أضف توقفاً').click();
  await getField(page, 'السبب').fill('عطلة رسمية');
  await capture(page, 'closure-form');
  await submitSheet(page, 'سجّل التوقف');
  await captureText(page, 'closures', 'عطلة رسمية');
  await getButton(page, 'ألغِ توقف').click();
  await captureText(page, 'closure-removal', 'إلغاء هذا التوقف؟');
  await closeSheet(page);
  await goBack(page);

  await openMenuItem(page, 'إعلان للركاب');
  await captureText(page, 'announcement-empty', 'لم يُرسل أي إعلان');
  await getButton(page, 'الخط:').click();
  await getSheetButton(page, 'اليرموك').waitFor();
  await capture(page, 'announcement-line-picker');
  await submitSheet(page, 'اليرموك');
  await getField(page, 'نص الإعلان').fill('جسر الجادرية مغلق غداً، وقد نتأخر عشر دقائق.');
  await getButton(page, 'أرسل الإعلان').click();
  await captureText(page, 'announcement-confirmation', 'إرسال الإعلان؟');
  await submitSheet(page, 'أرسل الآن');
  await captureText(page, 'announcement-sent', '7 ركاب');
});

test('riders', async ({ openApp }) => {
  const page = await openApp('staff');
  await openMenuItem(page, 'الركاب');
  await captureText(page, 'riders', /مقعد \d/);
  await page.getByPlaceholder('ابحث بالاسم أو الهاتف').fill('غير موجود');
  await captureText(page, 'riders-no-results', 'لا نتائج مطابقة');
  await goBack(page);
  await openRider(page, '07700000014', 'زهراء علي');
  await captureText(page, 'rider', 'انقل الراكب');
  await page.getByRole('radio', { name: 'الدفعات' }).click();
  await captureText(page, 'rider-payments', '75,000');
  await getButton(page, '75,000').first().click();
  await captureText(page, 'rider-payment', 'تفاصيل الدفعة');
  await closeSheet(page);
  await goBack(page);
  await page.getByPlaceholder('ابحث بالاسم أو الهاتف').fill('07700000010');
  await getButton(page, '0770 000 0010').click();
  await captureText(page, 'rider-new', 'لم يرسل أي طلب');
});

test('refunds and staff accounts', async ({ openApp }) => {
  const page = await openApp('staff');
  await openMenuItem(page, 'إعادة المبالغ');
  await captureText(page, 'refunds', 'مرجع البوابة');
  await getButton(page, 'سجّل الإعادة').click();
  await captureText(page, 'refund-confirmation', 'هل أُعيد المبلغ؟');
  await submitSheet(page, 'نعم، أُعيد المبلغ');
  await captureText(page, 'refunds-empty', 'لا مبالغ تنتظر الإعادة');
  await page.getByRole('radio', { name: 'أُعيدت' }).click();
  await captureText(page, 'refunds-settled', /^أعاده /);
  await goBack(page);

  await openMenuItem(page, 'فريق العمليات');
  await getButton(page, 'أنت').click();
  await captureText(page, 'staff-own-deactivation', 'هذا حسابك');
  await closeSheet(page);
  await getButton(page, 'عضو جديد').click();
  await getField(page, 'الاسم الكامل').fill('نور سعد');
  await getField(page, 'رقم الهاتف').fill('0770 000 0014');
  await getButton(page, 'أضف العضو').click();
  await captureText(page, 'staff-form-refused', 'هذا رقم راكب');
  await getField(page, 'رقم الهاتف').fill('0770 000 0010');
  await submitSheet(page, 'أضف العضو');
  await captureText(page, 'staff', 'نور سعد');
});

test('a list and a record while loading and after an error', async ({ openApp, context }) => {
  const page = await openApp('staff');
  await context.route('**/staff/riders?*', () => undefined);
  await context.route('**/staff/refunds?*', route => route.fulfill({ status: 503 }));
  await context.route(/\/staff\/lines\/\d+$/, route => route.fulfill({ status: 503 }));
  await openMenuItem(page, 'الركاب');
  await capture(page, 'list-loading');
  await goBack(page);
  await openMenuItem(page, 'إعادة المبالغ');
  await captureText(page, 'list-error', 'تعذّر التحميل');
  await goBack(page);
  await openMenuItem(page, 'الخطوط والمقاعد');
  await getButton(page, 'المنصور').click();
  await captureText(page, 'record-error', 'تعذّر التحميل');
});
