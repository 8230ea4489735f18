// STUB: the DriverTrip screen.
import type { DriverScreenProps } from '../../navigation/parameters';

export function DriverTripScreen(_props: DriverScreenProps<'DriverTrip'>) {
  return null;
}
