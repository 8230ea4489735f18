// STUB: the RiderDetail screen.
import type { StaffScreenProps } from '../../navigation/parameters';

export function RiderDetailScreen(_props: StaffScreenProps<'RiderDetail'>) {
  return null;
}
