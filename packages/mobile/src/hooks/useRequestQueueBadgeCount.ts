// The count on the RequestQueue tab: the requests that nobody has opened.
import { useRequestCounts } from './useRequestReview';

export function useRequestQueueBadgeCount(): number {
  return useRequestCounts().data?.submittedCount ?? 0;
}
