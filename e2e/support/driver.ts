// Steps of driver mode that its tests and screenshots share.
import { expect, type Locator, type Page } from '@playwright/test';

import type {
  DriverDays,
  DriverTrip,
  PickupEventKind,
} from '../../packages/mobile/src/api/types.gen';
import type { ApiClient, Server } from './server';

/** Five minutes before line 1 leaves the university. */
export const HOME_TRIP_TIME = '2027-01-10T14:25:00+03:00';

/** Returns the demo driver's API client and next trip. */
export async function getNextTrip(server: Server): Promise<{ api: ApiClient; trip: DriverTrip }> {
  const api = await server.signIn('driver');
  const { today } = await api.get<DriverDays>('/driver/trips');
  return { api, trip: today.find(({ status }) => ['scheduled', 'running'].includes(status))! };
}

/** Starts the next trip through the API and gives its first riders the `marks`, in order. */
export async function startNextTrip(
  server: Server,
  marks: PickupEventKind[] = [],
): Promise<DriverTrip> {
  const { api, trip } = await getNextTrip(server);
  await api.post(`/driver/trips/${trip.id}/start`);
  for (const [index, kind] of marks.entries()) {
    await api.post(`/driver/trips/${trip.id}/pickups/${trip.pickups[index].riderId}`, { kind });
  }
  return trip;
}

/** Gives `trip` to a free driver and returns that driver's phone number. */
export async function substituteDriver(server: Server, trip: DriverTrip): Promise<`+964${string}`> {
  const staff = await server.signIn('staff');
  const phone = '+9647709990001';
  const driver = await staff.post<{ id: number }>('/staff/drivers', {
    phone,
    fullName: 'سجاد عادل',
    isVerified: true,
  });
  await staff.post(`/staff/trips/${trip.id}/substitution`, {
    driverId: driver.id,
    vehicleId: trip.vehicle!.id,
  });
  return phone;
}

export async function dragSheetUp(page: Page, handle: Locator): Promise<void> {
  await expect(handle).toBeInViewport();
  await handle.hover();
  await page.mouse.down();
  await page.mouse.move(200, 60, { steps: 12 });
  await page.mouse.up();
}
