// STUB: the Riders screen.
import type { StaffScreenProps } from '../../navigation/parameters';

export function RidersScreen(_props: StaffScreenProps<'Riders'>) {
  return null;
}
