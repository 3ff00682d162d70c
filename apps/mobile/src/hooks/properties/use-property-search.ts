import { useMemo } from "react"

import type { Schemas } from "../../api/types"
import { createSearchTextCache, filterByQuery } from "../records/search-text"
import { useSummaries } from "../sync/use-records"

type PropertySummary = Schemas["PropertySummary"]

export const getPropertySearchText = createSearchTextCache<PropertySummary>((property) => [
  property.address,
])

export function usePropertySearch(query: string): readonly PropertySummary[] {
  const properties = useSummaries("property")
  const searchTexts = useMemo(() => properties.map(getPropertySearchText), [properties])
  return useMemo(
    () => filterByQuery(properties, searchTexts, query),
    [properties, searchTexts, query],
  )
}
