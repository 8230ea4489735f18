// The states of the live trip screen, and what a position or a countdown tick re-renders.

import { act, fireEvent, screen } from '@testing-library/react-native';

import * as appTextModule from '../../src/components/ui/AppText';
import type { MapProps } from '../../src/services/device';
import type { FakeAdapters } from '../support/fakeAdapters';
import { ErrorResponse } from '../support/fakeServer';
import { FakeSocket } from '../support/fakeSocket';
import { advanceTime } from '../support/renderApp';
import { openLiveTrip, receiveProgress, TRIP_ID } from './support';

const NEXT_POSITION = { lat: 33.325, lng: 44.345, updatedAt: '2027-01-10T04:00:05Z' };
const ARRIVED = { pickupStatus: 'arrived', countdownEndsAt: '2027-01-10T04:03:00Z' } as const;

function getMapProps(adapters: FakeAdapters): MapProps {
  return (adapters.Map as jest.Mock).mock.lastCall[0];
}

function findMarker(adapters: FakeAdapters, kind: string) {
  return getMapProps(adapters).markers?.find(marker => marker.kind === kind);
}

describe('states', () => {
  test.each([
    ['scheduled', { status: 'scheduled', position: null }, 'صعودك 7:18 ص'],
    ['started without a position', { position: null, etaMinutes: null }, 'انطلق سائقك'],
    ['approaching', {}, 'يصل خلال 6 دقائق'],
    ['late', { isLate: true, expectedAt: '2027-01-10T04:30:00Z' }, 'متأخر 12 دقيقة'],
    ['passed', { isPassed: true, etaMinutes: null }, 'تجاوز السائق نقطتك'],
    ['on board', { pickupStatus: 'boarded', etaMinutes: 2 }, 'وصولك خلال دقيقتين'],
    ['missed', { pickupStatus: 'no_show' }, 'فاتتك الرحلة'],
    ['skipped', { pickupStatus: 'skipped' }, 'لن تركب هذه الرحلة'],
    ['dropped off', { pickupStatus: 'dropped_off' }, 'الحمد لله على السلامة'],
    ['finished', { status: 'finished' }, 'انتهت الرحلة'],
    ['cancelled', { status: 'cancelled' }, 'أُلغيت الرحلة'],
  ] as const)('a ride that is %s says so', async (_name, progress, expected) => {
    await openLiveTrip(progress);
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('90 s without a position replace the ETA with the time of the last one', async () => {
    await openLiveTrip();
    await advanceTime(90_000);
    expect(screen.getByText('آخر تحديث 7:00 ص')).toBeOnTheScreen();
    expect(screen.queryByText(/يصل خلال/)).toBeNull();
  });

  test('a position after a gap restores the ETA', async () => {
    await openLiveTrip({ isStale: true, etaMinutes: null });
    await receiveProgress({ position: NEXT_POSITION, etaMinutes: 4 });
    expect(screen.getByText('يصل خلال 4 دقائق')).toBeOnTheScreen();
  });

  test('offline, the last position stays on the map with its time', async () => {
    const { adapters } = await openLiveTrip();
    await receiveProgress({ position: NEXT_POSITION });
    act(() => adapters.setConnected(false));
    expect(findMarker(adapters, 'vehicle')).toMatchObject({
      position: NEXT_POSITION,
      tone: 'stale',
    });
    expect(screen.getByText('آخر تحديث 7:00 ص')).toBeOnTheScreen();
  });

  test("the countdown continues from the server's deadline", async () => {
    await openLiveTrip({ ...ARRIVED, countdownEndsAt: '2027-01-10T04:01:15Z' });
    expect(screen.getByText('1:15')).toBeOnTheScreen();
  });

  test('a rider who loses access no longer sees the cached trip', async () => {
    const { server } = await openLiveTrip();
    server.routes[`GET /trips/${TRIP_ID}`] = new ErrorResponse(404, 'not_found');
    act(() => FakeSocket.getLatest(`/ws/trips/${TRIP_ID}`).closeFromServer(4403));
    await advanceTime(100);
    expect(screen.getByText('هذه الرحلة غير متاحة')).toBeOnTheScreen();
  });

  test("the call button dials the driver's number", async () => {
    const { adapters } = await openLiveTrip();
    fireEvent.press(screen.getByLabelText('اتصل بالسائق'));
    expect(adapters.links.openDialer).toHaveBeenCalledWith('+9647700000002');
  });
});

describe('map', () => {
  test("the rider's own position is drawn when the permission is granted", async () => {
    const { adapters } = await openLiveTrip();
    act(() => adapters.location.watchFixes.mock.lastCall[0]({ lat: 33.3151, lng: 44.3451 }));
    expect(findMarker(adapters, 'ownLocation')?.position).toEqual({ lat: 33.3151, lng: 44.3451 });
  });

  test('the camera stays still while the vehicle advances a little', async () => {
    const { adapters } = await openLiveTrip();
    const { camera } = getMapProps(adapters);
    await receiveProgress({ position: { ...NEXT_POSITION, lat: 33.3298 } });
    expect(getMapProps(adapters).camera).toBe(camera);
  });

  test('the camera stops following after a pan', async () => {
    const { adapters } = await openLiveTrip();
    const { camera, onCenterChange } = getMapProps(adapters);
    act(() => onCenterChange?.({ lat: 33.3, lng: 44.3 }));
    await receiveProgress({ position: NEXT_POSITION });
    expect(getMapProps(adapters).camera).toEqual(camera);
  });

  test('the recenter button resumes following', async () => {
    const { adapters } = await openLiveTrip();
    act(() => getMapProps(adapters).onCenterChange?.({ lat: 33.3, lng: 44.3 }));
    fireEvent.press(screen.getByLabelText('توسيط الخريطة'));
    await receiveProgress({ position: NEXT_POSITION });
    expect(getMapProps(adapters).camera).toMatchObject({
      points: expect.arrayContaining([NEXT_POSITION]),
    });
  });
});

describe('rendering', () => {
  let textSpy: jest.SpyInstance;
  beforeEach(() => void (textSpy = jest.spyOn(appTextModule, 'AppText')));
  afterEach(() => textSpy.mockRestore());

  function listRenderedTexts(): unknown[] {
    return textSpy.mock.calls.map(([props]) => props.children);
  }

  test('a position re-renders only the map and the ETA', async () => {
    const { adapters } = await openLiveTrip();
    await receiveProgress({});
    textSpy.mockClear();
    adapters.Map.mockClear();

    await receiveProgress({ position: NEXT_POSITION, etaMinutes: 5 });

    expect(adapters.Map).toHaveBeenCalledTimes(1);
    const headlineTexts = ['يصل خلال 5 دقائق', 'قبلك راكبان', 'في الموعد'];
    const trackTexts = [
      'انطلق',
      '6:50\u00a0ص',
      'نقطة صعودك',
      '7:06\u00a0ص',
      'جامعة بغداد',
      '8:00\u00a0ص',
    ];
    expect(listRenderedTexts()).toEqual([...headlineTexts, ...trackTexts]);
  });

  test('a countdown tick re-renders only the countdown', async () => {
    const { adapters } = await openLiveTrip(ARRIVED);
    textSpy.mockClear();
    adapters.Map.mockClear();

    await advanceTime(1000);

    expect(adapters.Map).not.toHaveBeenCalled();
    expect(listRenderedTexts()).toEqual(['2:59']);
  });
});
