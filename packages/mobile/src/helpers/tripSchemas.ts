// The rules of staff's trip forms.

import { z } from 'zod';

import { t } from '../strings';
import { createTextSchema } from './fieldSchemas';

export const MAX_CANCEL_NOTE_LENGTH = 200;

export const cancellationSchema = z.object({
  note: createTextSchema(MAX_CANCEL_NOTE_LENGTH, t('today.cancel.reasonRequired')),
});

export const substitutionSchema = z.object({
  driverId: z.number(t('today.substitution.driverRequired')),
  driverName: z.string().optional(),
  vehicleId: z.number(t('today.substitution.vehicleRequired')),
  vehiclePlate: z.string().optional(),
  includesOtherTrip: z.boolean(),
});
