// Validation of the text and number fields of the management forms.
import { z } from 'zod';

import { t } from '../strings';
import { formatWholeNumber, parseWholeNumber } from './numbers';

export function createOptionalTextSchema(maxLength: number) {
  return z.string().trim().max(maxLength, t('fleet.validation.tooLong', { maxLength }));
}

export function createTextSchema(maxLength: number) {
  return createOptionalTextSchema(maxLength).min(1, t('fleet.validation.required'));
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
