// The loading states of staff's tabs and record screens.
import { capture, expect, type Page, test } from '../support';
import { FIRST_LINE } from '../support/booking';
import { getButton } from '../support/locators';
import { openMenuItem } from '../support/management';

const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

const SCENARIOS: Record<string, { url: RegExp; openScreen: (page: Page) => Promise<void> }> = {
  queue: { url: /staff\/requests\?/, openScreen: page => openTab(page, 'الطلبات') },
  emergencies: { url: /staff\/emergencies\?/, openScreen: page => openTab(page, 'الطوارئ') },
  inbox: { url: /staff\/support\/threads\?/, openScreen: page => openTab(page, 'الدعم') },
  ratings: { url: /staff\/ratings\?/, openScreen: page => openMenuItem(page, 'التقييمات') },
  map: { url: /staff\/trips\/map/, openScreen: page => getButton(page, 'خريطة الرحلات').click() },
  trip: { url: /staff\/trips\/\d+$/, openScreen: page => getButton(page, 'انقطع الموقع').click() },
  review: {
    url: /staff\/requests\/\d+\/lines/,
    async openScreen(page) {
      await openTab(page, 'الطلبات');
      await getButton(page, 'يوسف خالد').click();
    },
  },
  line: {
    url: /staff\/lines\/\d+\/seats/,
    async openScreen(page) {
      await openMenuItem(page, 'الخطوط والمقاعد');
      await getButton(page, FIRST_LINE).click();
    },
  },
};

for (const [name, { url, openScreen }] of Object.entries(SCENARIOS)) {
  test(`${name} while loading`, async ({ openApp, context }) => {
    await context.route(url, () => undefined);
    const page = await openApp('staff');
    await Promise.all([page.waitForRequest(url), openScreen(page)]);
    await expect(page.getByLabel('جارٍ التحميل').filter({ visible: true }).first()).toBeVisible();
    await capture(page, name);
  });
}
