// STUB: the Refunds screen.
import type { StaffScreenProps } from '../../navigation/parameters';

export function RefundsScreen(_props: StaffScreenProps<'Refunds'>) {
  return null;
}
