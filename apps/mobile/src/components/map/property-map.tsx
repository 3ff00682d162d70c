import { type ReactElement, useState } from "react"
import { View } from "react-native"

import type { Schemas } from "../../api/types"
import { useMapCamera } from "../../hooks/map/use-map-camera"
import { useAppNavigation } from "../../navigation/hooks"
import { Banner, formatCount, IconButton } from "../ui"
import { createFittingTarget, createWorkAreaTarget, isLocated } from "./camera"
import { MapCanvas } from "./map-canvas"
import { type PropertyChoice, PropertyChoiceSheet } from "./property-choice-sheet"

type PropertyMapProps = {
  properties: readonly Schemas["PropertySummary"][]
  /** The search that selected `properties`. The map shows all of its matches. */
  query?: string
  selectedPropertyId?: string
}

export function PropertyMap({
  properties,
  query = "",
  selectedPropertyId,
}: PropertyMapProps): ReactElement {
  const navigation = useAppNavigation()
  const unlocatedProperties = properties.filter((property) => !isLocated(property))
  const hasPins = unlocatedProperties.length < properties.length
  const mapCamera = useMapCamera(
    () => (query ? createFittingTarget(properties) : createWorkAreaTarget(properties)),
    `${hasPins}:${query}`,
  )
  const [choice, setChoice] = useState<PropertyChoice>()

  function openProperty(propertyId: string): void {
    navigation.navigate("PropertyDetail", { propertyId })
  }

  function openPins(propertyIds: string[]): void {
    const [firstId] = propertyIds
    if (firstId && propertyIds.length === 1) return openProperty(firstId)
    const ids = new Set(propertyIds)
    setChoice({
      title: `${formatCount(ids.size, "property", "properties")} here`,
      subtitle: "They share one spot on the map.",
      properties: properties.filter(({ id }) => ids.has(id)),
      onSelect: openProperty,
    })
  }

  function openUnlocatedProperties(): void {
    setChoice({
      title: "Not on the map yet",
      subtitle: "Choose one to place its pin. Addresses with a ZIP code are placed when they sync.",
      properties: unlocatedProperties,
      onSelect: (propertyId) => navigation.navigate("CorrectPin", { propertyId }),
    })
  }

  return (
    <View className="flex-1">
      {properties.length === 0 && (
        <Banner
          icon="home"
          title="No properties yet"
          message="Each address that you add gets a pin here."
          className="mx-4 mb-2"
        />
      )}
      {unlocatedProperties.length > 0 && (
        <Banner
          icon="map-pin"
          title={`${formatCount(unlocatedProperties.length, "property", "properties")} not on the map`}
          onPress={openUnlocatedProperties}
          className="mx-4 mb-2"
        />
      )}
      <MapCanvas
        {...mapCamera}
        properties={properties}
        selectedPropertyId={selectedPropertyId}
        onSelect={openPins}
        actions={
          <IconButton
            icon="maximize"
            accessibilityLabel="Show all pins"
            onPress={() => mapCamera.moveCamera(createFittingTarget(properties))}
          />
        }
      />
      {choice && <PropertyChoiceSheet choice={choice} onClosed={() => setChoice(undefined)} />}
    </View>
  )
}
