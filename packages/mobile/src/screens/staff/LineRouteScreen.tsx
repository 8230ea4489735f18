// STUB: the LineRoute screen.
import type { StaffScreenProps } from '../../navigation/parameters';

export function LineRouteScreen(_props: StaffScreenProps<'LineRoute'>) {
  return null;
}
