import { useMemo } from "react"

import type { Schemas } from "../../api/types"
import { getPropertySearchText } from "../properties/use-property-search"
import { createSearchTextCache, filterByQuery } from "../records/search-text"
import { useSummaries } from "../sync/use-records"

type LeadSummary = Schemas["LeadSummary"]

const getLeadSearchText = createSearchTextCache<LeadSummary>((lead) => [
  lead.name,
  lead.phoneE164,
  lead.email,
  lead.workRequest,
])

/** Returns the leads whose name, phone, email, work request or address matches `query`. */
export function useLeadSearch(query: string): readonly LeadSummary[] {
  const leads = useSummaries("lead")
  const properties = useSummaries("property")
  const propertiesById = useMemo(
    () => new Map(properties.map((property) => [property.id, property])),
    [properties],
  )
  const searchTexts = useMemo(
    () =>
      leads.map((lead) => {
        const property = lead.propertyId ? propertiesById.get(lead.propertyId) : undefined
        const leadText = getLeadSearchText(lead)
        return property ? `${leadText} ${getPropertySearchText(property)}` : leadText
      }),
    [leads, propertiesById],
  )
  return useMemo(() => filterByQuery(leads, searchTexts, query), [leads, searchTexts, query])
}
