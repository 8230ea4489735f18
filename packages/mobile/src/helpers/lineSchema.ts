// Validation rules of the line form, and its values for a new or an existing line.
import { z } from 'zod';

import type { LineInputRequest, StaffLine } from '../api';
import { ERROR_TEXTS, t } from '../strings';
import {
  createOptionalTextSchema,
  createTextSchema,
  createWholeNumberSchema,
} from './fieldSchemas';
import { MAX_NAME_LENGTH, MAX_SEAT_COUNT } from './fleetSchemas';
import { pinSchema, refineRide } from './rideSchemas';

const MAX_LINE_NAME_LENGTH = 170;
const MIN_PRICE_IQD = 1_000;
const MAX_PRICE_IQD = 5_000_000;
const SUNDAY_TO_THURSDAY = [0, 1, 2, 3, 4];

export const lineSchema = z
  .object({
    name: createOptionalTextSchema(MAX_LINE_NAME_LENGTH),
    neighbourhood: createTextSchema(MAX_NAME_LENGTH),
    start: pinSchema,
    destinationName: createTextSchema(MAX_NAME_LENGTH),
    destination: pinSchema,
    arrivalTime: z.string(),
    returnTime: z.string(),
    endsNextDay: z.boolean(),
    operatingDays: z.array(z.number()).min(1, t('lines.form.daysRequired')),
    driverId: z
      .number()
      .nullable()
      .pipe(z.number(t('lines.form.driverRequired'))),
    vehicleId: z
      .number()
      .nullable()
      .pipe(z.number(t('lines.form.vehicleRequired'))),
    capacity: createWholeNumberSchema(1, MAX_SEAT_COUNT),
    priceIqd: createWholeNumberSchema(MIN_PRICE_IQD, MAX_PRICE_IQD),
    // What the form shows of the chosen driver and vehicle; it is not sent.
    driverName: z.string(),
    vehiclePlate: z.string(),
    vehicleSeatCount: z.number(),
  })
  .superRefine(refineRide)
  .refine(values => values.capacity <= values.vehicleSeatCount, {
    path: ['capacity'],
    message: ERROR_TEXTS.capacity_exceeds_vehicle,
  })
  .transform(({ driverName, vehiclePlate, vehicleSeatCount, ...body }): LineInputRequest => body);

export type LineFormValues = z.input<typeof lineSchema>;

export const NEW_LINE_VALUES: LineFormValues = {
  name: '',
  neighbourhood: '',
  start: null,
  destinationName: '',
  destination: null,
  arrivalTime: '08:00',
  returnTime: '14:30',
  endsNextDay: false,
  operatingDays: SUNDAY_TO_THURSDAY,
  driverId: null,
  vehicleId: null,
  capacity: '',
  priceIqd: '',
  driverName: '',
  vehiclePlate: '',
  vehicleSeatCount: MAX_SEAT_COUNT,
};

export function buildDefaultLineName({
  neighbourhood,
  destinationName,
}: Pick<StaffLine, 'neighbourhood' | 'destinationName'>): string {
  return `${neighbourhood} ← ${destinationName}`;
}

export function buildLineFormValues(line: StaffLine): LineFormValues {
  const { id, isActive, occupiedSeatCount, driver, vehicle, ...details } = line;
  return {
    ...details,
    // A default name stays blank, so that it follows a changed neighbourhood or destination.
    name: line.name === buildDefaultLineName(line) ? '' : line.name,
    capacity: String(line.capacity),
    priceIqd: String(line.priceIqd),
    driverId: driver.id,
    driverName: driver.displayName,
    vehicleId: vehicle.id,
    vehiclePlate: vehicle.plate,
    vehicleSeatCount: vehicle.seatCount,
  };
}
