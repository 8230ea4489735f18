// Greets the signed-in user by first name and by the city's time of day.

import { useCity } from '../context/CityContext';
import { useSession } from '../context/SessionContext';
import { getCityTimeOfDay } from '../helpers/cityTime';
import { t } from '../strings';
import { useServerTime } from './useServerTime';

/** `isShort` omits the time of day, for a header with little room. */
export function useGreeting({ isShort = false } = {}): string {
  const { user } = useSession();
  const { timeZone } = useCity();
  const period = getCityTimeOfDay(useServerTime(), timeZone) < '12:00' ? 'morning' : 'evening';
  return t(`home.greetings.${isShort ? 'short' : period}`, { name: user.firstName });
}
