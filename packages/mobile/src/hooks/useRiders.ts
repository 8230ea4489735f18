// Reads the rider directory and one rider's bookings, for staff.
import { useQuery } from '@tanstack/react-query';

import {
  getRiderOptions,
  listRiderPaymentsOptions,
  listRiderRequestsOptions,
  listRidersOptions,
} from '../api/@tanstack/react-query.gen';
import { useSearchQuery } from './useSearchQuery';
import { usePagedList } from './usePagedList';

export function useRiders(searchText: string) {
  const search = useSearchQuery(searchText);
  return usePagedList(listRidersOptions({ query: { search } }), { keepsPreviousRows: true });
}

export function useRider(riderId: string) {
  return useQuery(getRiderOptions({ path: { riderId } }));
}

export function useRiderRequests(riderId: string) {
  return usePagedList(listRiderRequestsOptions({ path: { riderId } }));
}

export function useRiderPayments(riderId: string) {
  return usePagedList(listRiderPaymentsOptions({ path: { riderId } }));
}
