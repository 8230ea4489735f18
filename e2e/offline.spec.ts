// The app without a network, and on a network that reaches nothing.
import { expect, type Page, test, updateDevice } from './support';
import { openSchedule } from './support/schedule';

const BANNER = 'أنت غير متصل';
const UNREACHABLE_TIMEOUT_MS = 15_000;

function getVisibleText(page: Page, text: string) {
  return page.getByText(text).filter({ visible: true }).last();
}

async function waitForCachedQuery(page: Page, operationId: string): Promise<void> {
  await page.waitForFunction(id => JSON.stringify(sessionStorage).includes(id), operationId);
}

test('Home and Schedule show cached data under the banner after an offline restart', async ({
  openApp,
}) => {
  const page = await openApp('activeRider');
  await openSchedule(page);
  await waitForCachedQuery(page, 'getSchedule');

  await updateDevice(page, { network: 'offline' });
  await page.reload();

  await expect(getVisibleText(page, BANNER)).toBeVisible();
  await expect(page.getByText('صعودك 7:18 ص')).toBeVisible();
  await openSchedule(page);
  await expect(page.getByRole('switch', { name: 'أركب يوم الأحد' })).toBeChecked();
});

for (const network of ['offline', 'unreachable'] as const) {
  test(`a write fails with "No connection" and keeps the form when the network is ${network}`, async ({
    openApp,
  }) => {
    const page = await openApp('activeRider');
    await page.getByRole('tab', { name: 'حسابي' }).click();
    await page.getByRole('button', { name: 'تعديل بياناتي' }).click();
    const nameField = page.getByRole('textbox', { name: 'الاسم الكامل' });
    await nameField.fill('زهراء علي حسن');

    await updateDevice(page, { network });
    await page.getByRole('button', { name: 'حفظ' }).click();

    await expect(getVisibleText(page, 'لا يوجد اتصال')).toBeVisible({
      timeout: UNREACHABLE_TIMEOUT_MS,
    });
    await expect(getVisibleText(page, BANNER)).toBeVisible();
    await expect(nameField).toHaveValue('زهراء علي حسن');
  });
}

test('a change made during an outage appears on reconnection', async ({ openApp, server }) => {
  const page = await openApp('activeRider');
  await expect(page.getByText('صعودك 7:18 ص')).toBeVisible();
  await updateDevice(page, { network: 'offline' });
  const rider = await server.signIn('activeRider');
  await rider.post('/schedule/skips', { date: '2027-01-10', directions: ['home'] });

  await updateDevice(page, { network: 'online' });

  await expect(page.getByText('العودة اليوم · لن تركب')).toBeVisible();
  await expect(page.getByText(BANNER)).toHaveCount(0);
});
