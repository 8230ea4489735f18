// Reads and changes the rider's schedule. Every change responds with the whole schedule.
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { Schedule } from '../api';
import {
  getScheduleOptions,
  getScheduleQueryKey,
  saveShiftMutation,
  skipRidesMutation,
  undoSkippedRidesMutation,
  updateScheduleDayMutation,
} from '../api/@tanstack/react-query.gen';
import type { MutationCallbacks } from './mutationCallbacks';

export function useSchedule() {
  return useQuery(getScheduleOptions());
}

function useCachingCallbacks(callbacks: MutationCallbacks<Schedule> = {}) {
  const queryClient = useQueryClient();
  return {
    ...callbacks,
    onSuccess: (schedule: Schedule) => {
      queryClient.setQueryData(getScheduleQueryKey(), schedule);
      callbacks.onSuccess?.(schedule);
    },
  };
}

export function useUpdateScheduleDay(callbacks?: MutationCallbacks<Schedule>) {
  return useMutation({ ...updateScheduleDayMutation(), ...useCachingCallbacks(callbacks) });
}

export function useSaveShift(callbacks?: MutationCallbacks<Schedule>) {
  return useMutation({ ...saveShiftMutation(), ...useCachingCallbacks(callbacks) });
}

export function useSkipRides(callbacks?: MutationCallbacks<Schedule>) {
  return useMutation({ ...skipRidesMutation(), ...useCachingCallbacks(callbacks) });
}

export function useUndoSkippedRides(callbacks?: MutationCallbacks<Schedule>) {
  return useMutation({ ...undoSkippedRidesMutation(), ...useCachingCallbacks(callbacks) });
}
