// A notification's way from the server to the phone, the list and its target screen.
import type { BrowserContext } from '@playwright/test';

import {
  expect,
  type Page,
  type Server,
  tapNotification,
  test,
  waitForDeviceEvent,
} from './support';

const REASON = 'لا يوجد خط إلى وجهتك حالياً';

async function rejectSubmittedRequest(server: Server): Promise<void> {
  const rider = await server.signIn('submittedRider');
  const { request } = await rider.get<{ request: { id: number } }>('/home');
  await (
    await server.signIn('staff')
  ).post(`/staff/requests/${request.id}/reject`, { text: REASON });
}

/** Resolves once the account socket is authenticated, so that no notification is missed. */
async function openConnectedApp(
  context: BrowserContext,
  openApp: () => Promise<Page>,
): Promise<Page> {
  const firstFrame = new Promise(resolve =>
    context.once('page', page =>
      page.on('websocket', socket => socket.on('framereceived', resolve)),
    ),
  );
  const page = await openApp();
  await firstFrame;
  return page;
}

for (const isColdStart of [false, true]) {
  test(`a tap opens the target screen ${isColdStart ? 'from a cold start' : 'in the running app'}`, async ({
    context,
    openApp,
    server,
  }) => {
    const page = await openConnectedApp(context, () => openApp('submittedRider'));
    await rejectSubmittedRequest(server);
    expect((await waitForDeviceEvent(page, 'notification')).title).toBe('تعذّر قبول طلبك');

    await tapNotification(page, { isColdStart });

    await expect(page.getByRole('heading', { name: 'تفاصيل الطلب' })).toBeVisible();
  });
}

test('opening a notification from the list marks it read', async ({ openApp, server }) => {
  await rejectSubmittedRequest(server);
  const page = await openApp('submittedRider');
  await page.getByRole('button', { name: /^الإشعارات: / }).click();

  await page.getByRole('button', { name: /^غير مقروء · تعذّر قبول طلبك/ }).click();
  await expect(page.getByRole('heading', { name: 'تفاصيل الطلب' })).toBeVisible();
  await page.getByRole('button', { name: 'رجوع' }).click();

  await expect(page.getByRole('button', { name: /^تعذّر قبول طلبك/ })).toBeVisible();
});
