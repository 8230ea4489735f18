// STUB: the SupportThreads screen.
import type { RiderScreenProps } from '../../navigation/parameters';

export function SupportThreadsScreen(_props: RiderScreenProps<'SupportThreads'>) {
  return null;
}
