// STUB: the RequestDetail screen.
import type { RiderScreenProps } from '../../navigation/parameters';

export function RequestDetailScreen(_props: RiderScreenProps<'RequestDetail'>) {
  return null;
}
