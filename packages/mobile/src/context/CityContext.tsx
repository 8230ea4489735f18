// Provides the city's settings and today's date, and keeps the server's clock offset fresh.
import { createContext, useEffect, useMemo, useState, type PropsWithChildren } from 'react';

import { getCityDate } from '../helpers/cityTime';
import {
  fetchCitySettings,
  getServerTime,
  loadCitySettings,
  type CitySettings,
} from '../services/citySettings';
import { subscribeToResume } from '../services/connectivity';
import { useDevice } from './DeviceContext';
import { useRequiredContext } from './useRequiredContext';

const DATE_CHECK_INTERVAL_MS = 30_000;

interface City extends CitySettings {
  /** The city's date on the server's clock, as `YYYY-MM-DD`. */
  today: string;
}

const CityContext = createContext<City | null>(null);

function useCitySettings(): CitySettings | null {
  const { storage } = useDevice();
  const [settings, setSettings] = useState<CitySettings | null>(null);

  useEffect(() => {
    async function refreshSettings(): Promise<void> {
      const fetchedSettings = await fetchCitySettings(storage);
      if (fetchedSettings) {
        setSettings(fetchedSettings);
      }
    }
    void loadCitySettings(storage).then(storedSettings => {
      setSettings(storedSettings);
      return refreshSettings();
    });
    return subscribeToResume(() => void refreshSettings());
  }, [storage]);

  return settings;
}

export function CityProvider({ children }: PropsWithChildren) {
  const settings = useCitySettings();
  const [, setCheckCount] = useState(0);

  useEffect(() => {
    const timer = setInterval(() => setCheckCount(count => count + 1), DATE_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  const today = settings && getCityDate(getServerTime(), settings.timeZone);
  const city = useMemo(
    () => (settings && today ? { ...settings, today } : null),
    [settings, today],
  );
  return city && <CityContext value={city}>{children}</CityContext>;
}

export function useCity(): City {
  return useRequiredContext(CityContext, 'CityProvider');
}
