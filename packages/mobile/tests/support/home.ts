// Builds the response of `GET /home`.
import type { Home } from '../../src/api';

export function buildHome(overrides: Partial<Home> = {}): Home {
  return {
    today: '2027-01-10',
    periods: [],
    request: null,
    renewal: null,
    ratingOffer: null,
    trips: [],
    rideDays: [],
    unreadNotificationCount: 0,
    unreadReplyCount: 0,
    ...overrides,
  };
}
