// Reads and writes of ratings and their photos.
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import {
  createRating,
  getRatingPhoto,
  type GetRatingAveragesData,
  type ListRatingGroupsData,
} from '../api';
import {
  createRatingMutation,
  getRatableSubscriptionOptions,
  getRatingAveragesOptions,
  listRatingGroupsOptions,
  listRatingsOptions,
  skipRatingMutation,
} from '../api/@tanstack/react-query.gen';
import { useDevice } from '../context/DeviceContext';
import type { RatingValues } from '../helpers/ratingSchema';
import type { MutationCallbacks } from './mutationCallbacks';
import { usePagedList } from './usePagedList';

const PHOTO_TIMEOUT_MS = 60_000;

export type RatingFilter = NonNullable<GetRatingAveragesData['query']>;
export type RatingGrouping = ListRatingGroupsData['query']['group'];

export function useRatableSubscription(subscriptionId: number) {
  return useQuery(getRatableSubscriptionOptions({ path: { subscriptionId } }));
}

export function useCreateRating(subscriptionId: number, callbacks: MutationCallbacks) {
  const photoAdapter = useDevice().photo;

  async function uploadRating({ photo, ...body }: RatingValues): Promise<void> {
    // The generated serializer would send the phone's `{uri, name, type}` file as JSON text.
    const formData = new FormData();
    Object.entries(body).forEach(([name, value]) => formData.append(name, String(value)));
    if (photo) await photoAdapter.appendToFormData(formData, 'photo', photo);
    await createRating({
      path: { subscriptionId },
      body,
      bodySerializer: () => formData,
      headers: { 'Content-Type': 'multipart/form-data' },
      ...(photo && { timeout: PHOTO_TIMEOUT_MS }),
    });
  }

  return useMutation({ meta: createRatingMutation().meta, mutationFn: uploadRating, ...callbacks });
}

export function useSkipRating(callbacks?: MutationCallbacks) {
  return useMutation({ ...skipRatingMutation(), ...callbacks });
}

export function useRatings(query: RatingFilter) {
  return usePagedList(listRatingsOptions({ query }));
}

export function useRatingAverages(query: RatingFilter) {
  return useQuery(getRatingAveragesOptions({ query }));
}

export function useRatingGroups(group: RatingGrouping) {
  return usePagedList(listRatingGroupsOptions({ query: { group } }));
}

function readDataUri(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(new Error('FileReader could not read the photo.'));
    reader.readAsDataURL(blob);
  });
}

/**
 * Loads a private photo as a data URI. It is kept out of the persisted query cache and out of the
 * platform's image cache, which would outlive sign-out on a shared phone.
 */
export function useRatingPhoto(ratingId: number, isThumbnail: boolean) {
  const [photo, setPhoto] = useState<{ uri?: string; isFailed?: boolean }>({});

  useEffect(() => {
    const controller = new AbortController();
    getRatingPhoto({
      path: { ratingId },
      query: { isThumbnail },
      signal: controller.signal,
      timeout: PHOTO_TIMEOUT_MS,
    })
      .then(response => readDataUri(response.data))
      .then(
        uri => setPhoto({ uri }),
        () => setPhoto({ isFailed: !controller.signal.aborted }),
      );
    return () => controller.abort();
  }, [ratingId, isThumbnail]);

  return photo;
}
