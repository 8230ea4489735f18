// STUB: the Checkout screen.
import type { RiderScreenProps } from '../../navigation/parameters';

export function CheckoutScreen(_props: RiderScreenProps<'Checkout'>) {
  return null;
}
