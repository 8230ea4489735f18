// STUB: the VehicleForm screen.
import type { StaffScreenProps } from '../../navigation/parameters';

export function VehicleFormScreen(_props: StaffScreenProps<'VehicleForm'>) {
  return null;
}
