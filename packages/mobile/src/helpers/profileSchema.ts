// Validation rules of the profile form.
import { z } from 'zod';

import { t } from '../strings';

export const MAX_FULL_NAME_LENGTH = 80;
export const RIDER_TYPES = ['student', 'pupil', 'employee'] as const;

export function createProfileSchema(isRider: boolean) {
  return z.object({
    fullName: z
      .string()
      .trim()
      .min(1, t('account.fullNameRequired'))
      .max(MAX_FULL_NAME_LENGTH, t('account.fullNameTooLong', { maxLength: MAX_FULL_NAME_LENGTH })),
    riderType: z
      .enum(RIDER_TYPES)
      .optional()
      .refine(riderType => !isRider || riderType !== undefined, t('account.riderTypeRequired')),
  });
}

export type ProfileValues = z.infer<ReturnType<typeof createProfileSchema>>;
