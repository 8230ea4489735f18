// Reads and edits the signed-in account.
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

import {
  getProfileOptions,
  getProfileQueryKey,
  updateProfileMutation,
} from '../api/@tanstack/react-query.gen';
import { useDevice } from '../context/DeviceContext';
import { useSession } from '../context/SessionContext';
import { createProfileSchema, type ProfileValues } from '../helpers/profileSchema';
import { showFormError } from '../services/errorMessages';
import { recordSignOut } from '../services/sessionStore';

/** Keeps the session's account equal to the server's. */
export function useProfileSync(): void {
  const { updateUser } = useSession();
  const { data: user, isFetchedAfterMount } = useQuery({ ...getProfileOptions(), staleTime: 0 });
  useEffect(() => {
    if (user && isFetchedAfterMount) {
      updateUser(user);
    }
  }, [user, isFetchedAfterMount, updateUser]);
}

export function useProfileForm(onSaved?: () => void) {
  const { user, updateUser } = useSession();
  const queryClient = useQueryClient();
  const isRider = user.role === 'rider';
  const form = useForm<ProfileValues>({
    resolver: zodResolver(createProfileSchema(isRider)),
    defaultValues: { fullName: user.fullName, riderType: user.riderType || undefined },
  });
  const mutation = useMutation({
    ...updateProfileMutation(),
    onSuccess: savedUser => {
      queryClient.setQueryData(getProfileQueryKey(), savedUser);
      updateUser(savedUser);
      onSaved?.();
    },
    onError: error => showFormError(form, error),
  });
  const submit = form.handleSubmit(body => mutation.mutate({ body }));
  return { form, isRider, submit, isSaving: mutation.isPending };
}

/** Needs no network, because phones are shared. The server is told once the session has ended. */
export function useSignOut(): () => Promise<void> {
  const device = useDevice();
  const { endSession } = useSession();
  return () => recordSignOut(device).finally(() => endSession('signed_out'));
}
