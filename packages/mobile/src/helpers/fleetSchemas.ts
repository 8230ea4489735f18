// Validation rules of the staff account, driver and vehicle forms.
import { z } from 'zod';

import { createTextSchema, createWholeNumberSchema } from './fieldSchemas';
import { MAX_FULL_NAME_LENGTH } from './profileSchema';

export const MAX_NAME_LENGTH = 80;
export const MAX_SEAT_COUNT = 50;
const MAX_PLATE_LENGTH = 30;
const MAX_COLOUR_LENGTH = 30;
const MAX_TYPED_PHONE_LENGTH = 40;

/** The server parses the phone number, in any spelling. */
export const workAccountSchema = z.object({
  fullName: createTextSchema(MAX_FULL_NAME_LENGTH),
  phone: createTextSchema(MAX_TYPED_PHONE_LENGTH),
});

export const driverSchema = workAccountSchema.extend({ isVerified: z.boolean() });

export const vehicleSchema = z.object({
  plate: createTextSchema(MAX_PLATE_LENGTH),
  model: createTextSchema(MAX_NAME_LENGTH),
  colour: createTextSchema(MAX_COLOUR_LENGTH),
  seatCount: createWholeNumberSchema(1, MAX_SEAT_COUNT),
});

export type WorkAccountValues = z.infer<typeof workAccountSchema>;
