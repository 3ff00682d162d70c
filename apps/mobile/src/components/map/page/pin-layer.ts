import L from "leaflet"

import { type Bounds, type MapPalette, type MapPin, MAX_MAP_ZOOM } from "../map-types"
import { createPinIndex, type PinGroup, type PinIndex } from "./clusters"
import {
  createMarkerContent,
  describeCluster,
  describePin,
  type MarkerAppearance,
} from "./marker-elements"
import { placeLabels } from "./place-labels"

type PinLayerOptions = {
  pins: MapPin[]
  palette: MapPalette
  selectedPropertyId: string | null
  /** Undefined makes the pins scenery. */
  onSelect: ((propertyIds: string[]) => void) | undefined
}

const MARKER_SIZE = 48
const MIN_LABEL_ZOOM = 12
// Both are shares of the viewport's size, added on each side.
const DRAWN_MARGIN = 0.3
const INDEXED_MARGIN = 1.5
/** Pins closer together than this overlap even at the highest zoom. */
const MIN_SPLIT_METERS = 4
const CLUSTER_PADDING: L.PointTuple = [56, 56]

function convertBounds(bounds: L.LatLngBounds): Bounds {
  return {
    west: bounds.getWest(),
    south: bounds.getSouth(),
    east: bounds.getEast(),
    north: bounds.getNorth(),
  }
}

function getStreetLine({ pins }: PinGroup): string | undefined {
  const [, , , , , streetLine] = pins[0] ?? []
  return pins.length === 1 ? streetLine : undefined
}

/** Draws the pins and clusters in view, and keeps them current as `map` moves. Returns a function that removes them. */
export function addPinLayer(
  map: L.Map,
  { pins, palette, selectedPropertyId, onSelect }: PinLayerOptions,
): () => void {
  const selectedPin = selectedPropertyId
    ? pins.find(([id]) => id === selectedPropertyId)
    : undefined
  let groups: PinGroup[] = []
  let markers = new Map<string, L.Marker>()
  let indexed: { index: PinIndex; region: L.LatLngBounds; zoom: number } | undefined

  function openGroup(group: PinGroup): void {
    const bounds = L.latLngBounds(group.pins.map(([, lat, lng]) => [lat, lng]))
    const canSplit =
      map.getZoom() < MAX_MAP_ZOOM &&
      bounds.getSouthWest().distanceTo(bounds.getNorthEast()) > MIN_SPLIT_METERS
    if (!canSplit) return onSelect?.(group.pins.map(([propertyId]) => propertyId))
    const fittingZoom = map.getBoundsZoom(bounds, false, L.point(CLUSTER_PADDING).multiplyBy(2))
    map.setView(bounds.getCenter(), Math.max(fittingZoom, map.getZoom() + 1))
  }

  // The touch targets of next-door pins overlap, so a press goes to the nearest one, not the topmost.
  function openNearestGroup({ originalEvent }: L.LeafletMouseEvent, pressedGroup: PinGroup): void {
    const point = map.mouseEventToLayerPoint(originalEvent)
    const measureDistance = (group: PinGroup): number =>
      map.latLngToLayerPoint(group).distanceTo(point)
    const nearbyGroups = groups.filter(
      (group) => measureDistance(group) < Math.min(MARKER_SIZE, measureDistance(pressedGroup)),
    )
    openGroup(
      nearbyGroups.sort((first, second) => measureDistance(first) - measureDistance(second))[0] ??
        pressedGroup,
    )
  }

  function addMarker(group: PinGroup, appearance: MarkerAppearance): L.Marker {
    const icon = L.divIcon({
      html: createMarkerContent(appearance),
      className: appearance.className,
      iconSize: [MARKER_SIZE, MARKER_SIZE],
    })
    const isPressable = onSelect !== undefined
    const marker = L.marker([group.lat, group.lng], {
      icon,
      interactive: isPressable,
      keyboard: isPressable,
      autoPanOnFocus: false,
    })
      .on("click", (event) => openNearestGroup(event, group))
      .on(
        "keypress",
        ({ originalEvent }) => ["Enter", " "].includes(originalEvent.key) && openGroup(group),
      )
      .addTo(map)
    if (isPressable) marker.getElement()?.setAttribute("aria-label", appearance.accessibleName)
    return marker
  }

  function listVisibleGroups(): PinGroup[] {
    const zoom = Math.round(map.getZoom())
    const drawnBounds = map.getBounds().pad(DRAWN_MARGIN)
    if (indexed?.zoom !== zoom || !indexed.region.contains(drawnBounds)) {
      const region = map.getBounds().pad(INDEXED_MARGIN)
      indexed = { index: createPinIndex(pins, convertBounds(region), zoom), region, zoom }
    }
    return indexed.index.listGroups(convertBounds(drawnBounds))
  }

  function drawMarkers(): void {
    groups = listVisibleGroups()
    const hasLabels = map.getZoom() >= MIN_LABEL_ZOOM
    const labels = placeLabels(
      groups.map((group) => {
        const { x, y } = map.latLngToLayerPoint(group)
        return {
          x,
          y,
          streetLine: hasLabels ? getStreetLine(group) : undefined,
        }
      }),
    )
    const earlierMarkers = markers
    markers = new Map()
    for (const [index, group] of groups.entries()) {
      const [firstPin] = group.pins
      const description =
        firstPin && group.pins.length === 1
          ? describePin(firstPin, palette)
          : describeCluster(group.pins, palette)
      const appearance = { ...description, label: labels[index] ?? "" }
      if (selectedPin && group.pins.includes(selectedPin)) appearance.className += " is-selected"
      const key = JSON.stringify([group.lat, group.lng, appearance])
      markers.set(key, earlierMarkers.get(key) ?? addMarker(group, appearance))
      earlierMarkers.delete(key)
    }
    for (const marker of earlierMarkers.values()) marker.remove()
  }

  drawMarkers()
  map.on("moveend", drawMarkers)
  return () => {
    map.off("moveend", drawMarkers)
    for (const marker of markers.values()) marker.remove()
  }
}
