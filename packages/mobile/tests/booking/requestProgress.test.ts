// The steps that a request shows in each status.
import type { SeatRequest } from '../../src/api';
import { listRequestSteps } from '../../src/helpers/requestProgress';
import { buildRequest, INSTANT } from './builders';

const ASSIGNED = { reviewedAt: INSTANT, assignedAt: INSTANT };
const PAID = { ...ASSIGNED, status: 'active', activatedAt: INSTANT } as const;

test.each<[Partial<SeatRequest>, string]>([
  [{ status: 'submitted' }, 'current upcoming upcoming upcoming upcoming'],
  [{ status: 'under_review', reviewedAt: INSTANT }, 'done current upcoming upcoming upcoming'],
  [{ status: 'awaiting_payment', ...ASSIGNED }, 'done done done current upcoming'],
  [PAID, 'done done done done done'],
  [{ status: 'cancelled' }, 'done failed'],
  [{ status: 'rejected', reviewedAt: INSTANT }, 'done done failed'],
])('steps of %j', (overrides, expected) => {
  const steps = listRequestSteps(buildRequest(overrides));

  expect(steps.map(step => step.state).join(' ')).toBe(expected);
});

test("a paid request's last step is its subscription's status", () => {
  const steps = listRequestSteps(buildRequest({ ...PAID, subscriptionStatus: 'expired' }));

  expect(steps.at(-1)?.title).toBe('انتهى الاشتراك');
});
