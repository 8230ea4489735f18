// The rider's paid periods, and leaving a line.
import { useMutation, useQuery } from '@tanstack/react-query';

import type { LeaveResult } from '../api';
import {
  getSubscriptionOverviewOptions,
  leaveLineMutation,
} from '../api/@tanstack/react-query.gen';
import type { MutationCallbacks } from './mutationCallbacks';

export function useSubscriptionOverview() {
  return useQuery(getSubscriptionOverviewOptions());
}

export function useLeaveLine(callbacks: MutationCallbacks<LeaveResult>) {
  return useMutation({ ...leaveLineMutation(), ...callbacks });
}
