// Reads and settles refunds.
import { useMutation } from '@tanstack/react-query';

import { listRefundsOptions, settleRefundMutation } from '../api/@tanstack/react-query.gen';
import type { MutationCallbacks } from './mutationCallbacks';
import { usePagedList } from './usePagedList';

export function useRefunds(isSettled: boolean) {
  return usePagedList(listRefundsOptions({ query: { isSettled } }));
}

export function useSettleRefund(callbacks?: MutationCallbacks) {
  return useMutation({ ...settleRefundMutation(), ...callbacks });
}
