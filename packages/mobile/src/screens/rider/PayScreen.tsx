// STUB: the Pay screen.
import type { RiderScreenProps } from '../../navigation/parameters';

export function PayScreen(_props: RiderScreenProps<'Pay'>) {
  return null;
}
