// Code entry: parsing, the resend timer, the lock and a lost connection.
import { fireEvent, screen } from '@testing-library/react-native';
import fc from 'fast-check';

import { extractCodeDigits } from '../../src/helpers/signInCode';
import { ErrorResponse } from '../support/fakeServer';
import { advanceTime, renderApp } from '../support/renderApp';

const DIGIT_SCRIPTS = ['0123456789', '٠١٢٣٤٥٦٧٨٩', '۰۱۲۳۴۵۶۷۸۹'];

async function openCodeScreen(routes = {}) {
  const app = await renderApp({
    user: null,
    routes: {
      'POST /auth/request-code': { phone: '+9647701234567', resendAfterSeconds: 60 },
      ...routes,
    },
  });
  fireEvent.changeText(await screen.findByPlaceholderText('0770 123 4567'), '07701234567');
  fireEvent.press(screen.getByText('أرسل الرمز'));
  await screen.findByLabelText('رمز الدخول');
  return app;
}

test('a code in any mix of digit scripts is found in a pasted message', () => {
  const digit = fc.tuple(fc.integer({ min: 0, max: 9 }), fc.constantFrom(...DIGIT_SCRIPTS));
  fc.assert(
    fc.property(fc.array(digit, { minLength: 6, maxLength: 6 }), digits => {
      const typedCode = digits.map(([value, script]) => script[value]).join('');

      expect(extractCodeDigits(`صالح 5 دقائق: ${typedCode}`)).toBe(
        digits.map(([value]) => value).join(''),
      );
    }),
    { seed: 1 },
  );
});

test('a code typed with spaces is joined', () => {
  expect(extractCodeDigits('123 456')).toBe('123456');
});

test('resending is offered only after the interval', async () => {
  await openCodeScreen();
  expect(screen.queryByText('أرسل رمزاً جديداً')).toBeNull();

  await advanceTime(61_000);

  expect(screen.getByText('أرسل رمزاً جديداً')).toBeOnTheScreen();
});

test('asking again too soon returns to the code that was already sent', async () => {
  await openCodeScreen({
    'POST /auth/request-code': new ErrorResponse(429, 'code_resend_too_soon', null, 42),
  });

  expect(screen.getByText(/0:42/)).toBeOnTheScreen();
});

test('the lock ends by itself', async () => {
  await openCodeScreen({
    'POST /auth/verify': new ErrorResponse(429, 'sign_in_locked', null, 600),
  });
  fireEvent.changeText(screen.getByLabelText('رمز الدخول'), '123456');
  await screen.findByText(/حاول بعد 10 دقائق/);

  await advanceTime(601_000);

  expect(screen.queryByText(/خمس محاولات/)).toBeNull();
  expect(screen.getByText('أرسل رمزاً جديداً')).toBeOnTheScreen();
});

test('the typed code survives a connection failure', async () => {
  const { server } = await openCodeScreen();
  server.isReachable = false;

  fireEvent.changeText(screen.getByLabelText('رمز الدخول'), '123456');

  await screen.findByText('لا يوجد اتصال');
  expect(screen.getByLabelText('رمز الدخول')).toHaveDisplayValue('123456');
});
