import { type Coordinates, splitAddress } from "@wythe/domain/addresses"
import { type ReactElement, useState } from "react"
import { View } from "react-native"
import Svg, { Circle, Path } from "react-native-svg"

import type { Schemas } from "../../api/types"
import { createPropertyTarget, createWorkAreaTarget, isLocated } from "../../components/map/camera"
import { MapCanvas } from "../../components/map/map-canvas"
import type { MapViewport } from "../../components/map/map-types"
import { MissingRecordScreen } from "../../components/records/missing-record-screen"
import { Button, Screen, Text, useThemeColor, useToast } from "../../components/ui"
import { useMapCamera } from "../../hooks/map/use-map-camera"
import { usePropertyMutations } from "../../hooks/properties/use-property-mutations"
import { useErrorToast } from "../../hooks/records/use-error-toast"
import { useSummaries, useSummary } from "../../hooks/sync/use-records"
import type { ScreenProps } from "../../navigation/types"
import { playSuccessHaptic } from "../../services/haptics"

/** Farther out, one pixel is more than a few steps. */
const MIN_PLACING_ZOOM = 16
const CROSSHAIR_PATH = "M36 4v18M36 50v18M4 36h18M50 36h18M36 14a22 22 0 1 0 0 44a22 22 0 1 0 0-44"

export function CorrectPinScreen({ route, navigation }: ScreenProps<"CorrectPin">): ReactElement {
  const property = useSummary("property", route.params.propertyId)
  if (!property) return <MissingRecordScreen title="Correct pin" />
  return <PinEditor property={property} onSaved={() => navigation.goBack()} />
}

function PinEditor({
  property,
  onSaved,
}: {
  property: Schemas["PropertySummary"]
  onSaved: () => void
}): ReactElement {
  const properties = useSummaries("property")
  const { movePin } = usePropertyMutations()
  const showToast = useToast()
  const showError = useErrorToast()
  const mapCamera = useMapCamera(() =>
    isLocated(property) ? createPropertyTarget(property) : createWorkAreaTarget(properties),
  )
  const [viewport, setViewport] = useState<MapViewport>()
  const [isSaving, setIsSaving] = useState(false)
  const isCloseEnough = viewport !== undefined && viewport.zoom >= MIN_PLACING_ZOOM

  function savePin(position: Coordinates | null): void {
    setIsSaving(true)
    movePin(property.id, position).then(
      () => {
        playSuccessHaptic()
        showToast({ message: position ? "Pin saved" : "Pin reset to the address" })
        onSaved()
      },
      (error: unknown) => {
        setIsSaving(false)
        showError(error)
      },
    )
  }

  return (
    <Screen
      title={isLocated(property) ? "Correct pin" : "Place pin"}
      subtitle={splitAddress(property.address).street}
      leading="close"
      isFullWidth
      footer={
        <>
          <Text variant="secondary" className="text-center">
            {isCloseEnough
              ? "Move the map until the crosshair is on the building."
              : "Zoom in closer to place the pin."}
          </Text>
          <View className="flex-row gap-2">
            {property.locationPrecision === "pin" && (
              <Button
                label="Reset"
                variant="outline"
                disabled={isSaving}
                onPress={() => savePin(null)}
              />
            )}
            <Button
              label="Save pin"
              className="flex-1"
              isBusy={isSaving}
              disabled={!isCloseEnough}
              onPress={() => viewport && savePin({ lat: viewport.lat, lng: viewport.lng })}
            />
          </View>
        </>
      }
    >
      <MapCanvas {...mapCamera} properties={properties} onMove={setViewport} />
      <Crosshair />
    </Screen>
  )
}

function Crosshair(): ReactElement {
  const color = useThemeColor("foreground")
  const haloColor = useThemeColor("background")
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0 items-center justify-center">
      <Svg width={72} height={72}>
        <Path
          d={CROSSHAIR_PATH}
          fill="none"
          stroke={haloColor}
          strokeWidth={6}
          strokeLinecap="round"
        />
        <Path
          d={CROSSHAIR_PATH}
          fill="none"
          stroke={color}
          strokeWidth={2.5}
          strokeLinecap="round"
        />
        <Circle cx={36} cy={36} r={3.5} fill={color} stroke={haloColor} strokeWidth={1.5} />
      </Svg>
    </View>
  )
}
