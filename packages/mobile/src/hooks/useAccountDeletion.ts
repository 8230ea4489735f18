// The preview of what account deletion removes, and the deletion itself.
import { useMutation, useQuery } from '@tanstack/react-query';

import { deleteAccountMutation, getDeletionPreviewOptions } from '../api/@tanstack/react-query.gen';
import { useSession } from '../context/SessionContext';

export function useDeletionPreview() {
  return useQuery(getDeletionPreviewOptions());
}

export function useDeleteAccount() {
  const { endSession } = useSession();
  return useMutation({ ...deleteAccountMutation(), onSuccess: () => endSession('deleted') });
}
