// Derives a request's displayed status and its steps.
import type { SeatRequest } from '../api';
import { t } from '../strings';
import type { Tone } from '../theme';

export const REQUEST_STEPS = [
  'submitted',
  'under_review',
  'seat_assigned',
  'awaiting_payment',
  'active',
] as const;

type DisplayedStatus = SeatRequest['status'] | 'expired' | 'left';

export const STATUS_TONES: Record<DisplayedStatus, Tone> = {
  submitted: 'accent',
  under_review: 'accent',
  seat_assigned: 'warning',
  awaiting_payment: 'warning',
  active: 'success',
  expired: 'neutral',
  left: 'neutral',
  rejected: 'danger',
  cancelled: 'neutral',
};

interface RequestStep {
  title: string;
  state: 'done' | 'current' | 'upcoming' | 'failed';
  /** When the request reached the step. */
  at: string | null;
}

/** A paid request shows its subscription's status. */
export function getDisplayedStatus({ status, subscriptionStatus }: SeatRequest): DisplayedStatus {
  return subscriptionStatus === 'expired' || subscriptionStatus === 'left'
    ? subscriptionStatus
    : status;
}

export function isRequestOpen({ status }: SeatRequest): boolean {
  return status !== 'active' && status !== 'rejected' && status !== 'cancelled';
}

export function formatRequestRoute({ startLabel, destinationName }: SeatRequest): string {
  return t('requests.route', { start: startLabel, destination: destinationName });
}

/** A rejected or cancelled request ends with a failed step after those that it reached. */
export function listRequestSteps(request: SeatRequest): RequestStep[] {
  const { status, createdAt, reviewedAt, assignedAt, activatedAt, closedAt } = request;
  const times = [createdAt, reviewedAt, assignedAt, activatedAt, activatedAt];
  const steps = REQUEST_STEPS.map((name, index): RequestStep => {
    const at = times[index] ?? null;
    const pendingState = name === status ? 'current' : 'upcoming';
    const state = at && (name !== status || name === 'active') ? 'done' : pendingState;
    const isPaid = name === 'awaiting_payment' && state === 'done';
    return { title: t(`requests.steps.${isPaid ? 'paid' : name}`), state, at };
  });
  if (status === 'rejected' || status === 'cancelled') {
    const lastStep: RequestStep = {
      title: t(`requests.steps.${status}`),
      state: 'failed',
      at: closedAt,
    };
    return [...steps.filter(step => step.state === 'done'), lastStep];
  }
  const displayedStatus = getDisplayedStatus(request);
  if (displayedStatus === 'expired' || displayedStatus === 'left') {
    const title = t(`requests.steps.${displayedStatus}`);
    return [...steps.slice(0, -1), { title, state: 'done', at: null }];
  }
  return steps;
}
