import { useIsFocused } from "@react-navigation/native"
import { isApproximate, splitAddress } from "@wythe/domain/addresses"
import { useState } from "react"

import type { Schemas } from "../../api/types"
import { isLocated, type LocatedProperty } from "../../components/map/camera"
import type { MapPageProps, MapPin } from "../../components/map/map-types"
import { useBreakpoints } from "../../components/ui"

function createPin(property: LocatedProperty): MapPin {
  const { id, lat, lng, address, doNotKnock, lastVisitOutcome, locationPrecision } = property
  const kind = doNotKnock ? "doNotKnock" : (lastVisitOutcome ?? "notVisited")
  return [id, lat, lng, kind, isApproximate(locationPrecision), splitAddress(address).street]
}

/** Hands `properties` to the map page. A map under another screen catches up when it shows again. */
export function useMapPins(
  properties: readonly Schemas["PropertySummary"][],
): Pick<MapPageProps, "pinRevision" | "loadPins"> {
  const isFocused = useIsFocused()
  const { isSplit } = useBreakpoints()
  const [shown, setShown] = useState({ properties, revision: 0 })
  if ((isFocused || isSplit) && shown.properties !== properties)
    setShown({ properties, revision: shown.revision + 1 })
  return {
    pinRevision: shown.revision,
    loadPins: async () => shown.properties.filter(isLocated).map(createPin),
  }
}
