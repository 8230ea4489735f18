// The counts behind Today's action-required cards and menu badges.

import { useQuery } from '@tanstack/react-query';

import { listRefundsOptions } from '../api/@tanstack/react-query.gen';
import { useLineCounts } from './useLines';

/** One more than a badge can show. */
const MAX_REFUND_COUNT = 100;

export function useManagementCounts() {
  const lineCounts = useLineCounts().data;
  const refunds = useQuery(
    listRefundsOptions({ query: { isSettled: false, limit: MAX_REFUND_COUNT } }),
  ).data;
  return {
    hasNoLines: lineCounts?.activeCount === 0 && lineCounts.inactiveCount === 0,
    unassignedLineCount: lineCounts?.needsAssignmentCount ?? 0,
    refundCount: refunds?.results.length ?? 0,
  };
}
