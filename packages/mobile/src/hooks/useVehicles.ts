// Reads and writes of vehicles, for staff.
import { useMutation, useQuery } from '@tanstack/react-query';

import {
  createVehicleMutation,
  getVehicleOptions,
  listVehiclesOptions,
  setVehicleActiveMutation,
  updateVehicleMutation,
} from '../api/@tanstack/react-query.gen';
import type { MutationCallbacks } from './mutationCallbacks';
import { useSearchQuery } from './useSearchQuery';
import { usePagedList } from './usePagedList';

export function useVehicles(searchText: string, isAssignable = false) {
  const query = { search: useSearchQuery(searchText), isAssignable };
  return usePagedList(listVehiclesOptions({ query }), { keepsPreviousRows: true });
}

export function useVehicle(vehicleId: number) {
  return useQuery(getVehicleOptions({ path: { vehicleId } }));
}

export function useCreateVehicle(callbacks?: MutationCallbacks) {
  return useMutation({ ...createVehicleMutation(), ...callbacks });
}

export function useUpdateVehicle(callbacks?: MutationCallbacks) {
  return useMutation({ ...updateVehicleMutation(), ...callbacks });
}

export function useSetVehicleActive(callbacks?: MutationCallbacks) {
  return useMutation({ ...setVehicleActiveMutation(), ...callbacks });
}
