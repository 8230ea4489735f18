// Payment terms, gateway sessions and receipts.
import { useMutation, useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';

import { type CheckoutPayment, preparePayment } from '../api';
import {
  getPaymentOptions,
  listReceiptsOptions,
  startPaymentMutation,
} from '../api/@tanstack/react-query.gen';
import type { MutationCallbacks } from './mutationCallbacks';
import { usePagedList } from './usePagedList';

const POLLING_INTERVAL_MS = 2000;
const POLLING_TIMEOUT_MS = 60_000;

/** The PUT is idempotent, so it serves as a query. Terms are never shown from an earlier visit. */
export function usePaymentTerms(requestId: number) {
  return useQuery({
    queryKey: [{ _id: 'preparePayment', requestId, tags: ['payments'] }],
    queryFn: async ({ signal }) =>
      (await preparePayment({ path: { requestId }, signal, throwOnError: true })).data,
    gcTime: 0,
    staleTime: 0,
  });
}

export function useStartPayment(callbacks: MutationCallbacks<CheckoutPayment>) {
  return useMutation({ ...startPaymentMutation(), ...callbacks });
}

export function usePayment(paymentId: number) {
  return useQuery({ ...getPaymentOptions({ path: { paymentId } }), staleTime: 0 });
}

/** Each `startPolling` refetches the payment until it has a result, for POLLING_TIMEOUT_MS. */
export function usePaymentPolling(paymentId: number) {
  // A new object for each polling run, so that starting again restarts the timeout.
  const [pollingRun, setPollingRun] = useState<object | null>(null);
  const query = useQuery({
    ...getPaymentOptions({ path: { paymentId } }),
    staleTime: 0,
    refetchInterval: ({ state }) =>
      pollingRun && state.data?.status === 'created' ? POLLING_INTERVAL_MS : false,
  });
  const { refetch } = query;

  useEffect(() => {
    if (!pollingRun) {
      return;
    }
    void refetch();
    const timer = setTimeout(() => setPollingRun(null), POLLING_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [pollingRun, refetch]);

  const startPolling = useCallback(() => setPollingRun({}), []);
  return { query, isPolling: pollingRun !== null, startPolling };
}

export function useReceipts() {
  return usePagedList(listReceiptsOptions());
}
