// Screenshots of the rider's screens while their first response is pending.
import { capture, expect, test } from '../support';
import { getButton, getHeading } from '../support/locators';

const SCREENS = [
  { name: 'schedule', path: '**/schedule', tab: 'جدولي', title: 'جدولي' },
  { name: 'requests', path: '**/requests?*', tab: 'طلباتي', title: 'طلباتي' },
  { name: 'notifications', path: '**/notifications?*', button: /^الإشعارات/, title: 'الإشعارات' },
  { name: 'support', path: '**/support/threads?*', button: /^الدعم/, title: 'الدعم' },
  {
    name: 'subscription',
    path: /\/subscriptions?[\w/-]*$/,
    button: /اشتراكك الشهري/,
    title: 'اشتراكي',
  },
  { name: 'pay', path: '**/pending-subscription', button: /^جدّد$/, title: 'دفع الاشتراك' },
];

for (const { name, path, tab, button, title } of SCREENS) {
  test(name, async ({ context, openApp }) => {
    await context.route(path, () => {});
    const page = await openApp('renewalDueRider');
    await (button ? getButton(page, button) : page.getByRole('tab', { name: tab })).click();
    await expect(getHeading(page, title)).toBeVisible();
    await capture(page, name);
  });
}
