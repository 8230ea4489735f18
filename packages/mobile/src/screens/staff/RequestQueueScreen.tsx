// STUB: the RequestQueue screen.
import type { StaffScreenProps } from '../../navigation/parameters';

export function RequestQueueScreen(_props: StaffScreenProps<'RequestQueue'>) {
  return null;
}
