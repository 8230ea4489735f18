// Screenshots of account deletion.
import { capture, expect, test } from '../support';
import { postEmergency } from '../support/emergencies';

test('account deletion', async ({ openApp, server }) => {
  const rider = await openApp('activeRider');
  await rider.getByRole('tab', { name: 'حسابي' }).click();
  await rider.getByRole('button', { name: 'حذف الحساب' }).click();
  await expect(rider.getByText('ستخسر مقعدك')).toBeVisible();
  await capture(rider, 'preview');

  await rider.getByRole('button', { name: 'حذف حسابي' }).click();
  await expect(rider.getByRole('dialog')).toBeVisible();
  await capture(rider, 'confirmation');
  await rider.getByRole('button', { name: 'تراجع' }).click();

  await postEmergency(await server.signIn('activeRider'));
  await expect(rider.getByRole('button', { name: 'حذف حسابي', exact: true })).toBeDisabled();
  await capture(rider, 'blocked-by-emergency');
});
