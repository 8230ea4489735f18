// The rider's Home before and during a subscription.
import { expect, test } from './support';

test('acceptance 01: a new rider sees the empty state with a New request button', async ({
  openApp,
}) => {
  const page = await openApp('newRider');

  await expect(page.getByText('لا اشتراك بعد')).toBeVisible();
  await page.getByRole('button', { name: 'طلب جديد' }).click();

  await expect(page.getByRole('button', { name: 'رجوع' })).toBeVisible();
});

test("the date is the city's, whatever the phone's time zone", async ({ openApp, server }) => {
  await server.setClock('2027-01-30T21:30:00Z');

  const page = await openApp('newRider');

  await expect(page.getByText('الأحد 31 كانون الثاني')).toBeVisible();
});

test("skipping today's ride home shows on the trip card", async ({ openApp }) => {
  const page = await openApp('activeRider');

  await page.getByRole('button', { name: 'لن أركب', exact: true }).last().click();
  await page.getByRole('button', { name: 'رحلة العودة: لن أركب' }).click();

  await expect(page.getByText('العودة اليوم · لن تركب')).toBeVisible();
});

test('a started trip shows its ETA without a reload', async ({ openApp, server }) => {
  const page = await openApp('activeRider');
  await expect(page.getByText('صعودك 7:18 ص')).toBeVisible();
  const { tripId, pickups } = await server.get<{
    tripId: number;
    pickups: { lat: number; lng: number }[];
  }>('/dev/simulator/trip?direction=to_dest');

  await (await server.signIn('driver')).post(`/driver/trips/${tripId}/start`);
  await server.post('/dev/simulator/position', { tripId, ...pickups[0] });

  await expect(page.getByText(/يصل خلال/)).toBeVisible();
});
