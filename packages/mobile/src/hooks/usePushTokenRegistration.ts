// Sends the device's push token to the server.
import { useEffect } from 'react';

import { registerPushToken } from '../api';
import { useIsAccountSocketConnected } from '../context/AccountSocketContext';
import { useDevice } from '../context/DeviceContext';

/** Registers after every connection, which retries a registration that failed offline. */
export function usePushTokenRegistration(): void {
  const { notifications } = useDevice();
  const isConnected = useIsAccountSocketConnected();

  useEffect(() => {
    async function registerToken(): Promise<void> {
      const pushToken = await notifications.getPushToken();
      if (pushToken !== null) {
        await registerPushToken({ body: { pushToken }, throwOnError: false });
      }
    }
    if (isConnected) {
      void registerToken();
    }
  }, [notifications, isConnected]);
}
