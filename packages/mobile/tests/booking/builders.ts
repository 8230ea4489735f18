// API objects for the booking tests.
import type { CheckoutPayment, RideDetailsRequest, SeatRequest } from '../../src/api';

export const RIDE_DETAILS: RideDetailsRequest = {
  start: { lat: 33.315, lng: 44.345 },
  startLabel: 'المنصور',
  destination: { lat: 33.273, lng: 44.379 },
  destinationType: 'university',
  destinationName: 'جامعة بغداد',
  arrivalTime: '08:00',
  returnTime: '14:30',
  endsNextDay: false,
  scheduleMode: 'weekly',
};

export const INSTANT = '2027-01-10T07:00:00+03:00';

export function buildRequest(overrides: Partial<SeatRequest>): SeatRequest {
  return {
    ...RIDE_DETAILS,
    id: 1,
    status: 'submitted',
    subscriptionStatus: null,
    assignment: null,
    staffNote: '',
    holdExpiresAt: null,
    holdReleasedAt: null,
    createdAt: INSTANT,
    reviewedAt: null,
    assignedAt: null,
    activatedAt: null,
    closedAt: null,
    ...overrides,
  };
}

export function buildPayment(overrides: Partial<CheckoutPayment> = {}): CheckoutPayment {
  return {
    id: 1,
    requestId: 1,
    subscriptionId: 1,
    status: 'created',
    amountIqd: 75_000,
    startDate: '2027-01-12',
    endDate: '2027-02-12',
    lineName: 'المنصور ← جامعة بغداد',
    seatNumber: 4,
    isRenewal: false,
    reference: 'session-1',
    createdAt: INSTANT,
    paidAt: null,
    refundReason: null,
    refundSettledAt: null,
    gatewayUrl: 'https://gateway.test/pay',
    returnUrl: 'https://api.test/payments/return',
    expiresAt: '2027-01-10T07:15:00+03:00',
    ...overrides,
  };
}
