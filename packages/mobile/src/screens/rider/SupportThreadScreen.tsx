// STUB: the SupportThread screen.
import type { RiderScreenProps } from '../../navigation/parameters';

export function SupportThreadScreen(_props: RiderScreenProps<'SupportThread'>) {
  return null;
}
