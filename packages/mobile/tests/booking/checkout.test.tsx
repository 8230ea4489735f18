// The Checkout screen: leaving the gateway's page, polling and its timeout.
import { act, screen } from '@testing-library/react-native';

import type { RiderScreenProps } from '../../src/navigation/parameters';
import { CheckoutScreen } from '../../src/screens/rider/CheckoutScreen';
import type { WebViewProps } from '../../src/services/device';
import { returnToForeground } from '../support/actions';
import { advanceTime, renderWithProviders } from '../support/renderApp';
import { buildPayment } from './builders';

const PAYMENT_ROUTE = 'GET /payments/1';
const SUCCESS_TITLE = 'تم الدفع، المقعد لك';
const { returnUrl } = buildPayment();

async function renderCheckout() {
  const props = { route: { params: { paymentId: 1 } } } as RiderScreenProps<'Checkout'>;
  const { adapters, server } = await renderWithProviders(<CheckoutScreen {...props} />, {
    routes: { [PAYMENT_ROUTE]: buildPayment() },
  });
  await screen.findByTestId('web-view');

  async function navigateTo(url: string): Promise<boolean> {
    const [{ shouldLoadUrl }] = adapters.WebView.mock.lastCall as unknown as [WebViewProps];
    const isLoaded = await act(async () => shouldLoadUrl(url));
    await advanceTime(0);
    return isLoaded;
  }

  return { adapters, server, navigateTo };
}

test('the redirect alone shows no success', async () => {
  const { navigateTo } = await renderCheckout();

  await navigateTo(`${returnUrl}?status=success`);

  expect(screen.getByText('نتأكد من الدفع')).toBeTruthy();
});

test('polling finds a result that arrives after the redirect', async () => {
  const { server, navigateTo } = await renderCheckout();
  await navigateTo(returnUrl);
  await advanceTime(30_000);

  server.routes[PAYMENT_ROUTE] = buildPayment({ status: 'succeeded' });
  await advanceTime(2100);

  expect(screen.getByText(SUCCESS_TITLE)).toBeTruthy();
});

test('after 60 s the screen is still confirming and offers no Retry', async () => {
  const { navigateTo } = await renderCheckout();
  await navigateTo(returnUrl);

  await advanceTime(60_000);

  expect(screen.getByText('ما زلنا نتأكد من الدفع')).toBeTruthy();
  expect(screen.queryByText('أعد المحاولة')).toBeNull();
});

test('polling stops after 60 s', async () => {
  const { server, navigateTo } = await renderCheckout();
  await navigateTo(returnUrl);
  await advanceTime(60_000);
  const requestCount = server.listRequests(PAYMENT_ROUTE).length;

  await advanceTime(10_000);

  expect(server.listRequests(PAYMENT_ROUTE)).toHaveLength(requestCount);
});

test("a bank app's link goes to the operating system instead of the web view", async () => {
  const { adapters, navigateTo } = await renderCheckout();

  expect(await navigateTo('zaincash://pay/1')).toBe(false);
  expect(adapters.links.openUrl).toHaveBeenCalledWith('zaincash://pay/1');
});

test("polling resumes on return from the bank's app", async () => {
  const { server, navigateTo } = await renderCheckout();
  await navigateTo('zaincash://pay/1');
  await advanceTime(120_000);
  await returnToForeground();
  await advanceTime(10_000);

  server.routes[PAYMENT_ROUTE] = buildPayment({ status: 'succeeded' });
  await advanceTime(2100);

  expect(screen.getByText(SUCCESS_TITLE)).toBeTruthy();
});
