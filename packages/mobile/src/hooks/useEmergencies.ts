// Reads and writes of emergency reports. Each read polls while the account socket is down.
import { useMutation, useQuery } from '@tanstack/react-query';

import {
  acknowledgeEmergencyMutation,
  closeEmergencyMutation,
  getEmergencySummaryOptions,
  getStaffEmergencyOptions,
  listStaffEmergenciesOptions,
} from '../api/@tanstack/react-query.gen';
import { useIsAccountSocketConnected } from '../context/AccountSocketContext';
import { LATEST_EMERGENCY_OPTIONS } from '../context/EmergencyQueueContext';
import type { MutationCallbacks } from './mutationCallbacks';
import { usePagedList } from './usePagedList';

export const EMERGENCY_POLL_INTERVAL_MS = 5_000;

function usePollInterval(): number | false {
  return useIsAccountSocketConnected() ? false : EMERGENCY_POLL_INTERVAL_MS;
}

/** The user's own latest report, as the server has it. */
export function useLatestEmergency() {
  const query = useQuery({ ...LATEST_EMERGENCY_OPTIONS, refetchInterval: usePollInterval() });
  return query.data?.results[0];
}

export function useEmergencySummary() {
  return useQuery({ ...getEmergencySummaryOptions(), refetchInterval: usePollInterval() });
}

export function useUnclosedEmergencies() {
  return usePagedList(listStaffEmergenciesOptions(), { refetchInterval: usePollInterval() });
}

export function useClosedEmergencies() {
  return usePagedList(listStaffEmergenciesOptions({ query: { isClosed: true } }));
}

export function useStaffEmergency(emergencyId: string) {
  return useQuery({
    ...getStaffEmergencyOptions({ path: { emergencyId } }),
    refetchInterval: usePollInterval(),
  });
}

export function useAcknowledgeEmergency() {
  return useMutation(acknowledgeEmergencyMutation());
}

export function useCloseEmergency(callbacks: MutationCallbacks) {
  return useMutation({ ...closeEmergencyMutation(), ...callbacks });
}
