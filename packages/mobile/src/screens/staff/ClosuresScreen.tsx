// STUB: the Closures screen.
import type { StaffScreenProps } from '../../navigation/parameters';

export function ClosuresScreen(_props: StaffScreenProps<'Closures'>) {
  return null;
}
