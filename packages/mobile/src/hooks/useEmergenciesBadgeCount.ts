// STUB: the count on the Emergencies tab; 0 hides the badge.
export function useEmergenciesBadgeCount(): number {
  return 0;
}
