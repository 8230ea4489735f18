// STUB: the Home screen.
import type { RiderScreenProps } from '../../navigation/parameters';

export function HomeScreen(_props: RiderScreenProps<'Home'>) {
  return null;
}
