// Display rules and the closing form's validation for emergency reports.
import { z } from 'zod';

import type { Emergency, EmergencyStatus, StaffEmergency } from '../api';
import { t } from '../strings';
import type { Tone } from '../theme';
import { countSecondsBetween, type Instant } from './cityTime';
import { createTextSchema } from './fieldSchemas';

const MAX_CLOSING_NOTE_LENGTH = 1000;
/** How long the reporter's screen still says that a report was closed. */
const CLOSED_NOTICE_SECONDS = 3600;
/** A report that took longer than this to arrive is marked as delayed for staff. */
const DELAYED_DELIVERY_SECONDS = 120;

export const EMERGENCY_TONES: Record<EmergencyStatus, Tone> = {
  open: 'danger',
  acknowledged: 'warning',
  closed: 'neutral',
};

export const closingSchema = z.object({
  note: createTextSchema(MAX_CLOSING_NOTE_LENGTH, t('emergencies.staff.closingNoteRequired')),
});

export function isRecentlyClosed({ closedAt }: Emergency, now: Instant): boolean {
  return closedAt !== null && countSecondsBetween(closedAt, now) < CLOSED_NOTICE_SECONDS;
}

export function isDeliveryDelayed({ reportedAt, createdAt }: Emergency): boolean {
  return countSecondsBetween(reportedAt, createdAt) > DELAYED_DELIVERY_SECONDS;
}

export function formatReporterName({ reporter }: StaffEmergency): string {
  return reporter.fullName || t('emergencies.staff.deletedReporter');
}
