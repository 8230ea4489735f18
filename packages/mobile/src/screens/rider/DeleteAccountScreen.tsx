// STUB: the DeleteAccount screen.
import type { RiderScreenProps } from '../../navigation/parameters';

export function DeleteAccountScreen(_props: RiderScreenProps<'DeleteAccount'>) {
  return null;
}
