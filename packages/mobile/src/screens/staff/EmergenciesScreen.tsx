// STUB: the Emergencies screen.
import type { StaffScreenProps } from '../../navigation/parameters';

export function EmergenciesScreen(_props: StaffScreenProps<'Emergencies'>) {
  return null;
}
