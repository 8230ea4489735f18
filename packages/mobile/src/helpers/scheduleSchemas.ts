// Validation rules of the day and shift forms.
import { z } from 'zod';

import { t } from '../strings';
import { refineRideTimes } from './rideSchemas';

export const scheduleDaySchema = z
  .object({
    isEnabled: z.boolean(),
    arrivalTime: z.string(),
    returnTime: z.string(),
    endsNextDay: z.boolean(),
  })
  .superRefine(refineRideTimes);

export const shiftSchema = z
  .object({
    startTime: z.string(),
    endTime: z.string(),
    endsNextDay: z.boolean(),
    weekdays: z.array(z.number()).min(1, t('schedule.shift.weekdaysRequired')),
  })
  .superRefine(({ startTime: arrivalTime, endTime: returnTime, endsNextDay }, context) =>
    refineRideTimes({ arrivalTime, returnTime, endsNextDay }, context, 'endTime'),
  );
