// Subscribes a panel component to one field of the simulated phone's state.
import { useEffect, useState } from 'react';

import { getDeviceState, watchDeviceField } from '../device/state';
import type { DeviceState } from '../device/types';

export function useDeviceField<Key extends keyof DeviceState>(key: Key): DeviceState[Key] {
  const [value, setValue] = useState(() => getDeviceState()[key]);
  useEffect(() => watchDeviceField(key, setValue), [key]);
  return value;
}
