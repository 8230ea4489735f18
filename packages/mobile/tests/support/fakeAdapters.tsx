// In-memory device adapters whose methods are Jest mocks, with controls for the device's events.
import { View } from 'react-native';

import type { DeviceAdapters, NotificationData } from '../../src/services/device';

function createEmitter<Value>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    emit: (value: Value) => listeners.forEach(listener => listener(value)),
    subscribe: (listener: (value: Value) => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

export function createFakeAdapters() {
  const storedItems = new Map<string, string>();
  const network = createEmitter<boolean>();
  const taps = createEmitter<NotificationData>();
  const remoteMessages = createEmitter<NotificationData>();
  let token: string | null = null;
  let isConnected = true;

  const adapters = {
    location: {
      getPermission: jest.fn().mockResolvedValue('granted'),
      requestPermission: jest.fn().mockResolvedValue('granted'),
      getCurrentFix: jest
        .fn()
        .mockResolvedValue({ lat: 33.315, lng: 44.345, accuracyMeters: 5, timestamp: Date.now() }),
      watchFixes: jest.fn().mockReturnValue(jest.fn()),
      startTripTracking: jest.fn().mockResolvedValue(undefined),
      stopTripTracking: jest.fn().mockResolvedValue(undefined),
    },
    keychain: {
      getToken: async () => token,
      setToken: async (value: string) => void (token = value),
      clearToken: async () => void (token = null),
    },
    storage: {
      getItem: async (key: string) => storedItems.get(key) ?? null,
      setItem: async (key: string, value: string) => void storedItems.set(key, value),
      removeItem: async (key: string) => void storedItems.delete(key),
    },
    network: {
      subscribe: (listener: (value: boolean) => void) => {
        listener(isConnected);
        return network.subscribe(listener);
      },
    },
    notifications: {
      createChannels: jest.fn().mockResolvedValue(undefined),
      requestPermission: jest.fn().mockResolvedValue(true),
      display: jest.fn().mockResolvedValue(undefined),
      cancelAll: jest.fn().mockResolvedValue(undefined),
      getPushToken: jest.fn().mockResolvedValue(null),
      getInitialTap: jest.fn().mockResolvedValue(null),
      subscribeToRemoteMessages: remoteMessages.subscribe,
      subscribeToTaps: taps.subscribe,
    },
    share: { shareLink: jest.fn().mockResolvedValue(undefined) },
    clipboard: { copyText: jest.fn() },
    photo: {
      pickPhoto: jest.fn().mockResolvedValue({ status: 'cancelled' }),
      appendToFormData: jest.fn().mockResolvedValue(undefined),
    },
    links: {
      openDialer: jest.fn().mockResolvedValue(undefined),
      openUrl: jest.fn().mockResolvedValue(undefined),
      openNavigation: jest.fn().mockResolvedValue(undefined),
      openSettings: jest.fn().mockResolvedValue(undefined),
    },
    Map: jest.fn(() => <View testID="map" />),
    WebView: jest.fn(() => <View testID="web-view" />),
  } satisfies DeviceAdapters;

  return {
    ...adapters,
    storedItems,
    tapNotification: taps.emit,
    receiveRemoteMessage: remoteMessages.emit,
    setConnected: (value: boolean) => {
      isConnected = value;
      network.emit(value);
    },
  };
}

export type FakeAdapters = ReturnType<typeof createFakeAdapters>;
