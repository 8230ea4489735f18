// Validation rules of the rating form.
import { z } from 'zod';

import { t } from '../strings';
import { createOptionalTextSchema } from './fieldSchemas';

export const RATING_CRITERIA = ['punctuality', 'conduct', 'cleanliness'] as const;
export const STAR_COUNTS = [1, 2, 3, 4, 5] as const;
export const MAX_PHOTO_SIDE_PIXELS = 1600;
export const MAX_PHOTO_BYTES = 5 * 1024 * 1024;
const MAX_COMMENT_LENGTH = 1000;

const starCountSchema = z.number().min(1, t('ratings.starsRequired'));

export const ratingSchema = z.object({
  punctuality: starCountSchema,
  conduct: starCountSchema,
  cleanliness: starCountSchema,
  comment: createOptionalTextSchema(MAX_COMMENT_LENGTH),
  photo: z.object({ uri: z.string(), name: z.string(), type: z.string() }).nullable(),
});

export type RatingValues = z.infer<typeof ratingSchema>;
