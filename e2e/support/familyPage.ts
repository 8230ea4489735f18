// Opens the family page on a link that the persona `activeRider` shares.
import type { Page } from '@playwright/test';

import type { DemoTrip } from './demoTrip';
import type { Server } from './server';

export async function createShareLink(server: Server, trip: DemoTrip): Promise<string> {
  const rider = await server.signIn('activeRider');
  return (await rider.post<{ url: string }>(`/trips/${trip.id}/share-link`)).url;
}

export async function openFamilyPage(page: Page, server: Server, trip: DemoTrip): Promise<void> {
  await page.goto(await createShareLink(server, trip));
  await page.getByText('حيدر').waitFor();
}
