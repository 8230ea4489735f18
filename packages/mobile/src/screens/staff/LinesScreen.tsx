// STUB: the Lines screen.
import type { StaffScreenProps } from '../../navigation/parameters';

export function LinesScreen(_props: StaffScreenProps<'Lines'>) {
  return null;
}
