// STUB: the NewSupportThread screen.
import type { RiderScreenProps } from '../../navigation/parameters';

export function NewSupportThreadScreen(_props: RiderScreenProps<'NewSupportThread'>) {
  return null;
}
