// Network state adapter.
import NetInfo from '@react-native-community/netinfo';

import type { NetworkAdapter } from '../services/device';

// The default reachability check calls a Google address. The app's own requests decide instead.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: NetworkAdapter = {
  // isConnected is null while the state is unknown, which must not block requests.
  subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
