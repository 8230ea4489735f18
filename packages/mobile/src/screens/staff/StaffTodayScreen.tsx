// STUB: the StaffToday screen.
import type { StaffScreenProps } from '../../navigation/parameters';

export function StaffTodayScreen(_props: StaffScreenProps<'StaffToday'>) {
  return null;
}
