// Deleting a rider's account.
import type { RiderSummaryPage } from '../packages/mobile/src/api';
import { expect, PERSONAS, test } from './support';

test('a rider deletes the account and is no longer found by staff', async ({ openApp, server }) => {
  const staff = await server.signIn('staff');
  const searchPath = `/staff/riders?search=${encodeURIComponent(PERSONAS.activeRider)}`;
  expect((await staff.get<RiderSummaryPage>(searchPath)).results).toHaveLength(1);
  const rider = await openApp('activeRider');
  await rider.getByRole('tab', { name: 'حسابي' }).click();
  await rider.getByRole('button', { name: 'حذف الحساب' }).click();
  await expect(rider.getByText('ستخسر مقعدك، ولا يُسترد المبلغ')).toBeVisible();

  await rider.getByRole('button', { name: 'حذف حسابي' }).click();
  await rider.getByRole('button', { name: 'نعم، احذف حسابي' }).click();

  await expect(rider.getByText('حُذف حسابك وبياناتك الشخصية.')).toBeVisible();
  expect((await staff.get<RiderSummaryPage>(searchPath)).results).toEqual([]);
});
