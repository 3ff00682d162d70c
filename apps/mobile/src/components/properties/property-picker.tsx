import { addressSchema } from "@wythe/domain/addresses"
import { type ReactElement, useState } from "react"

import { usePropertyMutations } from "../../hooks/properties/use-property-mutations"
import { usePropertySearch } from "../../hooks/properties/use-property-search"
import { type PickerAddOption, RecordPicker } from "../records/record-picker"
import { Sheet } from "../ui"
import { PropertyRow } from "./property-row"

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
      emptyMessage="Type an address to add your first property."
    />
  )
}
