// STUB: the ShiftSchedule screen.
import type { RiderScreenProps } from '../../navigation/parameters';

export function ShiftScheduleScreen(_props: RiderScreenProps<'ShiftSchedule'>) {
  return null;
}
