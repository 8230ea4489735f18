// Explains a refused sign-in step, with the waiting time when the server states one.
import { formatMinutes } from '../helpers/durations';
import { t } from '../strings';
import { parseApiError } from './apiError';
import { getErrorMessage } from './errorMessages';

export function getSignInErrorMessage(
  error: unknown,
  remainingSeconds = parseApiError(error).retryAfterSeconds,
): string {
  const message = getErrorMessage(error);
  return remainingSeconds
    ? t('auth.retryAfter', { message, duration: formatMinutes(Math.ceil(remainingSeconds / 60)) })
    : message;
}
