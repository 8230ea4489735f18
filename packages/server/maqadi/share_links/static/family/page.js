// Entry point of the family page: reads the token from the fragment and renders the feed.
import { openFeed } from './feed.js';
import { createVehicleMap } from './map.js';
import { getView } from './view.js';

// Ignores what a messenger or a sentence appends to the link.
const TOKEN_PATTERN = /^#([A-Za-z0-9]{21})/;

/** @type {import('./view.js').PageState} */
const state = { connection: 'connecting', progress: null, isStale: false };
/** @type {ReturnType<typeof createVehicleMap> | undefined} */
let mapPromise;
/** @type {number | undefined} */
let staleTimer;

/** @param {string} id */
function getElement(id) {
  return /** @type {HTMLElement} */ (document.getElementById(id));
}

/**
 * @param {string} id
 * @param {string} [text] The element is hidden without one.
 */
function setText(id, text = '') {
  const element = getElement(id);
  element.hidden = !text;
  // A screen reader announces each write to the status region, also of an equal text.
  if (element.textContent !== text) {
    element.textContent = text;
  }
}

/** @param {import('./map.js').Position | null} position */
async function renderMap(position) {
  const container = getElement('map');
  const recenterButton = getElement('recenter');
  container.hidden = recenterButton.hidden = !position;
  if (!position) {
    return;
  }
  const iconHtml = getElement('vehicle-icon').innerHTML;
  mapPromise ??= createVehicleMap({ container, recenterButton, iconHtml }, position);
  try {
    (await mapPromise)(position);
  } catch {
    // Leaflet did not load. The illustration shows until the next position retries it.
    mapPromise = undefined;
    container.hidden = recenterButton.hidden = true;
  }
}

/** @param {Partial<import('./view.js').PageState>} changes */
function updateState(changes) {
  const { connection, progress } = Object.assign(state, changes);
  const view = getView(state, document.body.dataset.timeZone);
  const { driverFirstName = '', plate = '', position = null } = progress ?? {};

  document.body.dataset.tone = view.tone;
  document.body.classList.toggle('is-message', !driverFirstName && !position);
  for (const icon of document.querySelectorAll('[data-icon]')) {
    icon.toggleAttribute('hidden', icon.getAttribute('data-icon') !== view.icon);
  }
  setText('title', view.title);
  setText('detail', view.detail);
  setText('badge', view.badge);
  setText('driver-name', driverFirstName);
  setText('driver-initial', driverFirstName.charAt(0));
  setText('plate', plate);
  getElement('plate-field').hidden = !plate;
  getElement('driver').hidden = getElement('privacy').hidden = !driverFirstName;
  getElement('offline').hidden = !(progress && connection === 'disconnected');
  void renderMap(position);
}

/** @param {import('./view.js').Progress} progress */
function handleProgress(progress) {
  // Both times are the server's, so a wrong clock on this device changes nothing.
  const { staleAt, serverTime } = progress;
  const freshDurationMs = staleAt ? Date.parse(staleAt) - Date.parse(serverTime) : Infinity;
  clearTimeout(staleTimer);
  if (staleAt) {
    staleTimer = window.setTimeout(() => updateState({ isStale: true }), freshDurationMs);
  }
  updateState({ connection: 'connected', progress, isStale: freshDurationMs <= 0 });
}

function handleInvalidLink() {
  // The link ends with the trip, but an open page goes on saying that the rider arrived.
  if (state.progress?.pickupStatus !== 'dropped_off') {
    updateState({ connection: 'invalid', progress: null });
  }
}

// Opening another link in the same tab changes only the fragment.
addEventListener('hashchange', () => location.reload());

const token = TOKEN_PATTERN.exec(location.hash)?.[1];
if (token) {
  openFeed(token, {
    onProgress: handleProgress,
    onDisconnect: () => updateState({ connection: 'disconnected' }),
    onInvalid: handleInvalidLink,
  });
} else {
  handleInvalidLink();
}
