// Validation of the text and number fields that forms share.
import { z } from 'zod';

import { t } from '../strings';
import { formatWholeNumber, parseWholeNumber } from './numbers';

export function createOptionalTextSchema(maxLength: number) {
  return z.string().trim().max(maxLength, t('common.textTooLong', { maxLength }));
}

export function createTextSchema(
  maxLength: number,
  requiredMessage: string = t('fleet.validation.required'),
) {
  return createOptionalTextSchema(maxLength).min(1, requiredMessage);
}

/** Parses typed text in any digit script to a number within the inclusive range. */
export function createWholeNumberSchema(minimum: number, maximum: number) {
  const message = t('fleet.validation.range', {
    minimum: formatWholeNumber(minimum),
    maximum: formatWholeNumber(maximum),
  });
  return z
    .string()
    .transform(parseWholeNumber)
    .pipe(z.number(message).min(minimum, message).max(maximum, message));
}
