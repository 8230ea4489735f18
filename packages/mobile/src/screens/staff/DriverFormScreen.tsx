// STUB: the DriverForm screen.
import type { StaffScreenProps } from '../../navigation/parameters';

export function DriverFormScreen(_props: StaffScreenProps<'DriverForm'>) {
  return null;
}
