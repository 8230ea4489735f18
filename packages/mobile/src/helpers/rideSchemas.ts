// Validation of a ride's points and times, which the request, line and schedule forms share.
import { z } from 'zod';

import { ERROR_TEXTS, t } from '../strings';
import { computeDistanceMeters, type GeoPoint } from './geometry';
import { findRideTimesError, type RideTimes } from './rideTimes';

const MIN_TRIP_DISTANCE_METERS = 500;

export const pinSchema = z
  .object({ lat: z.number(), lng: z.number() })
  .nullable()
  .pipe(z.object({ lat: z.number(), lng: z.number() }, t('requests.form.pinRequired')));

/** Reports invalid `times` at the form's field `fieldName`. */
export function refineRideTimes(
  times: RideTimes,
  context: z.RefinementCtx,
  fieldName = 'returnTime',
): void {
  const code = findRideTimesError(times);
  if (code) {
    context.addIssue({ code: 'custom', path: [fieldName], message: ERROR_TEXTS[code] });
  }
}

export function refineRide(
  values: RideTimes & { start: GeoPoint; destination: GeoPoint },
  context: z.RefinementCtx,
): void {
  if (computeDistanceMeters(values.start, values.destination) < MIN_TRIP_DISTANCE_METERS) {
    const message = ERROR_TEXTS.points_too_close;
    context.addIssue({ code: 'custom', path: ['destination'], message });
  }
  refineRideTimes(values, context);
}
