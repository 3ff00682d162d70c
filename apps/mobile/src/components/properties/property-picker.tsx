import { addressSchema, parseAddress, splitAddress } from "@wythe/domain/addresses"
import { type ReactElement, useState } from "react"

import { usePlaces } from "../../hooks/places/use-places"
import { usePropertyMutations } from "../../hooks/properties/use-property-mutations"
import { usePropertySearch } from "../../hooks/properties/use-property-search"
import { convertPlaceToFields } from "../places/place-fields"
import { type PickerAddOption, RecordPicker } from "../records/record-picker"
import { Sheet } from "../ui"
import { PropertyRow } from "./property-row"

const MAX_SUGGESTION_COUNT = 4

type PropertyPickerProps = {
  isOpen: boolean
  onClose: () => void
  onSelect: (propertyId: string) => void
  title?: string
}

/** Chooses a property, or adds one at the typed address. Closes itself after `onSelect`. */
export function PropertyPicker({
  onSelect,
  title = "Choose a property",
  ...sheetProps
}: PropertyPickerProps): ReactElement {
  return (
    <Sheet {...sheetProps} title={title} hasList>
      <PropertyPickerBody
        onSelect={(propertyId) => {
          onSelect(propertyId)
          sheetProps.onClose()
        }}
      />
    </Sheet>
  )
}

function PropertyPickerBody({ onSelect }: Pick<PropertyPickerProps, "onSelect">): ReactElement {
  const [query, setQuery] = useState("")
  const properties = usePropertySearch(query)
  const { findOrCreateProperty } = usePropertyMutations()
  const { places } = usePlaces(query)

  const suggestedOptions = places
    .filter(
      ({ address, propertyId }) =>
        parseAddress(address).houseNumber && !properties.some(({ id }) => id === propertyId),
    )
    .slice(0, MAX_SUGGESTION_COUNT)
    .map((place): PickerAddOption => ({
      label: splitAddress(place.address).street,
      description: splitAddress(place.address).locality,
      add: async () => onSelect((await findOrCreateProperty(convertPlaceToFields(place))).id),
    }))
  const addOption: PickerAddOption = {
    label: `Add “${query.trim()}”`,
    description: "New property",
    disabledReason: addressSchema.safeParse(query).error?.issues[0]?.message,
    add: async () => {
      const property = await findOrCreateProperty({ address: addressSchema.parse(query) })
      onSelect(property.id)
    },
  }

  return (
    <RecordPicker
      query={query}
      onChangeQuery={setQuery}
      placeholder="Search or type an address"
      records={properties}
      renderRow={(property) => (
        <PropertyRow property={property} onPress={() => onSelect(property.id)} />
      )}
      addOption={query.trim() ? addOption : undefined}
      suggestedOptions={suggestedOptions}
      emptyMessage="Type an address to add your first property."
    />
  )
}
