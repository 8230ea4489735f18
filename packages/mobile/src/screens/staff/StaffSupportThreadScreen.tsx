// STUB: the StaffSupportThread screen.
import type { StaffScreenProps } from '../../navigation/parameters';

export function StaffSupportThreadScreen(_props: StaffScreenProps<'StaffSupportThread'>) {
  return null;
}
