// Reads and writes of lines and their routes, for staff.
import { useMutation, useQuery } from '@tanstack/react-query';

import type { Direction, ListLinesData, StaffLineDetail } from '../api';
import {
  createLineMutation,
  getLineCountsOptions,
  getLineOptions,
  listLineTracesOptions,
  listLinesOptions,
  saveLineRouteMutation,
  setLineActiveMutation,
  updateLineMutation,
} from '../api/@tanstack/react-query.gen';
import type { MutationCallbacks } from './mutationCallbacks';
import { useSearchQuery } from './useSearchQuery';
import { usePagedList } from './usePagedList';

export type LineFilter = NonNullable<NonNullable<ListLinesData['query']>['subset']>;

export function useLines(searchText: string, subset: LineFilter = 'active') {
  const search = useSearchQuery(searchText);
  return usePagedList(listLinesOptions({ query: { search, subset } }), { keepsPreviousRows: true });
}

export function useLineCounts() {
  return useQuery(getLineCountsOptions());
}

/** Loads nothing without `lineId`. */
export function useLine(lineId: number | undefined) {
  return useQuery({ ...getLineOptions({ path: { lineId: lineId ?? 0 } }), enabled: !!lineId });
}

export function useLineTraces(lineId: number, direction: Direction) {
  return useQuery({
    ...listLineTracesOptions({ path: { lineId }, query: { direction } }),
    staleTime: 0,
  });
}

export function useCreateLine(callbacks?: MutationCallbacks<StaffLineDetail>) {
  return useMutation({ ...createLineMutation(), ...callbacks });
}

export function useUpdateLine(callbacks?: MutationCallbacks<StaffLineDetail>) {
  return useMutation({ ...updateLineMutation(), ...callbacks });
}

export function useSetLineActive(callbacks?: MutationCallbacks) {
  return useMutation({ ...setLineActiveMutation(), ...callbacks });
}

export function useSaveLineRoute(callbacks?: MutationCallbacks) {
  return useMutation({ ...saveLineRouteMutation(), ...callbacks });
}
