// STUB: the emergency queue of the signed-in account.
import type { PropsWithChildren } from 'react';

export function EmergencyQueueProvider({ children }: PropsWithChildren) {
  return children;
}

/** Number of this account's reports that the server has not confirmed. */
export function useQueuedEmergencyCount(): number {
  return 0;
}
