import type { Schemas } from "../../api/types"
import { createSearchTextCache } from "../records/search-text"
import { useSearch } from "../records/use-search"
import { useSummaries } from "../sync/use-records"

type PropertySummary = Schemas["PropertySummary"]

export const getPropertySearchText = createSearchTextCache<PropertySummary>((property) => [
  property.address,
])

export function usePropertySearch(query: string): readonly PropertySummary[] {
  return useSearch(useSummaries("property"), getPropertySearchText, query)
}
