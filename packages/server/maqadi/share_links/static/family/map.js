// The family page's map. Leaflet loads with the first position, so the text never waits for it.

const ZOOM = 15;
const MARKER_SIZE = 42;
const MOVE_DURATION_MS = 2000;

/** @typedef {{lat: number, lng: number}} Position */

/**
 * @param {'script' | 'link'} tagName
 * @param {object} properties
 */
function loadResource(tagName, properties) {
  return new Promise((onload, onerror) => {
    const element = document.createElement(tagName);
    document.head.append(Object.assign(element, properties, { onload, onerror }));
  });
}

/**
 * @param {L.Map} map
 * @param {DOMStringMap} settings
 */
function addTiles(map, { tileUrl = '', attribution }) {
  const darkQuery = matchMedia('(prefers-color-scheme: dark)');
  const getUrl = () => tileUrl.replace('{theme}', darkQuery.matches ? 'dark' : 'light');
  const tiles = L.tileLayer(getUrl(), { attribution }).addTo(map);
  darkQuery.onchange = () => tiles.setUrl(getUrl());
  if (attribution) {
    L.control.attribution({ prefix: false, position: 'bottomleft' }).addTo(map);
  }
}

/**
 * Resolves to the function that moves the vehicle. The map follows it until the viewer drags.
 * @param {{container: HTMLElement, recenterButton: HTMLElement, iconHtml: string}} elements
 * @param {Position} initialPosition
 * @returns {Promise<(position: Position) => void>}
 */
export async function createVehicleMap({ container, recenterButton, iconHtml }, initialPosition) {
  await Promise.all([
    loadResource('link', { rel: 'stylesheet', href: container.dataset.styleUrl }),
    loadResource('script', { src: container.dataset.scriptUrl }),
  ]);
  const isAnimated = !matchMedia('(prefers-reduced-motion: reduce)').matches;
  const map = L.map(container, {
    center: initialPosition,
    zoom: ZOOM,
    minZoom: 10,
    zoomControl: false,
    attributionControl: false,
    fadeAnimation: isAnimated,
  });
  addTiles(map, container.dataset);
  const marker = L.marker(initialPosition, {
    icon: L.divIcon({ html: iconHtml, className: 'vehicle', iconSize: [MARKER_SIZE, MARKER_SIZE] }),
    interactive: false,
    keyboard: false,
  }).addTo(map);

  let isFollowing = true;
  let frameId = 0;
  map.on('dragstart', () => (isFollowing = false));
  recenterButton.onclick = () => {
    isFollowing = true;
    map.setView(marker.getLatLng(), ZOOM, { animate: isAnimated });
  };
  new ResizeObserver(() => map.invalidateSize()).observe(container);

  return target => {
    const origin = marker.getLatLng();
    const startTime = performance.now();
    const drawFrame = () => {
      const elapsedMs = performance.now() - startTime;
      const ratio = isAnimated ? Math.min(elapsedMs / MOVE_DURATION_MS, 1) : 1;
      marker.setLatLng([
        origin.lat + (target.lat - origin.lat) * ratio,
        origin.lng + (target.lng - origin.lng) * ratio,
      ]);
      if (ratio < 1) {
        frameId = requestAnimationFrame(drawFrame);
      }
    };
    cancelAnimationFrame(frameId);
    drawFrame();
    if (isFollowing) {
      map.panTo(target, { animate: isAnimated, duration: MOVE_DURATION_MS / 1000 });
    }
  };
}
