// STUB: the count on the SupportInbox tab; 0 hides the badge.
export function useSupportInboxBadgeCount(): number {
  return 0;
}
