// The count on the staff's Support tab: the threads that await a reply.
import { useSupportCounts } from './useSupport';

export function useSupportInboxBadgeCount(): number {
  return useSupportCounts().data?.openCount ?? 0;
}
