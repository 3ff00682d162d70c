import { isApproximate, type LocationPrecision } from "@wythe/domain/addresses"
import type { ReactElement } from "react"

import type { Schemas } from "../../api/types"
import { useAppNavigation } from "../../navigation/hooks"
import { ListRow } from "../ui"

const PRECISION_DESCRIPTIONS: Record<LocationPrecision, string> = {
  pin: "Placed by hand",
  address: "At this address",
  street: "Approximate: estimated from its neighbors",
  postalCode: "Approximate: middle of its town or ZIP code",
}

/** Says how well a property's position is known, and opens the screen that corrects it. */
export function PropertyPositionRow({
  property,
}: {
  property: Schemas["PropertySummary"]
}): ReactElement {
  const navigation = useAppNavigation()
  const { id, locationPrecision } = property
  return (
    <ListRow
      icon={
        isApproximate(locationPrecision) ? { material: "map-marker-question-outline" } : "map-pin"
      }
      title={locationPrecision ? "Correct pin" : "Place pin"}
      subtitle={
        locationPrecision ? PRECISION_DESCRIPTIONS[locationPrecision] : "Not on the map yet"
      }
      hasChevron
      onPress={() => navigation.navigate("CorrectPin", { propertyId: id })}
    />
  )
}
