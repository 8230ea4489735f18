// An emergency report reaches staff exactly once, whatever the phone and the network do.
import type { StaffEmergencyPage } from '../packages/mobile/src/api';
import { expect, PERSONAS, type Server, test, updateDevice, waitForDeviceEvent } from './support';
import { DemoTrip } from './support/demoTrip';
import {
  openEmergencyScreen,
  postEmergency,
  raiseEmergency,
  REPORT_POSITION,
} from './support/emergencies';

async function listStaffReports(server: Server) {
  const staff = await server.signIn('staff');
  return (await staff.get<StaffEmergencyPage>('/staff/emergencies')).results;
}

test('acceptance 11: an offline emergency is queued, then reaches staff with coordinates', async ({
  openApp,
}) => {
  const staff = await openApp('staff');
  const rider = await openApp('activeRider', { position: REPORT_POSITION });
  await openEmergencyScreen(rider);
  await updateDevice(rider, { network: 'offline' });

  await raiseEmergency(rider);
  await expect(rider.getByRole('heading', { name: 'لم يُرسل بعد' })).toBeVisible();
  await rider.getByRole('button', { name: 'اتصل بالشرطة 911' }).click();
  expect(JSON.stringify(await waitForDeviceEvent(rider, 'dial'))).toContain('911');

  await updateDevice(rider, { network: 'online' });
  await expect(rider.getByRole('heading', { name: 'وصل بلاغك' })).toBeVisible();
  await staff.getByRole('button', { name: 'بلاغ طوارئ لم يُستلم' }).click();
  await expect(staff.getByText('33.31280, 44.36150')).toBeVisible();
});

test('a report raised after an offline cold start survives a second restart', async ({
  openApp,
  server,
}) => {
  const rider = await openApp('newRider');
  await updateDevice(rider, { network: 'offline' });
  await rider.reload();
  await openEmergencyScreen(rider);
  await raiseEmergency(rider);
  await expect(rider.getByRole('heading', { name: 'لم يُرسل بعد' })).toBeVisible();

  await rider.reload();
  await updateDevice(rider, { network: 'online' });

  await expect
    .poll(() => listStaffReports(server))
    .toMatchObject([{ reporter: { phone: PERSONAS.newRider } }]);
});

test('a report whose response is lost is stored once', async ({ openApp, server }) => {
  const rider = await openApp('activeRider');
  await openEmergencyScreen(rider);
  let attemptCount = 0;
  await rider.route('**/emergencies', async route => {
    const response = await route.fetch();
    attemptCount += 1;
    await (attemptCount === 1 ? route.abort() : route.fulfill({ response }));
  });

  await raiseEmergency(rider);

  await expect(rider.getByRole('heading', { name: 'وصل بلاغك' })).toBeVisible();
  expect(attemptCount).toBeGreaterThan(1);
  expect(await listStaffReports(server)).toHaveLength(1);
});

test('a report is sent without a position when GPS does not answer, and gets a later fix', async ({
  openApp,
  server,
}) => {
  const rider = await openApp('activeRider', { position: null });
  await openEmergencyScreen(rider);

  await raiseEmergency(rider);
  await expect.poll(() => listStaffReports(server)).toMatchObject([{ position: null }]);
  await expect(rider.getByText('بلا موقع')).toBeVisible();

  await updateDevice(rider, { position: REPORT_POSITION });
  await expect.poll(() => listStaffReports(server)).toMatchObject([{ position: REPORT_POSITION }]);
});

test('the reporter sees staff acknowledge and close the report', async ({ openApp, server }) => {
  await postEmergency(await server.signIn('activeRider'));
  const rider = await openApp('activeRider');
  await openEmergencyScreen(rider);
  const staff = await openApp('staff');
  await staff.getByRole('tab', { name: 'الطوارئ' }).click();

  await staff.getByRole('button', { name: 'استلام البلاغ' }).click();
  await expect(rider.getByRole('heading', { name: 'الفريق يتابع بلاغك' })).toBeVisible();
  await expect(staff.getByText('بلاغ طوارئ لم يُستلم')).toBeHidden();

  await staff.getByRole('button', { name: 'إغلاق البلاغ' }).click();
  await staff.getByRole('textbox', { name: 'ملاحظة الإغلاق' }).fill('اتصلنا بها وهي بخير');
  await staff.getByRole('button', { name: 'حفظ وإغلاق' }).click();
  await expect(rider.getByText('أُغلق البلاغ')).toBeVisible();
  await expect(staff.getByText('لا بلاغات مفتوحة')).toBeVisible();
});

test("a driver's report names the running trip", async ({ openApp, server }) => {
  const trip = await DemoTrip.load(server);
  await trip.start();
  const driver = await openApp('driver');
  await expect(driver.getByRole('button', { name: 'رجوع' })).toBeVisible();

  await openEmergencyScreen(driver);
  await raiseEmergency(driver);

  await expect
    .poll(() => listStaffReports(server))
    .toMatchObject([{ reporter: { role: 'driver' }, trip: { id: trip.id } }]);
});
