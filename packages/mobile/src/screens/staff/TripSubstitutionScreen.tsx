// STUB: the TripSubstitution screen.
import type { StaffScreenProps } from '../../navigation/parameters';

export function TripSubstitutionScreen(_props: StaffScreenProps<'TripSubstitution'>) {
  return null;
}
