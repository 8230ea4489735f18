// Greets the signed-in user by first name and by the city's time of day.

import { useCity } from '../context/CityContext';
import { useSession } from '../context/SessionContext';
import { getCityTimeOfDay } from '../helpers/cityTime';
import { t } from '../strings';
import { useServerTime } from './useServerTime';

export function useGreeting(): string {
  const { user } = useSession();
  const { timeZone } = useCity();
  const period = getCityTimeOfDay(useServerTime(), timeZone) < '12:00' ? 'morning' : 'evening';
  return t(`home.greetings.${period}`, { name: user.firstName });
}
