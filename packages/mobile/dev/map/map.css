/* Layout of the map stand-in and its markers. */
.map,
.map > div {
  position: absolute;
  inset: 0;
  isolation: isolate;
}

.map .leaflet-container {
  background: #f1f0ec;
}

.map[data-scheme='dark'] .leaflet-container {
  background: #24262b;
}

.map-marker {
  position: absolute;
  transform: translate(-50%, -50%);
}

.map-disc {
  display: grid;
  place-items: center;
  border-radius: 50%;
  font: 12px/1 IBMPlexSansArabic-Bold;
  text-size-adjust: 100%;
}

/* Tiles overlap slightly, since fractional zoom levels leave seams between them. */
.map .leaflet-container img.leaflet-tile {
  width: 257px !important;
  height: 257px !important;
  mix-blend-mode: normal;
}
