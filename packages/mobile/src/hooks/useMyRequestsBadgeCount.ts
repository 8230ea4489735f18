// The count on the MyRequests tab: 1 while a held seat awaits payment.
import { useRequests } from './useRequests';

export function useMyRequestsBadgeCount(): number {
  const latestRequest = useRequests().data?.pages[0]?.results[0];
  return latestRequest?.status === 'awaiting_payment' ? 1 : 0;
}
