// Screenshots of the emergency screens for reporters and staff.
import { capture, expect, test, updateDevice } from '../support';
import { DemoTrip } from '../support/demoTrip';
import { openEmergencyScreen, postEmergency, raiseEmergency } from '../support/emergencies';

test('emergency before it is delivered', async ({ openApp }) => {
  const rider = await openApp('activeRider', { locationPermission: 'denied' });
  await openEmergencyScreen(rider);
  await expect(rider.getByText('هل أنت في خطر؟')).toBeVisible();
  await capture(rider, 'emergency-idle');

  await rider.getByRole('button', { name: 'أرسل بلاغ طوارئ' }).click();
  await expect(rider.getByRole('dialog')).toBeVisible();
  await capture(rider, 'emergency-confirmation');
  await rider.getByRole('button', { name: 'تراجع' }).click();
  await expect(rider.getByRole('dialog')).toBeHidden();

  await updateDevice(rider, { network: 'offline' });
  await raiseEmergency(rider);
  await expect(rider.getByRole('dialog')).toBeHidden();
  await expect(rider.getByText('لم يُرسل بعد')).toBeVisible();
  await capture(rider, 'emergency-queued');
});

test('emergency after it is delivered', async ({ openApp, server }) => {
  const path = `/staff/emergencies/${await postEmergency(await server.signIn('activeRider'))}`;
  const staff = await server.signIn('staff');
  const rider = await openApp('activeRider');
  await openEmergencyScreen(rider);
  await expect(rider.getByText('وصل بلاغك')).toBeVisible();
  await capture(rider, 'emergency-sent');

  await staff.post(`${path}/acknowledge`);
  await expect(rider.getByText('الفريق يتابع بلاغك')).toBeVisible();
  await capture(rider, 'emergency-acknowledged');

  await staff.post(`${path}/close`, { note: 'بخير' });
  await expect(rider.getByText('أُغلق البلاغ')).toBeVisible();
  await capture(rider, 'emergency-closed');
});

test('staff emergencies without an open report', async ({ openApp }) => {
  const staff = await openApp('staff');
  await staff.getByRole('tab', { name: 'الطوارئ' }).click();
  await expect(staff.getByText('لا بلاغات مفتوحة')).toBeVisible();
  await capture(staff, 'staff-empty');

  await staff.getByRole('button', { name: 'المغلقة' }).click();
  await expect(staff.getByText('ضغطت الزر بالخطأ')).toBeVisible();
  await capture(staff, 'staff-closed-list');

  await staff.getByRole('button', { name: 'ضغطت الزر بالخطأ' }).click();
  await expect(staff.getByText('استُلم البلاغ')).toBeVisible();
  await capture(staff, 'staff-detail-closed', { isTall: true });
});

test('staff emergencies with open reports', async ({ openApp, server }) => {
  await (await DemoTrip.load(server)).start();
  await postEmergency(await server.signIn('activeRider'));
  await server.setClock('2027-01-10T07:04:00+03:00');
  await server.runPeriodicTasks();
  await postEmergency(await server.signIn('newRider'), { position: null });
  const staff = await openApp('staff');
  await staff.getByRole('tab', { name: 'الطوارئ' }).click();
  await expect(staff.getByText('نُبّه المناوب')).toBeVisible();
  await capture(staff, 'staff-open');

  await staff.getByRole('button', { name: 'بلاغان لم يُستلما' }).click();
  await expect(staff.getByRole('button', { name: 'اتصل بالسائق' })).toBeVisible();
  await capture(staff, 'staff-detail-open', { isTall: true });

  await staff.getByRole('button', { name: 'استلام البلاغ' }).click();
  await staff.getByRole('button', { name: 'إغلاق البلاغ' }).click();
  await staff.getByRole('button', { name: 'حفظ وإغلاق' }).click();
  await expect(staff.getByText('اكتب ملاحظة قبل الإغلاق')).toBeVisible();
  await capture(staff, 'staff-closing');
  await staff.getByRole('button', { name: 'تراجع' }).click();
  await expect(staff.getByRole('dialog')).toBeHidden();

  await capture(staff, 'staff-detail-acknowledged', { isTall: true });

  await staff.getByRole('button', { name: 'بلاغ طوارئ لم يُستلم' }).click();
  await expect(staff.getByText('وصل البلاغ بلا موقع')).toBeVisible();
  await capture(staff, 'staff-detail-without-position');
});

test('staff emergencies that fail to load', async ({ openApp, context }) => {
  await context.route('**/staff/emergencies?*', route => route.fulfill({ status: 503 }));
  const staff = await openApp('staff');
  await staff.getByRole('tab', { name: 'الطوارئ' }).click();
  await expect(staff.getByRole('button', { name: 'أعد المحاولة' })).toBeVisible();
  await capture(staff, 'staff-error');
});
