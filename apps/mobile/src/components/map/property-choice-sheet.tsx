import { type ReactElement, useState } from "react"

import type { Schemas } from "../../api/types"
import { PropertyRow } from "../properties/property-row"
import { RecordList } from "../records/record-list"
import { Sheet } from "../ui"

type PropertySummary = Schemas["PropertySummary"]

export type PropertyChoice = {
  title: string
  subtitle: string
  properties: readonly PropertySummary[]
  onSelect: (propertyId: string) => void
}

/** Up to this many rows, the sheet is only as tall as they are. */
const MAX_SHORT_LIST_LENGTH = 6

/** Opens when it mounts. Unmount it in `onClosed`. */
export function PropertyChoiceSheet({
  choice,
  onClosed,
}: {
  choice: PropertyChoice
  onClosed: () => void
}): ReactElement {
  const { title, subtitle, properties, onSelect } = choice
  const [isOpen, setIsOpen] = useState(true)
  const isLong = properties.length > MAX_SHORT_LIST_LENGTH

  function renderRow(property: PropertySummary): ReactElement {
    return (
      <PropertyRow
        key={property.id}
        property={property}
        onPress={() => {
          setIsOpen(false)
          onSelect(property.id)
        }}
      />
    )
  }

  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      hasList={isLong}
      isOpen={isOpen}
      onClose={() => setIsOpen(false)}
      onClosed={onClosed}
    >
      {isLong ? (
        <RecordList records={properties} renderRow={renderRow} emptyState={null} />
      ) : (
        properties.map(renderRow)
      )}
    </Sheet>
  )
}
