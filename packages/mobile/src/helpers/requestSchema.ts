// Validation rules of the New request form.
import { z } from 'zod';

import { ERROR_TEXTS, t } from '../strings';
import { computeDistanceMeters, type GeoPoint } from './geometry';
import { findRideTimesError, type RideTimes } from './rideTimes';

export const MAX_PLACE_NAME_LENGTH = 80;
export const MAX_STAFF_NOTE_LENGTH = 300;
const MIN_TRIP_DISTANCE_METERS = 500;

export const DESTINATION_TYPES = ['university', 'school', 'work'] as const;
export const SCHEDULE_MODES = ['weekly', 'shift'] as const;

export const pinSchema = z
  .object({ lat: z.number(), lng: z.number() })
  .nullable()
  .pipe(z.object({ lat: z.number(), lng: z.number() }, t('requests.form.pinRequired')));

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

/** Adds the issues of a ride's two points and two times; lines follow the same rules. */
export function refineRide(
  values: RideTimes & { start: GeoPoint; destination: GeoPoint },
  context: z.RefinementCtx,
): void {
  if (computeDistanceMeters(values.start, values.destination) < MIN_TRIP_DISTANCE_METERS) {
    const message = ERROR_TEXTS.points_too_close;
    context.addIssue({ code: 'custom', path: ['destination'], message });
  }
  const timesError = findRideTimesError(values);
  if (timesError) {
    context.addIssue({ code: 'custom', path: ['returnTime'], message: ERROR_TEXTS[timesError] });
  }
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
