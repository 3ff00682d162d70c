import { findByAddress } from "@wythe/domain/addresses"
import { getDoorAddress, getStreetSearchWord } from "@wythe/domain/canvassing"
import { useMemo } from "react"

import { usePropertySearch } from "../properties/use-property-search"
import type { Door } from "./door"
import type { StreetPosition } from "./use-street-position"

/** The door at `position`, or null while the house number is missing or malformed. */
export function useStreetDoor({ streetAddress, houseNumber }: StreetPosition): Door | null {
  // Searching first keeps findByAddress from parsing every address of a large company at each door.
  const nearbyProperties = usePropertySearch(getStreetSearchWord(streetAddress))
  return useMemo(() => {
    const address = getDoorAddress(streetAddress, houseNumber)
    return address === null ? null : { address, property: findByAddress(nearbyProperties, address) }
  }, [nearbyProperties, streetAddress, houseNumber])
}
