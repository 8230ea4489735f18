// Validation rules of the day and shift forms.
import { z } from 'zod';

import { ERROR_TEXTS, t } from '../strings';
import { findRideTimesError } from './rideTimes';

export const scheduleDaySchema = z
  .object({
    isEnabled: z.boolean(),
    arrivalTime: z.string(),
    returnTime: z.string(),
    endsNextDay: z.boolean(),
  })
  .superRefine((day, context) => {
    const code = findRideTimesError(day);
    if (code) {
      context.addIssue({ code: 'custom', path: ['returnTime'], message: ERROR_TEXTS[code] });
    }
  });

export const shiftSchema = z
  .object({
    startTime: z.string(),
    endTime: z.string(),
    endsNextDay: z.boolean(),
    weekdays: z.array(z.number()).min(1, t('schedule.shift.weekdaysRequired')),
  })
  .superRefine(({ startTime: arrivalTime, endTime: returnTime, endsNextDay }, context) => {
    const code = findRideTimesError({ arrivalTime, returnTime, endsNextDay });
    if (code) {
      context.addIssue({ code: 'custom', path: ['endTime'], message: ERROR_TEXTS[code] });
    }
  });
