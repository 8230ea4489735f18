// STUB: the Subscription screen.
import type { RiderScreenProps } from '../../navigation/parameters';

export function SubscriptionScreen(_props: RiderScreenProps<'Subscription'>) {
  return null;
}
