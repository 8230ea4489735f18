// Reads and writes of staff accounts.
import { useMutation } from '@tanstack/react-query';

import {
  createStaffAccountMutation,
  listStaffAccountsOptions,
  setStaffAccountActiveMutation,
} from '../api/@tanstack/react-query.gen';
import type { MutationCallbacks } from './mutationCallbacks';
import { usePagedList } from './usePagedList';

export function useStaffAccounts() {
  return usePagedList(listStaffAccountsOptions());
}

export function useCreateStaffAccount(callbacks?: MutationCallbacks) {
  return useMutation({ ...createStaffAccountMutation(), ...callbacks });
}

export function useSetStaffAccountActive(callbacks?: MutationCallbacks) {
  return useMutation({ ...setStaffAccountActiveMutation(), ...callbacks });
}
