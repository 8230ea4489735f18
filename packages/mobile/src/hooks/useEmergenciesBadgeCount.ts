// The count on the Emergencies tab: the reports that are not closed.
import { useEmergencySummary } from './useEmergencies';

export function useEmergenciesBadgeCount(): number {
  const summary = useEmergencySummary().data;
  return summary ? summary.openCount + summary.acknowledgedCount : 0;
}
