// The staff's request queue and review actions.
import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';

import type { ListRequestQueueData } from '../api';
import {
  assignSeatMutation,
  getRequestCountsOptions,
  getStaffRequestOptions,
  listLineCandidatesOptions,
  listRequestQueueOptions,
  rejectRequestMutation,
  saveReviewNoteMutation,
  startReviewMutation,
} from '../api/@tanstack/react-query.gen';
import type { MutationCallbacks } from './mutationCallbacks';
import { usePagedList } from './usePagedList';

export type RequestQueue = NonNullable<NonNullable<ListRequestQueueData['query']>['queue']>;

export function useRequestQueue(queue: RequestQueue) {
  return usePagedList(listRequestQueueOptions({ query: { queue } }));
}

export function useRequestCounts() {
  return useQuery(getRequestCountsOptions());
}

export function useStaffRequest(requestId: number) {
  return useQuery(getStaffRequestOptions({ path: { requestId } }));
}

export function useLineCandidates(requestId: number, search = '') {
  return useQuery({
    ...listLineCandidatesOptions({ path: { requestId }, query: { search } }),
    placeholderData: keepPreviousData,
  });
}

/** A failure is silent: every later review action moves the request to `under_review` too. */
export function useStartReview() {
  return useMutation({ ...startReviewMutation(), onError: () => undefined });
}

export function useAssignSeat(callbacks: MutationCallbacks) {
  return useMutation({ ...assignSeatMutation(), ...callbacks });
}

export function useSaveReviewNote(callbacks: MutationCallbacks) {
  return useMutation({ ...saveReviewNoteMutation(), ...callbacks });
}

export function useRejectRequest(callbacks: MutationCallbacks) {
  return useMutation({ ...rejectRequestMutation(), ...callbacks });
}
