// Reads and writes of support threads, for riders and for the staff inbox.
import { useMutation, useQuery } from '@tanstack/react-query';

import type { ListStaffSupportThreadsData, SupportThread } from '../api';
import {
  closeSupportThreadMutation,
  createSupportThreadMutation,
  getStaffSupportThreadOptions,
  getSupportCountsOptions,
  getSupportThreadOptions,
  listStaffSupportThreadsOptions,
  listSupportThreadsOptions,
  reopenSupportThreadMutation,
} from '../api/@tanstack/react-query.gen';
import type { MutationCallbacks } from './mutationCallbacks';
import { usePagedList } from './usePagedList';

export function useSupportThreads() {
  return usePagedList(listSupportThreadsOptions());
}

export function useSupportThread(threadId: number) {
  return useQuery(getSupportThreadOptions({ path: { threadId } }));
}

export function useCreateSupportThread(callbacks: MutationCallbacks<SupportThread>) {
  return useMutation({ ...createSupportThreadMutation(), ...callbacks });
}

export function useSupportInbox(query: ListStaffSupportThreadsData['query']) {
  return usePagedList(listStaffSupportThreadsOptions({ query }), { keepsPreviousRows: true });
}

export function useSupportCounts() {
  return useQuery(getSupportCountsOptions());
}

export function useStaffSupportThread(threadId: number) {
  return useQuery(getStaffSupportThreadOptions({ path: { threadId } }));
}

export function useCloseSupportThread(callbacks: MutationCallbacks) {
  return useMutation({ ...closeSupportThreadMutation(), ...callbacks });
}

export function useReopenSupportThread() {
  return useMutation(reopenSupportThreadMutation());
}
