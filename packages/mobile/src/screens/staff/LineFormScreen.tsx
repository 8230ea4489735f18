// STUB: the LineForm screen.
import type { StaffScreenProps } from '../../navigation/parameters';

export function LineFormScreen(_props: StaffScreenProps<'LineForm'>) {
  return null;
}
