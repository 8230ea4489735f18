// Describes how well a line fits a request.
import type { LineCandidate } from '../api';
import { t } from '../strings';
import { formatMinutes } from './durations';
import { formatDistance } from './numbers';
import { joinDetails } from './text';

/** Two pins this close mark the same destination. */
const SAME_DESTINATION_METERS = 300;
const MAX_GOOD_FIT = { distanceMeters: 2000, differenceMinutes: 30 };

function formatDifference(minutes: number, leg: 'arrives' | 'returns'): string | null {
  const key = `requests.review.${leg}${minutes < 0 ? 'Earlier' : 'Later'}` as const;
  return minutes === 0 ? null : t(key, { duration: formatMinutes(Math.abs(minutes)) });
}

export function describeLineFit(candidate: LineCandidate): string {
  const { startDistanceMeters, destinationDistanceMeters, seats } = candidate;
  const timeDifferences = joinDetails(
    formatDifference(candidate.arrivalDifferenceMinutes, 'arrives'),
    formatDifference(candidate.returnDifferenceMinutes, 'returns'),
  );
  return joinDetails(
    t('requests.review.startDistance', { distance: formatDistance(startDistanceMeters) }),
    destinationDistanceMeters > SAME_DESTINATION_METERS &&
      t('requests.review.destinationDistance', {
        distance: formatDistance(destinationDistanceMeters),
      }),
    timeDifferences || t('requests.review.sameTimes'),
    t('requests.review.freeSeats', { count: seats.filter(seat => seat.status === 'free').length }),
  );
}

/** The first of a ranking can still be far off; only a close line is recommended. */
export function isGoodFit(candidate: LineCandidate): boolean {
  return (
    Math.max(candidate.startDistanceMeters, candidate.destinationDistanceMeters) <=
      MAX_GOOD_FIT.distanceMeters &&
    Math.abs(candidate.arrivalDifferenceMinutes) <= MAX_GOOD_FIT.differenceMinutes
  );
}
