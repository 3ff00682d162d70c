import type { Coordinates } from "@wythe/domain/addresses"

import type { PinKind } from "./pin-shapes"

// On a phone, everything here crosses into a web view as JSON.

export const MIN_MAP_ZOOM = 3
export const MAX_MAP_ZOOM = 20

export type MapColor =
  | "background"
  | "foreground"
  | "muted-foreground"
  | "brand"
  | "brand-foreground"
  | "success"
  | "info"
  | "destructive"
  | `map-${"land" | "water" | "park" | "building" | "road" | "road-edge" | "boundary"}`

export type MapPalette = Record<MapColor, string>

/** A tuple, because the keys of 50,000 objects would double what is sent. */
export type MapPin = [
  propertyId: string,
  lat: number,
  lng: number,
  kind: PinKind,
  isApproximate: boolean,
  streetLine: string,
]

export type Bounds = { west: number; south: number; east: number; north: number }

export type CameraTarget = { bounds: Bounds; maxZoom: number }

export type MapViewport = Coordinates & { zoom: number }

export type MapPageProps = {
  palette: MapPalette
  /** The map moves to `camera` whenever its `revision` changes. */
  camera: CameraTarget & { revision: number }
  /** Raising it by one zooms in by one level. */
  zoomStep: number
  /** The page calls `loadPins` whenever this changes, so that other props never resend the pins. */
  pinRevision: number
  loadPins: () => Promise<MapPin[]>
  selectedPropertyId: string | null
  /** The street tiles are read again whenever `revision` changes. */
  streetTiles: { revision: string; maxZoom: number }
  /** Resolves to a vector tile in base64, or to null where there is none. */
  loadStreetTile: (z: number, x: number, y: number) => Promise<string | null>
  userPosition: Coordinates | null
  /** For placing a pin: zooming keeps the center, and pins cannot be pressed. */
  isPlacingPin: boolean
  /** Receives several ids for a cluster that zooming cannot split. */
  onSelect: (propertyIds: string[]) => Promise<void>
  onMove: (viewport: MapViewport) => Promise<void>
}
