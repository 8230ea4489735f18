// Reads and writes of closure dates.
import { useMutation } from '@tanstack/react-query';

import {
  createClosuresMutation,
  deleteClosureMutation,
  listClosuresOptions,
} from '../api/@tanstack/react-query.gen';
import type { MutationCallbacks } from './mutationCallbacks';
import { usePagedList } from './usePagedList';

export function useClosures(lineId: number | undefined) {
  return usePagedList(listClosuresOptions({ query: { lineId } }));
}

export function useCreateClosures(callbacks?: MutationCallbacks) {
  return useMutation({ ...createClosuresMutation(), ...callbacks });
}

export function useDeleteClosure(callbacks?: MutationCallbacks) {
  return useMutation({ ...deleteClosureMutation(), ...callbacks });
}
