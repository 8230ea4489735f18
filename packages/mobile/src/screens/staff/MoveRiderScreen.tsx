// STUB: the MoveRider screen.
import type { StaffScreenProps } from '../../navigation/parameters';

export function MoveRiderScreen(_props: StaffScreenProps<'MoveRider'>) {
  return null;
}
