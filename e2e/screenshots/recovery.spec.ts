// Screenshot of the screen that follows a render error.
import { capture, expect, test as base } from '../support';

// React logs the render error that this scenario provokes.
const test = base.extend({ checkConsole: async ({ context: _context }, use) => use() });

test('recovery', async ({ openApp, context }) => {
  await context.route('**/home', route => route.fulfill({ json: {} }));
  const page = await openApp('activeRider');
  await expect(page.getByText('حدث خلل في التطبيق')).toBeVisible();
  await capture(page, 'recovery');
});
