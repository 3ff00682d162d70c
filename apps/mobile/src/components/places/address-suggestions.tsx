import { isApproximate, splitAddress } from "@wythe/domain/addresses"
import type { ReactElement } from "react"
import { View } from "react-native"

import type { Schemas } from "../../api/types"
import { usePlaces } from "../../hooks/places/use-places"
import { usePropertySearch } from "../../hooks/properties/use-property-search"
import { useIsOnline } from "../../hooks/sync/use-sync-engine"
import { Badge, Banner, type IconName, IconTile, joinDetails, ListRow, Spinner } from "../ui"

type Place = Schemas["Place"]

/** Few enough that "Use as typed" is at most a short scroll away. */
const MAX_SUGGESTION_COUNT = 5

const PLACE_ICONS: Record<Place["kind"], IconName> = {
  property: "home",
  address: "map-pin",
  street: { material: "road-variant" },
  completion: "map",
}

function describePlace({ kind, address, locationPrecision }: Place): string {
  const { locality } = splitAddress(address)
  const isEstimated =
    (kind === "address" || kind === "completion") && isApproximate(locationPrecision)
  return joinDetails(locality, isEstimated ? "Approximate pin" : undefined)
}

type AddressSuggestionsProps = {
  text: string
  onSelect: (place: Place) => void
  onUseAsTyped: () => void
}

/** What `text` may mean. Until the server has answered, and offline, these are the company's own properties. */
export function AddressSuggestions({
  text,
  onSelect,
  onUseAsTyped,
}: AddressSuggestionsProps): ReactElement {
  const isOnline = useIsOnline()
  const { places, isSearching, error, retry } = usePlaces(text)
  const localProperties = usePropertySearch(places.length > 0 ? "" : text)
  const suggestions =
    places.length > 0
      ? places.slice(0, MAX_SUGGESTION_COUNT)
      : localProperties
          .slice(0, MAX_SUGGESTION_COUNT)
          .map((property): Place => ({ ...property, kind: "property", propertyId: property.id }))

  return (
    <View>
      {suggestions.map((place) => (
        <ListRow
          key={place.address}
          leading={<IconTile icon={PLACE_ICONS[place.kind]} />}
          title={splitAddress(place.address).street}
          subtitle={describePlace(place)}
          trailing={
            place.kind === "property" && <Badge label="Saved" icon="check" tone="success" />
          }
          onPress={() => onSelect(place)}
        />
      ))}
      <ListRow
        leading={<IconTile icon="edit-3" />}
        title="Use as typed"
        subtitle={text.trim()}
        trailing={isSearching && suggestions.length === 0 && <Spinner />}
        onPress={onUseAsTyped}
      />
      {!isOnline && (
        <Banner
          icon="wifi-off"
          title="Needs connection"
          message="Suggestions are off. Add the town or ZIP code, and the pin is placed when it syncs."
          className="mx-4 mt-4"
        />
      )}
      {isOnline && error && (
        <Banner
          tone="warning"
          title="Suggestions didn’t load"
          actionLabel="Retry"
          onPress={retry}
          className="mx-4 mt-4"
        />
      )}
    </View>
  )
}
