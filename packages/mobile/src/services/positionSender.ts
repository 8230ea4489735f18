// Sends a driver's position over the trip's socket, or by HTTP while that socket is down.
import { sendTripPosition } from '../api';
import { parseApiError } from './apiError';
import { getServerTime } from './citySettings';
import type { LocationFix } from './device';
import type { SocketConnection } from './socket';

// Ends before the next fix, so that requests never accumulate on a slow network.
const HTTP_TIMEOUT_MS = 4000;

/** `sent` awaits the socket's broadcast. `refused` means that this driver no longer runs the trip. */
type SendOutcome = 'sent' | 'delivered' | 'refused' | 'failed';

export async function sendPosition(
  tripId: number,
  fix: LocationFix,
  sendOverSocket: SocketConnection['send'],
): Promise<SendOutcome> {
  const ageMs = Date.now() - fix.timestamp;
  const report = {
    lat: fix.lat,
    lng: fix.lng,
    accuracy: fix.accuracyMeters,
    recordedAt: new Date(getServerTime() - ageMs).toISOString(),
  };
  if (sendOverSocket({ type: 'position', tripId, ...report })) {
    return 'sent';
  }
  try {
    await sendTripPosition({ path: { tripId }, body: report, timeout: HTTP_TIMEOUT_MS });
    return 'delivered';
  } catch (error) {
    // A failed position is not retried: the next fix supersedes it.
    const { status } = parseApiError(error);
    return status === 404 || status === 409 ? 'refused' : 'failed';
  }
}
