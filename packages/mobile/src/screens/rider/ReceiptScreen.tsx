// STUB: the Receipt screen.
import type { RiderScreenProps } from '../../navigation/parameters';

export function ReceiptScreen(_props: RiderScreenProps<'Receipt'>) {
  return null;
}
