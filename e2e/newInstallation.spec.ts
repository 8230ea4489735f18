// The whole service from an empty database, through the screens alone.
import type { StaffTripRowPage } from '../packages/mobile/src/api/types.gen';
import { expect, test } from './support';
import {
  assignSeat,
  enterRoute,
  FIRST_LINE,
  openNewRequest,
  openPay,
  openReview,
  payAtGateway,
} from './support/booking';
import { getButton, getHeading } from './support/locators';
import {
  fillDriver,
  fillLine,
  fillVehicle,
  goBack,
  installService,
  NEW_DRIVER,
  NEW_PLATE,
  openMenuItem,
} from './support/management';
import { enterCode, submitPhone, waitForCodeScreen } from './support/signIn';

const RIDER = { name: 'زهراء علي', phone: '+9647805556677' } as const;

test("an empty database reaches a paid rider's finished trip", async ({ openApp, server }) => {
  test.slow();
  await installService(server);
  const staff = await openApp('staff');

  await test.step('staff follow the set-up guide', async () => {
    await openMenuItem(staff, 'الخطوط والمقاعد');
    await getButton(staff, 'أضف مركبة').click();
    await fillVehicle(staff);
    await getButton(staff, 'أضف المركبة').click();
    await getButton(staff, 'أضف سائقاً موثّقاً').click();
    await fillDriver(staff);
    await getButton(staff, 'أضف السائق').click();
    await getButton(staff, 'أنشئ الخط').click();
    await fillLine(staff, NEW_DRIVER.name, NEW_PLATE);
    await getButton(staff, 'أنشئ الخط').click();
    await expect(getHeading(staff, 'تفاصيل الخط')).toBeVisible();
    await goBack(staff);
    await expect(getButton(staff, FIRST_LINE)).toBeVisible();
    await goBack(staff);
  });

  await test.step('a rider requests a seat, gets one and pays', async () => {
    const rider = await openApp();
    await submitPhone(rider, RIDER.phone);
    await waitForCodeScreen(rider);
    await enterCode(rider, await server.getSmsCode(RIDER.phone));
    await rider.getByRole('textbox', { name: 'الاسم الكامل' }).fill(RIDER.name);
    await rider.getByRole('radio').first().click();
    await getButton(rider, 'ابدأ').click();
    await openNewRequest(rider);
    await enterRoute(rider);
    await getButton(rider, 'أرسل الطلب').click();
    await openReview(staff, RIDER.name);
    await assignSeat(staff, FIRST_LINE, 4);
    await openPay(rider);
    await payAtGateway(rider);
  });

  await test.step('the driver runs the trip', async () => {
    const driver = await openApp(NEW_DRIVER.phone, { position: null });
    await getButton(driver, 'ابدأ الرحلة').click();
    await expect(getHeading(driver, RIDER.name)).toBeVisible();
    for (const action of [/^وصلت$/, /^صعد$/, 'إنهاء الرحلة', 'أنهِ الرحلة']) {
      await getButton(driver, action).click();
    }
    await expect(driver.getByText('رحلتك التالية · رحلة العودة')).toBeVisible();
  });

  const staffApi = await server.signIn('staff');
  const { results } = await staffApi.get<StaffTripRowPage>('/staff/trips?filter=ended');
  expect(await staffApi.get(`/staff/trips/${results[0].id}`)).toMatchObject({
    status: 'finished',
    pickups: [{ fullName: RIDER.name, seatNumber: 4, status: 'dropped_off' }],
  });
});
