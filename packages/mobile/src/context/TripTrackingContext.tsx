// STUB: position tracking of the driver's running trip.
import type { PropsWithChildren } from 'react';

export function TripTrackingProvider({ children }: PropsWithChildren) {
  return children;
}
