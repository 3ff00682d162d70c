import type { Coordinates } from "@wythe/domain/addresses"
import L from "leaflet"
import { leafletLayer } from "protomaps-leaflet"

import {
  type CameraTarget,
  type MapPageProps,
  type MapPalette,
  MAX_MAP_ZOOM,
  MIN_MAP_ZOOM,
} from "../map-types"
import { listLabelRules } from "./label-rules"
import { listPaintRules } from "./paint-rules"
import { createTileSources } from "./tile-sources"

/** Keeps the outermost pins, and their labels, clear of the buttons over the map. */
const CAMERA_PADDING: L.PointTuple = [72, 64]
// A third pixel per point is invisible in tiles, and costs twice the canvas memory.
const MAX_TILE_PIXEL_RATIO = 2

export function createLeafletMap(container: HTMLElement, isPlacingPin: boolean): L.Map {
  const hasMotion = !matchMedia("(prefers-reduced-motion: reduce)").matches
  const zoomMode = isPlacingPin ? "center" : true
  const map = L.map(container, {
    minZoom: MIN_MAP_ZOOM,
    maxZoom: MAX_MAP_ZOOM,
    maxBounds: [
      [-80, -200],
      [84, 200],
    ],
    zoomControl: false,
    attributionControl: false,
    // Leaflet follows only the window's size, and a hidden screen has none.
    trackResize: false,
    zoomAnimation: hasMotion,
    fadeAnimation: hasMotion,
    inertia: hasMotion && !isPlacingPin,
    touchZoom: zoomMode,
    scrollWheelZoom: zoomMode,
    doubleClickZoom: zoomMode,
  })
  L.control.scale({ metric: false }).addTo(map)
  return map
}

export function moveCamera(map: L.Map, { bounds, maxZoom }: CameraTarget): void {
  const corners = L.latLngBounds([bounds.south, bounds.west], [bounds.north, bounds.east])
  map.invalidateSize().fitBounds(corners, { maxZoom, padding: CAMERA_PADDING, animate: false })
}

/** Returns a function that removes the layer. */
export function addTileLayer(
  map: L.Map,
  palette: MapPalette,
  loadStreetTile: MapPageProps["loadStreetTile"],
  streetMaxZoom: number,
): () => void {
  const layer = leafletLayer({
    sources: createTileSources(loadStreetTile, streetMaxZoom),
    paintRules: listPaintRules(palette),
    labelRules: listLabelRules(palette),
    devicePixelRatio: Math.min(window.devicePixelRatio, MAX_TILE_PIXEL_RATIO),
    updateWhenIdle: false,
    updateWhenZooming: false,
  })
  layer.addTo(map)
  return () => layer.remove()
}

/** Returns a function that removes the dot. */
export function addUserPosition(map: L.Map, position: Coordinates): () => void {
  const icon = L.divIcon({ className: "map-user-position", iconSize: [20, 20] })
  const marker = L.marker(position, {
    icon,
    interactive: false,
    keyboard: false,
    zIndexOffset: 10_000,
  }).addTo(map)
  return () => void marker.remove()
}
