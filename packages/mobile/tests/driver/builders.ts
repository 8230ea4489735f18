// Builds the API's driver trips for tests.
import type { DriverTrip, PickupStatus, TripPickup } from '../../src/api';

const RIDER_NAMES = ['زهراء علي', 'مصطفى حسن', 'نور سعد'];

export function buildPickups(...statuses: PickupStatus[]): TripPickup[] {
  return statuses.map((status, index) => ({
    riderId: `rider-${index}`,
    fullName: RIDER_NAMES[index % RIDER_NAMES.length],
    phone: `+964770000010${index}`,
    seatNumber: index + 1,
    point: { lat: 33.31 + index / 100, lng: 44.34 },
    dropoffPoint: { lat: 33.27, lng: 44.38 },
    note: '',
    plannedAt: '2027-01-10T04:02:00Z',
    status,
    countdownEndsAt: status === 'arrived' ? '2027-01-10T04:03:00Z' : null,
    noShowAllowedAt: status === 'arrived' ? '2027-01-10T04:03:00Z' : null,
    events: [],
  }));
}

export function buildTrip(overrides: Partial<DriverTrip> = {}): DriverTrip {
  return {
    id: 1,
    lineId: 1,
    lineName: 'المنصور ← جامعة بغداد',
    direction: 'to_dest',
    status: 'running',
    plannedStartAt: '2027-01-10T04:02:00Z',
    plannedEndAt: '2027-01-10T05:00:00Z',
    startedAt: null,
    finishedAt: null,
    cancelReason: null,
    cancelNote: '',
    serviceDate: '2027-01-10',
    destinationName: 'جامعة بغداد',
    destination: { lat: 33.27, lng: 44.38 },
    routePolyline: '',
    handoverPoint: null,
    driver: null,
    vehicle: null,
    pickups: buildPickups('waiting', 'waiting'),
    progress: {
      status: 'running',
      position: null,
      staleAt: null,
      isStale: false,
      isLate: false,
      delayMinutes: 0,
      serverTime: '2027-01-10T04:00:00Z',
      pickups: [],
    },
    ...overrides,
  };
}
