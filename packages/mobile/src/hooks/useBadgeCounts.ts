// The counts on the tabs.
import { useQuery } from '@tanstack/react-query';

import { getHomeOptions } from '../api/@tanstack/react-query.gen';
import { useEmergencySummary } from './useEmergencies';
import { useRequestCounts } from './useRequestReview';
import { useSupportCounts } from './useSupport';

/** 1 while a held seat awaits payment. It reads the response that Home keeps current. */
export function useMyRequestsBadgeCount(): number {
  const { data: status } = useQuery({
    ...getHomeOptions(),
    select: home => home.request?.status,
    enabled: false,
  });
  return status === 'awaiting_payment' ? 1 : 0;
}

/** The requests that nobody has opened. */
export function useRequestQueueBadgeCount(): number {
  return useRequestCounts().data?.submittedCount ?? 0;
}

/** The reports that are not closed. */
export function useEmergenciesBadgeCount(): number {
  const summary = useEmergencySummary().data;
  return summary ? summary.openCount + summary.acknowledgedCount : 0;
}

/** The threads that await a reply. */
export function useSupportInboxBadgeCount(): number {
  return useSupportCounts().data?.openCount ?? 0;
}
