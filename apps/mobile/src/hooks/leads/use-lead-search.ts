import { useMemo } from "react"

import type { Schemas } from "../../api/types"
import { getPropertySearchText } from "../properties/use-property-search"
import { createSearchTextCache } from "../records/search-text"
import { useSearch } from "../records/use-search"
import { useSummaries } from "../sync/use-records"

type LeadSummary = Schemas["LeadSummary"]
type PropertySummary = Schemas["PropertySummary"]

const getLeadSearchText = createSearchTextCache<LeadSummary>((lead) => [
  lead.name,
  lead.phoneE164,
  lead.email,
  lead.workRequest,
])

/** Returns a function that gives a lead's search text, followed by its property's. */
function createSearchTextReader(
  properties: readonly PropertySummary[],
): (lead: LeadSummary) => string {
  let propertiesById: Map<string, PropertySummary> | undefined
  return (lead) => {
    propertiesById ??= new Map(properties.map((property) => [property.id, property]))
    const property = lead.propertyId ? propertiesById.get(lead.propertyId) : undefined
    const leadText = getLeadSearchText(lead)
    // Unlike a template, join gives a flat string, which the first search need not copy.
    return property ? [leadText, getPropertySearchText(property)].join(" ") : leadText
  }
}

/** Returns the leads whose name, phone, email, work request or address matches `query`. */
export function useLeadSearch(query: string): readonly LeadSummary[] {
  const properties = useSummaries("property")
  const getSearchText = useMemo(() => createSearchTextReader(properties), [properties])
  return useSearch(useSummaries("lead"), getSearchText, query)
}
