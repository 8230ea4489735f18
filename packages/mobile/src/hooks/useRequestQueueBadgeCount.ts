// STUB: the count on the RequestQueue tab; 0 hides the badge.
export function useRequestQueueBadgeCount(): number {
  return 0;
}
