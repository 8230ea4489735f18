// STUB: the Emergency screen of riders and drivers.
import type { EmergencyScreenProps } from '../../navigation/parameters';

export function EmergencyScreen(_props: EmergencyScreenProps) {
  return null;
}
