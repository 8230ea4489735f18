// Runs the signed-in account's emergency queue, and retries it on reconnect and app state changes.
import { onlineManager, type QueryClient, useQueryClient } from '@tanstack/react-query';
import {
  createContext,
  type PropsWithChildren,
  useEffect,
  useMemo,
  useSyncExternalStore,
} from 'react';
import { AppState } from 'react-native';

import { createEmergency } from '../api';
import { listEmergenciesOptions } from '../api/@tanstack/react-query.gen';
import { countSecondsBetween } from '../helpers/cityTime';
import { EmergencyQueue } from '../services/emergencyQueue/EmergencyQueue';
import type { QueuedReport } from '../services/emergencyQueue/storedFormat';
import { useDevice } from './DeviceContext';
import { useSession } from './SessionContext';
import { useRequiredContext } from './useRequiredContext';

export const LATEST_EMERGENCY_OPTIONS = listEmergenciesOptions({ query: { limit: 1 } });

const EmergencyQueueContext = createContext<EmergencyQueue | null>(null);

/** Caches the server's copy before the report leaves the queue, so the screen never lacks it. */
async function sendReport(queryClient: QueryClient, report: QueuedReport): Promise<void> {
  const { id, reportedAt, tripId, position, accuracyMeters } = report;
  const { data: emergency } = await createEmergency({
    body: { id, reportedAt, tripId, position, accuracyMeters },
  });
  const { queryKey } = LATEST_EMERGENCY_OPTIONS;
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, page => {
    const cachedEmergency = page?.results[0];
    return cachedEmergency &&
      countSecondsBetween(emergency.createdAt, cachedEmergency.createdAt) > 0
      ? page
      : { results: [emergency], nextOffset: null };
  });
  void queryClient.invalidateQueries({ queryKey });
}

export function EmergencyQueueProvider({ children }: PropsWithChildren) {
  const { storage, location } = useDevice();
  const accountId = useSession().user.id;
  const queryClient = useQueryClient();
  const queue = useMemo(
    () =>
      new EmergencyQueue({
        accountId,
        storage,
        location,
        sendReport: report => sendReport(queryClient, report),
      }),
    [accountId, storage, location, queryClient],
  );

  useEffect(() => {
    void queue.start();
    const unsubscribeFromNetwork = onlineManager.subscribe(isOnline => {
      if (isOnline) void queue.flush();
    });
    // Leaving the foreground counts too: Android stops timers when the user opens the dialer.
    const appStateSubscription = AppState.addEventListener('change', () => void queue.flush());
    return () => {
      queue.stop();
      unsubscribeFromNetwork();
      appStateSubscription.remove();
    };
  }, [queue]);

  return <EmergencyQueueContext value={queue}>{children}</EmergencyQueueContext>;
}

export function useEmergencyQueue(): EmergencyQueue {
  return useRequiredContext(EmergencyQueueContext, 'EmergencyQueueProvider');
}

/** This account's reports that the server has not confirmed. */
export function useUnsentReports(): QueuedReport[] {
  const { store } = useEmergencyQueue();
  const reports = useSyncExternalStore(store.subscribe, store.getReports);
  return reports.filter(report => !report.isDelivered);
}

export function useQueuedEmergencyCount(): number {
  return useUnsentReports().length;
}
