// Reads and writes of drivers, for staff.
import { useMutation, useQuery } from '@tanstack/react-query';

import {
  createDriverMutation,
  getDriverOptions,
  listDriversOptions,
  setDriverActiveMutation,
  updateDriverMutation,
} from '../api/@tanstack/react-query.gen';
import type { MutationCallbacks } from './mutationCallbacks';
import { useSearchQuery } from './useSearchQuery';
import { usePagedList } from './usePagedList';

export function useDrivers(searchText: string, isAssignable = false) {
  const query = { search: useSearchQuery(searchText), isAssignable };
  return usePagedList(listDriversOptions({ query }), { keepsPreviousRows: true });
}

export function useDriver(driverId: number) {
  return useQuery(getDriverOptions({ path: { driverId } }));
}

export function useCreateDriver(callbacks?: MutationCallbacks) {
  return useMutation({ ...createDriverMutation(), ...callbacks });
}

export function useUpdateDriver(callbacks?: MutationCallbacks) {
  return useMutation({ ...updateDriverMutation(), ...callbacks });
}

export function useSetDriverActive(callbacks?: MutationCallbacks) {
  return useMutation({ ...setDriverActiveMutation(), ...callbacks });
}
