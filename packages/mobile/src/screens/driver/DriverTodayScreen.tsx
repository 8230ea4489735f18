// STUB: the DriverToday screen.
import type { DriverScreenProps } from '../../navigation/parameters';

export function DriverTodayScreen(_props: DriverScreenProps<'DriverToday'>) {
  return null;
}
