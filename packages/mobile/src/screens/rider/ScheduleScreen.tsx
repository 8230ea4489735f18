// STUB: the Schedule screen.
import type { RiderScreenProps } from '../../navigation/parameters';

export function ScheduleScreen(_props: RiderScreenProps<'Schedule'>) {
  return null;
}
