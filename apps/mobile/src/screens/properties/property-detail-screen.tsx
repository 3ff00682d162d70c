import { splitAddress } from "@wythe/domain/addresses"
import type { ReactElement } from "react"
import { View } from "react-native"

import { PropertyPositionRow } from "../../components/map/property-position-row"
import { LinkedLeads } from "../../components/properties/linked-leads"
import { PROPERTY_ACTION_TILES } from "../../components/properties/property-action-tiles"
import { PropertyBadges } from "../../components/properties/property-badges"
import { PropertyHistory } from "../../components/properties/property-history"
import { PropertyPhotos } from "../../components/properties/property-photos"
import { MissingRecordScreen } from "../../components/records/missing-record-screen"
import { IconButton, ListSection, PullToRefresh, ScrollScreen } from "../../components/ui"
import { formatDestination, useOpenDirections } from "../../hooks/properties/use-open-directions"
import { useDetail } from "../../hooks/sync/use-records"
import { useSyncEngine } from "../../hooks/sync/use-sync-engine"
import type { ScreenProps } from "../../navigation/types"

export function PropertyDetailScreen({
  route,
  navigation,
}: ScreenProps<"PropertyDetail">): ReactElement {
  const engine = useSyncEngine()
  const openDirections = useOpenDirections()
  const { data: property, ...status } = useDetail("property", route.params.propertyId)
  if (!property) return <MissingRecordScreen title="Property" />

  const { street, locality } = splitAddress(property.address)
  return (
    <ScrollScreen
      title={street}
      subtitle={locality}
      refreshControl={<PullToRefresh onRefresh={() => engine.syncNow()} />}
      actions={
        <>
          <IconButton
            icon="edit-2"
            accessibilityLabel="Edit address"
            onPress={() => navigation.navigate("EditAddress", { propertyId: property.id })}
          />
          <IconButton
            icon="navigation"
            accessibilityLabel="Directions"
            onPress={() => openDirections(formatDestination(property))}
          />
        </>
      }
    >
      <View className="gap-2 px-4">
        <PropertyBadges property={property} />
        <View className="flex-row gap-2">
          {PROPERTY_ACTION_TILES.map((Tile, index) => (
            <Tile key={index} property={property} />
          ))}
        </View>
      </View>
      <LinkedLeads propertyId={property.id} />
      <PropertyHistory property={property} status={status} />
      <PropertyPhotos property={property} />
      <ListSection title="On the map">
        <PropertyPositionRow property={property} />
      </ListSection>
    </ScrollScreen>
  )
}
