// STUB: the Ratings screen.
import type { StaffScreenProps } from '../../navigation/parameters';

export function RatingsScreen(_props: StaffScreenProps<'Ratings'>) {
  return null;
}
