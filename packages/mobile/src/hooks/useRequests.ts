// The rider's requests.
import { useMutation, useQuery } from '@tanstack/react-query';

import type { SeatRequest } from '../api';
import {
  cancelRequestMutation,
  getRequestEligibilityOptions,
  getRequestOptions,
  listRequestsOptions,
  submitRequestMutation,
} from '../api/@tanstack/react-query.gen';
import type { MutationCallbacks } from './mutationCallbacks';
import { usePagedList } from './usePagedList';

export function useRequests() {
  return usePagedList(listRequestsOptions());
}

export function useRequest(requestId: number) {
  return useQuery(getRequestOptions({ path: { requestId } }));
}

export function useRequestEligibility() {
  return useQuery({ ...getRequestEligibilityOptions(), staleTime: 0 });
}

export function useSubmitRequest(callbacks: MutationCallbacks<SeatRequest>) {
  return useMutation({ ...submitRequestMutation(), ...callbacks });
}

export function useCancelRequest(callbacks: MutationCallbacks<SeatRequest>) {
  return useMutation({ ...cancelRequestMutation(), ...callbacks });
}
