// STUB: the LiveTrip screen.
import type { RiderScreenProps } from '../../navigation/parameters';

export function LiveTripScreen(_props: RiderScreenProps<'LiveTrip'>) {
  return null;
}
