import { splitAddress } from "@wythe/domain/addresses"

import { useSummary } from "../sync/use-records"

export function useStreetAddress(propertyId: string): string | undefined {
  const property = useSummary("property", propertyId)
  return property && splitAddress(property.address).street
}
