import { type ReactElement, type ReactNode, useState } from "react"
import { Platform, View } from "react-native"

import type { Schemas } from "../../api/types"
import type { MapCamera } from "../../hooks/map/use-map-camera"
import { useMapPalette } from "../../hooks/map/use-map-palette"
import { useMapPins } from "../../hooks/map/use-map-pins"
import { useMapSources, useStreetTiles } from "../../hooks/map/use-street-tiles"
import { useUserPosition } from "../../hooks/map/use-user-position"
import { IconButton, Text } from "../ui"
import { createPointTarget } from "./camera"
import { MapKeySheet } from "./map-key-sheet"
import { type MapViewport, MAX_MAP_ZOOM, MIN_MAP_ZOOM } from "./map-types"
import MapPage from "./page/map-page"

const USER_POSITION_ZOOM = 18

// The page fills the view and handles every gesture itself.
const WEB_VIEW_OPTIONS = {
  // On Android, react-native-webview 13.16 passes the props after the page's script has run, and the
  // page stays blank: https://github.com/expo/expo/issues/47373
  useExpoDOMWebView: Platform.OS === "android",
  scrollEnabled: false,
  bounces: false,
  contentInsetAdjustmentBehavior: "never",
  setBuiltInZoomControls: false,
  style: { flex: 1 },
} as const

type MapCanvasProps = MapCamera & {
  properties: readonly Schemas["PropertySummary"][]
  selectedPropertyId?: string
  /** Without it the pins cannot be pressed, and zooming keeps the center under a crosshair. */
  onSelect?: (propertyIds: string[]) => void
  onMove?: (viewport: MapViewport) => void
  /** IconButtons that follow the location button. */
  actions?: ReactNode
}

function ButtonGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="rounded-full border border-border bg-card shadow-sm shadow-black/15 dark:bg-muted">
      {children}
    </View>
  )
}

/** The map with its buttons and data credits. */
export function MapCanvas({
  properties,
  camera,
  moveCamera,
  selectedPropertyId,
  onSelect,
  onMove,
  actions,
}: MapCanvasProps): ReactElement {
  const palette = useMapPalette()
  const pins = useMapPins(properties)
  const streetTiles = useStreetTiles()
  const hasStreets = useMapSources().tileSources.length > 0
  const { userPosition, isLocating, locateUser } = useUserPosition((position) =>
    moveCamera(createPointTarget(position, USER_POSITION_ZOOM)),
  )
  const [zoom, setZoom] = useState<number>()
  const [zoomStep, setZoomStep] = useState(0)
  const [isKeyOpen, setIsKeyOpen] = useState(false)

  return (
    <View className="flex-1 overflow-hidden border-t border-border bg-map-land">
      <MapPage
        {...pins}
        {...streetTiles}
        dom={WEB_VIEW_OPTIONS}
        palette={palette}
        camera={camera}
        zoomStep={zoomStep}
        selectedPropertyId={selectedPropertyId ?? null}
        userPosition={userPosition}
        isPlacingPin={!onSelect}
        onSelect={async (propertyIds) => onSelect?.(propertyIds)}
        onMove={async (viewport) => {
          setZoom(viewport.zoom)
          onMove?.(viewport)
        }}
      />
      <View className="absolute top-3 right-3 gap-2">
        <ButtonGroup>
          <IconButton
            icon="plus"
            accessibilityLabel="Zoom in"
            disabled={zoom === MAX_MAP_ZOOM}
            onPress={() => setZoomStep((step) => step + 1)}
          />
          <IconButton
            icon="minus"
            accessibilityLabel="Zoom out"
            disabled={zoom === MIN_MAP_ZOOM}
            onPress={() => setZoomStep((step) => step - 1)}
          />
        </ButtonGroup>
        <ButtonGroup>
          <IconButton
            icon="crosshair"
            accessibilityLabel="Show my location"
            isBusy={isLocating}
            onPress={locateUser}
          />
          {actions}
          <IconButton icon="info" accessibilityLabel="Map key" onPress={() => setIsKeyOpen(true)} />
        </ButtonGroup>
      </View>
      <View className="pointer-events-none absolute right-20 bottom-2.5 left-3 flex-row">
        <Text variant="caption" maxFontSizeMultiplier={1.2} className="rounded-sm bg-map-land px-1">
          {hasStreets ? "© OpenStreetMap · GeoNames" : "US Census · Natural Earth · GeoNames"}
        </Text>
      </View>
      <MapKeySheet isOpen={isKeyOpen} onClose={() => setIsKeyOpen(false)} />
    </View>
  )
}
