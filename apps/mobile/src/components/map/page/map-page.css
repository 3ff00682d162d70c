/* The color variables are the app's theme tokens, set by map-page.tsx. */
.map-page {
  position: absolute;
  inset: 0;
  isolation: isolate;
  user-select: none;
  -webkit-user-select: none;
  -webkit-touch-callout: none;
}

.map-page > div {
  height: 100%;
}

.map-page .leaflet-container {
  background: var(--map-land);
  font:
    13px/16px Inter_600SemiBold,
    system-ui,
    sans-serif;
  -webkit-tap-highlight-color: transparent;
}

/* Where no tile paints, the dots show that the map is moving. */
.map-page .leaflet-tile {
  background-image: radial-gradient(var(--map-boundary) 0.7px, transparent 1px);
  background-size: 32px 32px;
}

.map-page .leaflet-left .leaflet-control-scale {
  margin: 0 0 38px 16px;
}

.map-page .leaflet-control-scale-line {
  padding: 1px 5px;
  border-color: var(--muted-foreground);
  border-width: 0 1.5px 1.5px;
  background: var(--map-land);
  color: var(--muted-foreground);
  text-shadow: none;
}

.map-marker > span {
  display: grid;
  height: 100%;
  place-items: center;
  border-radius: 50%;
  transition: scale 0.1s;
}

.map-page .map-marker.leaflet-interactive:active > span {
  scale: 0.92;
}

.map-marker:not(.leaflet-interactive) > span {
  opacity: 0.55;
}

.map-marker svg {
  stroke-linecap: round;
  stroke-linejoin: round;
}

.map-marker.is-approximate > span {
  background: radial-gradient(closest-side, var(--map-boundary) -40%, transparent);
}

.map-marker.is-selected > span {
  box-shadow: inset 0 0 0 3px var(--foreground);
}

.map-cluster {
  display: grid;
  box-sizing: border-box;
  width: 38px;
  height: 38px;
  padding: 4px;
  border-radius: 50%;
  box-shadow: 0 0 0 2px var(--background);
}

.map-cluster[data-length="3"],
.map-cluster[data-length="4"] {
  width: 46px;
  height: 46px;
}

.map-cluster b {
  display: grid;
  place-items: center;
  border-radius: 50%;
  background: var(--background);
  color: var(--foreground);
  font-weight: 600;
  font-synthesis: none;
}

.is-approximate .map-cluster {
  padding: 2px;
  outline: 2px dashed var(--background);
  outline-offset: -2px;
}

.map-label {
  position: absolute;
  top: 38px;
  left: 50%;
  max-width: 220px;
  overflow: hidden;
  padding: 0 4px;
  border-radius: 5px;
  background: var(--background);
  color: var(--foreground);
  font-weight: 600;
  font-synthesis: none;
  pointer-events: none;
  text-overflow: ellipsis;
  transform: translateX(-50%);
  white-space: nowrap;
}

.map-user-position {
  box-sizing: border-box;
  border: 3px solid var(--background);
  border-radius: 50%;
  background: var(--info);
  box-shadow: 0 0 0 2px var(--info);
}
