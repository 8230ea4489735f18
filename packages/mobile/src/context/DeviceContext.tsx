// Hands the entry point's device adapters to the rest of the app.
import { createContext } from 'react';

import type { DeviceAdapters } from '../services/device';
import { useRequiredContext } from './useRequiredContext';

export const DeviceContext = createContext<DeviceAdapters | null>(null);

export function useDevice(): DeviceAdapters {
  return useRequiredContext(DeviceContext, 'DeviceContext');
}
