// Turns request errors into Arabic text: as a string, as a toast or under a form's field.
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { ERROR_TEXTS, t } from '../strings';
import { parseApiError } from './apiError';
import { showToast } from './toast';

export function getErrorMessage(error: unknown): string {
  const { code } = parseApiError(error);
  if (code === 'no_connection') {
    return t('common.noConnection');
  }
  // A newer server may send a code that this release does not know.
  return code !== 'unexpected' && code in ERROR_TEXTS
    ? ERROR_TEXTS[code]
    : t('app.unexpectedError');
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), 'danger');
}

/** Shows the error under the field that the server names, or as a toast if the form lacks it. */
export function showFormError<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
): void {
  const { field } = parseApiError(error);
  if (field !== null && field in form.getValues()) {
    form.setError(
      field as Path<Values>,
      { message: getErrorMessage(error) },
      { shouldFocus: true },
    );
  } else {
    showErrorToast(error);
  }
}
