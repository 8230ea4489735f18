// Every failure of a request reaches the user as Arabic text.
import { AxiosError } from 'axios';

import { getErrorMessage, showFormError } from '../../src/services/errorMessages';
import { ERROR_TEXTS, t } from '../../src/strings';

function buildResponseError(status: number, data: unknown) {
  return new AxiosError('Request failed', undefined, undefined, null, { status, data });
}

test.each([
  ['a timeout', new AxiosError('timeout', AxiosError.ECONNABORTED), t('common.noConnection')],
  ["a proxy's 502 page", buildResponseError(502, '<html>'), t('common.noConnection')],
  [
    'a known code',
    buildResponseError(503, { code: 'sms_unavailable' }),
    ERROR_TEXTS.sms_unavailable,
  ],
  [
    'a code of a newer server',
    buildResponseError(400, { code: 'new_rule' }),
    t('app.unexpectedError'),
  ],
  ['a programming error', new TypeError('x is undefined'), t('app.unexpectedError')],
])('%s has its message', (_description, error, expectedMessage) => {
  expect(getErrorMessage(error)).toBe(expectedMessage);
});

test("the server's field error is set on that field of the form", () => {
  const form = { getValues: () => ({ fullName: '' }), setError: jest.fn() };

  showFormError(form, buildResponseError(400, { code: 'field_too_long', field: 'fullName' }));

  expect(form.setError).toHaveBeenCalledWith(
    'fullName',
    { message: ERROR_TEXTS.field_too_long },
    { shouldFocus: true },
  );
});
