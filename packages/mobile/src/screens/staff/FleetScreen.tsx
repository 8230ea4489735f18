// STUB: the Fleet screen.
import type { StaffScreenProps } from '../../navigation/parameters';

export function FleetScreen(_props: StaffScreenProps<'Fleet'>) {
  return null;
}
