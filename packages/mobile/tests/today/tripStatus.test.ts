// How staff's screens label and summarize a trip.
import type { PickupStatus, StaffTrip, StaffTripRow } from '../../src/api';
import { buildStopMarkers } from '../../src/components/today/tripMarkers';
import { describeTripStatus, formatTripDetail, summarizeTrip } from '../../src/helpers/tripStatus';

const TIME_ZONE = 'Asia/Baghdad';

function buildTrip(statuses: PickupStatus[], changes: Partial<StaffTrip> = {}): StaffTrip {
  return {
    direction: 'to_dest',
    status: 'running',
    plannedStartAt: '2027-01-10T07:02:00+03:00',
    exception: null,
    driver: { displayName: 'حيدر كريم' },
    pickups: statuses.map((status, index) => ({ riderId: String(index), status })),
    progress: { position: null, isLate: false, delayMinutes: 0 },
    ...changes,
  } as StaffTrip;
}

function buildRow(changes: Partial<StaffTripRow>): StaffTripRow {
  return { ...summarizeTrip(buildTrip(['boarded', 'waiting']), false), ...changes };
}

test('a late trip names its delay', () => {
  const { label } = describeTripStatus(buildRow({ exception: 'late', delayMinutes: 12 }));

  expect(label).toBe('متأخرة 12 دقيقة');
});

test.each<[Partial<StaffTripRow>, string]>([
  [{}, 'حيدر كريم · صعد 1 من 2'],
  [{ status: 'scheduled', direction: 'home' }, 'العودة · حيدر كريم · موعدها 7:02 ص'],
  [
    { exception: 'stale', positionUpdatedAt: '2027-01-10T04:09:00Z' },
    'حيدر كريم · آخر موقع 7:09 ص',
  ],
  [{ exception: 'stale', driverName: null }, 'لم يصل أي موقع'],
])('the detail of %j', (changes, expected) => {
  expect(formatTripDetail(buildRow(changes), TIME_ZONE).replace(/\s/g, ' ')).toBe(expected);
});

test('withdrawn riders are not counted', () => {
  const row = summarizeTrip(buildTrip(['dropped_off', 'skipped', 'left', 'no_show']), false);

  expect([row.boardedCount, row.riderCount]).toEqual([1, 2]);
});

test('a fresh position clears the stale exception before the next refetch', () => {
  expect(summarizeTrip(buildTrip([], { exception: 'stale' }), false).exception).toBeNull();
});

test('an overdue trip stays not ended although it is stale', () => {
  expect(summarizeTrip(buildTrip([], { exception: 'not_ended' }), true).exception).toBe(
    'not_ended',
  );
});

test.each<[StaffTrip['direction'], string[]]>([
  ['to_dest', ['done', 'next', 'pending']],
  ['home', ['next', 'pending', 'pending']],
])('the stops of a %s trip with the first rider on board', (direction, expected) => {
  const markers = buildStopMarkers(buildTrip(['boarded', 'near', 'waiting'], { direction }));

  expect(markers.flatMap(marker => (marker.kind === 'stop' ? marker.state : []))).toEqual(expected);
});
