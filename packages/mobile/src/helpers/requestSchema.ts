// Validation rules of the New request form.
import { z } from 'zod';

import { t } from '../strings';
import { pinSchema, refineRide } from './rideSchemas';

export const MAX_PLACE_NAME_LENGTH = 80;
export const MAX_STAFF_NOTE_LENGTH = 300;

export const DESTINATION_TYPES = ['university', 'school', 'work'] as const;
export const SCHEDULE_MODES = ['weekly', 'shift'] as const;

function createNameSchema(requiredMessage: string) {
  return z
    .string()
    .trim()
    .min(1, requiredMessage)
    .max(
      MAX_PLACE_NAME_LENGTH,
      t('requests.form.nameTooLong', { maxLength: MAX_PLACE_NAME_LENGTH }),
    );
}

export const requestSchema = z
  .object({
    start: pinSchema,
    startLabel: createNameSchema(t('requests.form.startLabelRequired')),
    destination: pinSchema,
    destinationType: z.enum(DESTINATION_TYPES),
    destinationName: createNameSchema(t('requests.form.destinationNameRequired')),
    arrivalTime: z.string(),
    returnTime: z.string(),
    endsNextDay: z.boolean(),
    scheduleMode: z.enum(SCHEDULE_MODES),
  })
  .superRefine(refineRide);

export type RequestFormValues = z.input<typeof requestSchema>;
export type ValidRequestValues = z.output<typeof requestSchema>;
