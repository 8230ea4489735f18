// STUB: the LineDetail screen.
import type { StaffScreenProps } from '../../navigation/parameters';

export function LineDetailScreen(_props: StaffScreenProps<'LineDetail'>) {
  return null;
}
