import { createAddressKey } from "@wythe/domain/addresses"
import { getStreetAddress } from "@wythe/domain/canvassing"
import { useMemo } from "react"

import { usePropertySearch } from "../properties/use-property-search"

const MAX_STREET_COUNT = 6
const MAX_EXAMINED_PROPERTY_COUNT = 300

/** The streets of the most recently active properties that match `query`. */
export function useKnownStreets(query: string): string[] {
  const properties = usePropertySearch(query)
  return useMemo(() => {
    const streetByKey = new Map<string, string>()
    for (const { address } of properties.slice(0, MAX_EXAMINED_PROPERTY_COUNT)) {
      const streetAddress = getStreetAddress(address)
      streetByKey.set(createAddressKey(streetAddress), streetAddress)
      if (streetByKey.size === MAX_STREET_COUNT) break
    }
    return [...streetByKey.values()]
  }, [properties])
}
