// Formats an instant in city time, relative to the server's current day.
import { useCity } from '../../context/CityContext';
import { formatCityDateTime } from '../../helpers/cityTime';
import { getServerTime } from '../../services/citySettings';

export function useDateTimeFormatter(): (instant: string) => string {
  const { timeZone } = useCity();
  return instant => formatCityDateTime(instant, getServerTime(), timeZone);
}
