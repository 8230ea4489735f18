// STUB: the count on the MyRequests tab; 0 hides the badge.
export function useMyRequestsBadgeCount(): number {
  return 0;
}
