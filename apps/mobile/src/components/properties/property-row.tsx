import { splitAddress } from "@wythe/domain/addresses"
import type { ReactElement } from "react"

import type { Schemas } from "../../api/types"
import { formatAge, IconTile, ListRow, type ListRowProps } from "../ui"
import { PropertyBadges } from "./property-badges"

type PropertyRowProps = { property: Schemas["PropertySummary"] } & Omit<ListRowProps, "title">

export function PropertyRow({ property, ...rowProps }: PropertyRowProps): ReactElement {
  const { street, locality } = splitAddress(property.address)
  return (
    <ListRow
      leading={<IconTile icon="home" />}
      title={street}
      subtitle={locality}
      meta={formatAge(property.lastActivityAt)}
      {...rowProps}
    >
      <PropertyBadges property={property} />
    </ListRow>
  )
}
