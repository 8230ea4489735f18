// STUB: the TripsMap screen.
import type { StaffScreenProps } from '../../navigation/parameters';

export function TripsMapScreen(_props: StaffScreenProps<'TripsMap'>) {
  return null;
}
