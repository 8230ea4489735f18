// STUB: the EmergencyDetail screen.
import type { StaffScreenProps } from '../../navigation/parameters';

export function EmergencyDetailScreen(_props: StaffScreenProps<'EmergencyDetail'>) {
  return null;
}
