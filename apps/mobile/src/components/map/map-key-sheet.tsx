import type { ReactElement } from "react"
import { View } from "react-native"

import { useMapSources } from "../../hooks/map/use-street-tiles"
import { SectionHeading, Sheet, Text } from "../ui"
import { PinIcon } from "./pin-icon"
import { PIN_KINDS, PIN_SHAPES } from "./pin-shapes"

export function MapKeySheet(props: { isOpen: boolean; onClose: () => void }): ReactElement {
  const { tileSources, addressCredits } = useMapSources()
  const credits = [
    tileSources.length > 0
      ? "Streets: © OpenStreetMap contributors (ODbL), built by Protomaps."
      : "Streets appear once whoever runs your Wythe server imports a street map of your area.",
    "Borders and water: US Census Bureau and Natural Earth.",
    "Towns and ZIP codes: GeoNames (CC BY 4.0).",
    addressCredits.length > 0 && `Addresses: ${addressCredits.join("; ")}.`,
  ]
  return (
    <Sheet {...props} title="Map key" subtitle="A pin shows the last visit to that door.">
      <View className="flex-row flex-wrap gap-y-2 px-4 pt-1">
        {PIN_KINDS.map((kind) => (
          <View key={kind} className="w-1/2 flex-row items-center gap-2.5 pr-2">
            <PinIcon kind={kind} />
            <Text className="flex-1">{PIN_SHAPES[kind].label}</Text>
          </View>
        ))}
      </View>
      <View className="mx-4 mt-4 flex-row items-center gap-2.5 border-t border-border pt-4">
        <PinIcon kind="notVisited" isApproximate />
        <View className="flex-1">
          <Text>Approximate position</Text>
          <Text variant="secondary">Open the property to correct its pin.</Text>
        </View>
      </View>
      <SectionHeading title="Map data" />
      <View className="gap-1 px-4">
        {credits.map(
          (credit) =>
            credit && (
              <Text key={credit} variant="secondary">
                {credit}
              </Text>
            ),
        )}
      </View>
    </Sheet>
  )
}
