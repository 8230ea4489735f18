// The rider's tracking link for one trip.

import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { ShareLink } from '../api';
import {
  createShareLinkMutation,
  getShareLinkOptions,
  revokeShareLinkMutation,
} from '../api/@tanstack/react-query.gen';

export function useShareLink(tripId: number) {
  const queryClient = useQueryClient();
  const options = getShareLinkOptions({ path: { tripId } });
  const storeLink = (link: ShareLink | null) =>
    queryClient.setQueryData(options.queryKey, { link });
  return {
    query: useQuery(options),
    creation: useMutation({
      ...createShareLinkMutation({ path: { tripId } }),
      onSuccess: storeLink,
    }),
    revocation: useMutation({
      ...revokeShareLinkMutation({ path: { tripId } }),
      onSuccess: () => storeLink(null),
    }),
  };
}
