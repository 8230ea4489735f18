// Decides what the family page shows for the feed's state.
import * as strings from './strings.js';

const { TEXTS } = strings;

/**
 * @typedef {object} Progress The socket's `family_progress` message.
 * @property {string} tripStatus
 * @property {string} pickupStatus
 * @property {{lat: number, lng: number, updatedAt: string} | null} position
 * @property {number | null} etaMinutes
 * @property {string} driverFirstName
 * @property {string} plate
 * @property {string | null} staleAt
 * @property {string} serverTime
 *
 * @typedef {object} PageState
 * @property {'connecting' | 'connected' | 'disconnected' | 'invalid'} connection
 * @property {Progress | null} progress
 * @property {boolean} isStale
 *
 * @typedef {object} View
 * @property {string} title
 * @property {string} detail
 * @property {string} icon
 * @property {'neutral' | 'accent' | 'success' | 'warning'} tone
 * @property {string} [badge]
 */

/** @type {Record<string, View | undefined>} */
const VIEWS_AFTER_RIDE = {
  dropped_off: { ...TEXTS.droppedOff, icon: 'check', tone: 'success' },
  skipped: { ...TEXTS.skipped, icon: 'skipped', tone: 'accent' },
  no_show: { ...TEXTS.noShow, icon: 'absent', tone: 'warning' },
  left: { ...TEXTS.left, icon: 'absent', tone: 'accent' },
};

/** @param {Progress} progress */
function getLiveTexts({ pickupStatus, etaMinutes }) {
  if (pickupStatus === 'arrived') {
    return TEXTS.arrived;
  }
  const [texts, formatEta] =
    pickupStatus === 'boarded'
      ? [TEXTS.onBoard, strings.formatDropoffEta]
      : [TEXTS.approaching, strings.formatPickupEta];
  return etaMinutes === null ? texts : { ...texts, title: formatEta(etaMinutes) };
}

/**
 * @param {PageState} state
 * @param {string | undefined} timeZone
 * @returns {View}
 */
export function getView({ connection, progress, isStale }, timeZone) {
  if (connection === 'invalid') {
    return { ...TEXTS.invalid, icon: 'invalid', tone: 'neutral' };
  }
  if (!progress) {
    return connection === 'disconnected'
      ? { ...TEXTS.unreachable, icon: 'offline', tone: 'warning' }
      : { ...TEXTS.loading, icon: 'vehicle', tone: 'neutral' };
  }
  const viewAfterRide = VIEWS_AFTER_RIDE[progress.pickupStatus];
  if (viewAfterRide) {
    return viewAfterRide;
  }
  if (progress.tripStatus === 'scheduled') {
    return { ...TEXTS.notStarted, icon: 'clock', tone: 'accent' };
  }
  if (!progress.position) {
    const isAwaited = ['waiting', 'near'].includes(progress.pickupStatus);
    const texts = isAwaited ? TEXTS.locating : getLiveTexts(progress);
    return { ...texts, icon: 'vehicle', tone: 'accent' };
  }
  if (isStale || connection === 'disconnected') {
    const title = strings.formatLastUpdate(progress.position.updatedAt, timeZone);
    return { title, detail: strings.STALE_DETAIL, icon: 'vehicle', tone: 'warning' };
  }
  return { ...getLiveTexts(progress), badge: strings.LIVE_BADGE, icon: 'vehicle', tone: 'success' };
}
