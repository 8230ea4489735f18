// Steps of requesting, reviewing, paying and managing a seat.
import type { Locator, Page } from '@playwright/test';

import type {
  LineCandidate,
  SeatRequest,
  SeatRequestPage,
} from '../../packages/mobile/src/api/types.gen';
import { getButton, getHeading } from './locators';
import type { Login } from './personas';
import type { Server } from './server';

export const FIRST_LINE = 'المنصور ← جامعة بغداد';
export const SECOND_LINE = 'اليرموك ← جامعة بغداد';

export async function openMyRequests(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'طلباتي' }).click();
  await getHeading(page, 'طلباتي').waitFor();
}

export async function openNewRequest(page: Page): Promise<void> {
  await openMyRequests(page);
  await getButton(page, 'طلب جديد').click();
}

export async function pickPlace(page: Page, name: string): Promise<void> {
  await page.getByRole('radio', { name, exact: true }).click();
}

/** Fills the first two steps of New request. */
export async function enterRoute(page: Page, neighbourhood = 'المنصور'): Promise<void> {
  await pickPlace(page, neighbourhood);
  await getButton(page, 'أكّد نقطة الانطلاق').click();
  await page.getByRole('radio', { name: 'جامعة', exact: true }).click();
  await pickPlace(page, 'جامعة بغداد');
  await getButton(page, 'أكّد الوجهة').click();
  await getHeading(page, 'ما أوقات دوامك؟').waitFor();
}

export async function openLatestRequest(page: Page): Promise<void> {
  await openMyRequests(page);
  await getButton(page, /←/).first().click();
  await page.getByRole('listitem').first().waitFor();
}

export async function openPay(page: Page): Promise<void> {
  await openLatestRequest(page);
  await getButton(page, /^ادفع/).click();
  await page.getByRole('checkbox').waitFor();
}

export function getGatewayButton(page: Page, name: string): Locator {
  return page.frameLocator('iframe').getByText(name, { exact: true });
}

/** Accepts the notice on the Pay screen and waits for the gateway's page. */
export async function openGateway(page: Page): Promise<void> {
  await page.getByRole('checkbox').click();
  await getButton(page, /^ادفع/).click();
  await getGatewayButton(page, 'إتمام الدفع').waitFor();
}

export async function payAtGateway(page: Page): Promise<void> {
  await openGateway(page);
  await getGatewayButton(page, 'إتمام الدفع').click();
  await getButton(page, 'إلى الرئيسية').waitFor();
}

export async function openSubscription(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'حسابي' }).click();
  await getButton(page, 'اشتراكي وإيصالاتي').click();
  await getHeading(page, 'الإيصالات').waitFor();
}

export async function openQueue(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'الطلبات' }).click();
  await getHeading(page, 'الطلبات').waitFor();
}

export async function openReview(page: Page, riderName: string): Promise<void> {
  await openQueue(page);
  await getButton(page, riderName).click();
  await getHeading(page, 'الخطوط المقترحة').waitFor();
}

export async function assignSeat(page: Page, lineName: string, seatNumber: number): Promise<void> {
  await page.getByRole('radio', { name: lineName }).click();
  await page.getByRole('radio', { name: `مقعد ${seatNumber}: شاغر` }).click();
  await getButton(page, `خصّص المقعد ${seatNumber}`).click();
  await getHeading(page, 'الطلبات').waitFor();
}

export async function fetchLatestRequest(server: Server, login: Login): Promise<SeatRequest> {
  const rider = await server.signIn(login);
  return (await rider.get<SeatRequestPage>('/requests')).results[0]!;
}

/** Returns the status of a seat on a line that still has a free one. */
export async function fetchSeatStatus(
  server: Server,
  lineName: string,
  seatNumber: number,
): Promise<string | undefined> {
  const { id } = await fetchLatestRequest(server, 'submittedRider');
  const staff = await server.signIn('staff');
  const candidates = await staff.get<LineCandidate[]>(`/staff/requests/${id}/lines`);
  const seats = candidates.find(({ line }) => line.name === lineName)?.seats;
  return seats?.find(seat => seat.number === seatNumber)?.status;
}
