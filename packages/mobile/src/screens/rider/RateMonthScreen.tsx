// STUB: the RateMonth screen.
import type { RiderScreenProps } from '../../navigation/parameters';

export function RateMonthScreen(_props: RiderScreenProps<'RateMonth'>) {
  return null;
}
