/* Layout of the family page: a map or an illustration above a sheet. */
* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

html,
body,
main {
  height: 100%;
}

body {
  background: var(--page);
  color: var(--text);
  font:
    0.9375rem/1.5 'Maqadi Sans',
    system-ui,
    sans-serif;
}

svg {
  display: block;
  flex: none;
}

header {
  position: absolute;
  inset: max(16px, env(safe-area-inset-top)) 20px auto;
  z-index: 2;
  display: flex;
  justify-content: space-between;
  pointer-events: none;
}

header > * {
  min-height: 44px;
  border: 0;
  border-radius: 22px;
  background: var(--card);
  color: inherit;
  box-shadow: 0 2px 8px var(--shadow);
  pointer-events: auto;
}

.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  padding-inline: 8px 16px;
  border-radius: 16px;
  font-size: 1rem;
  font-weight: bold;
}

.brand img {
  width: 30px;
}

#recenter {
  display: grid;
  place-items: center;
  width: 44px;
  height: 44px;
  padding: 0;
  cursor: pointer;
}

#recenter:active {
  background: var(--surface);
}

main {
  display: flex;
  flex-direction: column;
}

.stage {
  position: relative;
  display: grid;
  flex: 1 0 220px;
  place-items: center;
}

#map {
  position: absolute;
  inset: 0 0 -22px;
  z-index: 0;
  background: var(--map);
  font: inherit;
}

#map .leaflet-bottom {
  bottom: 22px;
}

.illustration {
  padding: 32px;
  border-radius: 50%;
  background: var(--tone-tint);
  color: var(--tone);
  box-shadow:
    0 0 0 10px var(--page),
    0 0 0 12px var(--tone-tint),
    0 0 0 30px var(--page),
    0 0 0 31px var(--tone-tint);
}

.illustration svg {
  width: 56px;
  height: 56px;
  stroke-width: 1.5;
}

.vehicle {
  --fill: var(--accent-fill);
  place-items: center;
  border: 3px solid var(--on-fill);
  border-radius: 50%;
  background: var(--fill);
  color: var(--on-fill);
}

[data-tone='warning'] .vehicle {
  --fill: var(--stale-fill);
}

#map .vehicle {
  display: grid;
}

.vehicle::before {
  position: absolute;
  inset: -12px;
  z-index: -1;
  border-radius: 50%;
  background: var(--fill);
  opacity: 0.2;
  content: '';
}

.sheet {
  z-index: 1;
  display: grid;
  gap: 16px;
  padding: 24px 20px max(24px, env(safe-area-inset-bottom));
  border-radius: 22px 22px 0 0;
  background: var(--page);
  box-shadow: 0 -2px 16px var(--shadow);
}

.summary {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 2px 12px;
}

h1 {
  font-size: clamp(1.375rem, 7vw, 1.75rem);
}

#detail {
  width: 100%;
}

.secondary {
  color: var(--text-secondary);
}

.badge {
  padding: 4px 12px;
  border-radius: 16px;
  background: var(--tone-tint);
  color: var(--tone);
  font-size: 0.8125rem;
  font-weight: bold;
}

.notice,
.privacy,
.driver {
  display: flex;
  align-items: center;
  gap: 8px;
}

.notice {
  padding: 10px 12px;
  border-radius: 12px;
  background: var(--warning-tint);
  color: var(--warning);
}

.driver {
  gap: 12px;
  padding-block: 16px;
  border-block: 1px solid var(--border);
}

.driver p {
  display: grid;
  gap: 2px;
  overflow-wrap: anywhere;
}

.driver strong {
  font-size: 1.125rem;
}

.driver .secondary,
.privacy {
  font-size: 0.8125rem;
}

.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 48px;
  height: 48px;
  border-radius: 50%;
  background: var(--surface);
  color: var(--accent);
  font-size: 1.125rem;
  font-weight: bold;
}

#plate-field {
  margin-inline-start: auto;
}

.plate {
  padding: 2px 8px;
  border: 1.5px solid var(--plate-frame);
  border-left-width: 9px;
  border-radius: 8px;
  background: var(--plate);
  color: var(--on-plate);
  font-weight: bold;
}

/* With neither a map nor a driver, the page is one centred message. */
.is-message main {
  justify-content: center;
}

.is-message .stage {
  flex-grow: 0;
}

.is-message .sheet {
  background: none;
  box-shadow: none;
}

.is-message .summary {
  flex-direction: column;
  gap: 8px;
  max-width: 360px;
  margin: auto;
  text-align: center;
  text-wrap: balance;
}

@media (min-width: 720px) {
  body:not(.is-message) .sheet {
    position: absolute;
    inset: auto 20px 32px auto;
    width: 400px;
    border-radius: 22px;
  }

  #map,
  #map .leaflet-bottom {
    bottom: 0;
  }
}
