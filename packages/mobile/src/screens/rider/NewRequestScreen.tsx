// STUB: the NewRequest screen.
import type { RiderScreenProps } from '../../navigation/parameters';

export function NewRequestScreen(_props: RiderScreenProps<'NewRequest'>) {
  return null;
}
