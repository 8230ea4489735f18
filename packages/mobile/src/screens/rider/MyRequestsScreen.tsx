// STUB: the MyRequests screen.
import type { RiderScreenProps } from '../../navigation/parameters';

export function MyRequestsScreen(_props: RiderScreenProps<'MyRequests'>) {
  return null;
}
