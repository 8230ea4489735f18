// Validation rules of closures and announcements, which concern one line or all.
import { z } from 'zod';

import { createTextSchema } from './fieldSchemas';

export const MAX_ANNOUNCEMENT_LENGTH = 500;
export const MAX_CLOSURE_DAY_COUNT = 31;
export const MAX_CLOSURE_LEAD_DAYS = 365;
const MAX_REASON_LENGTH = 200;

/** Null stands for all lines. */
const lineScopeSchema = z.object({ id: z.number(), name: z.string() }).nullable();

export const closureSchema = z.object({
  line: lineScopeSchema,
  firstDate: z.string(),
  lastDate: z.string(),
  reason: createTextSchema(MAX_REASON_LENGTH),
});

export const announcementSchema = z.object({
  line: lineScopeSchema,
  text: createTextSchema(MAX_ANNOUNCEMENT_LENGTH),
});

export type LineScope = z.infer<typeof lineScopeSchema>;
