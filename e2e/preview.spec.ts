// The dev panel around the preview, in a desktop window.
import { expect, test } from './support';

test.use({ viewport: { width: 1280, height: 900 }, isMobile: false });

test('a test login signs in only its own tab', async ({ context }) => {
  const riderTab = await context.newPage();
  await riderTab.goto('/');
  await riderTab.getByRole('button', { name: 'Active on line 1' }).click();
  await expect(riderTab.frameLocator('iframe').getByRole('tab', { name: 'طلباتي' })).toBeVisible();

  const otherTab = await context.newPage();
  await otherTab.goto('/');

  await expect(otherTab.frameLocator('iframe').getByRole('textbox')).toBeVisible();
});

test('the network switch takes the app offline', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Active on line 1' }).click();

  await page.getByRole('button', { name: 'Offline' }).click();

  await expect(page.frameLocator('iframe').getByText('أنت غير متصل').first()).toBeVisible();
});

test('the panel shows the code of the latest SMS', async ({ page, server }) => {
  await server.post('/auth/request-code', { phone: '07701234567' });
  const code = await server.getSmsCode('+9647701234567');

  await page.goto('/');

  await expect(page.getByText(code)).toBeVisible();
});
