// Reads and sends announcements.
import { useMutation } from '@tanstack/react-query';

import {
  listAnnouncementsOptions,
  sendAnnouncementMutation,
} from '../api/@tanstack/react-query.gen';
import type { MutationCallbacks } from './mutationCallbacks';
import { usePagedList } from './usePagedList';

export function useAnnouncements(lineId: number | undefined) {
  return usePagedList(listAnnouncementsOptions({ query: { lineId } }));
}

export function useSendAnnouncement(callbacks?: MutationCallbacks) {
  return useMutation({ ...sendAnnouncementMutation(), ...callbacks });
}
