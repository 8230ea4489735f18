// Reads a line's seat holders, edits their pickups and moves them.
import { useMutation, useQuery } from '@tanstack/react-query';

import {
  listLineSeatsOptions,
  moveRiderMutation,
  updatePickupMutation,
} from '../api/@tanstack/react-query.gen';
import type { MutationCallbacks } from './mutationCallbacks';

export function useLineSeats(lineId: number) {
  return useQuery(listLineSeatsOptions({ path: { lineId } }));
}

export function useUpdatePickup(callbacks?: MutationCallbacks) {
  return useMutation({ ...updatePickupMutation(), ...callbacks });
}

export function useMoveRider(callbacks?: MutationCallbacks) {
  return useMutation({ ...moveRiderMutation(), ...callbacks });
}
