// STUB: the StaffTrip screen.
import type { StaffScreenProps } from '../../navigation/parameters';

export function StaffTripScreen(_props: StaffScreenProps<'StaffTrip'>) {
  return null;
}
