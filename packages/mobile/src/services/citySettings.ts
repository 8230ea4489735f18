// The server's clock and city settings, stored so that they also apply offline.
import { getCityConfig } from '../api';
import { DEFAULT_POLICE_NUMBER, DEFAULT_TIME_ZONE } from '../config/city';
import type { StorageAdapter } from './device';

const STORAGE_KEY = 'city-settings';

export interface CitySettings {
  timeZone: string;
  policeNumber: string;
  /** The server's time minus the device's time. */
  clockOffsetMs: number;
}

let clockOffsetMs = 0;

/** The server's current time in epoch milliseconds. The device's clock only measures elapsed time. */
export function getServerTime(): number {
  return Date.now() + clockOffsetMs;
}

export async function loadCitySettings(storage: StorageAdapter): Promise<CitySettings> {
  const json = await storage.getItem(STORAGE_KEY).catch(() => null);
  const settings: CitySettings = json
    ? JSON.parse(json)
    : { timeZone: DEFAULT_TIME_ZONE, policeNumber: DEFAULT_POLICE_NUMBER, clockOffsetMs: 0 };
  clockOffsetMs = settings.clockOffsetMs;
  return settings;
}

/** Resolves to null when the server does not answer. */
export async function fetchCitySettings(storage: StorageAdapter): Promise<CitySettings | null> {
  const requestedAt = Date.now();
  const { data } = await getCityConfig({ throwOnError: false });
  if (!data) {
    return null;
  }
  const roundTripMidpoint = (requestedAt + Date.now()) / 2;
  clockOffsetMs = Math.round(Date.parse(data.serverTime) - roundTripMidpoint);
  const settings = { timeZone: data.timeZone, policeNumber: data.policeNumber, clockOffsetMs };
  await storage.setItem(STORAGE_KEY, JSON.stringify(settings));
  return settings;
}
