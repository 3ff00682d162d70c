import { readData } from "../../api/client"
import type { Schemas } from "../../api/types"
import { compareByLastActivity, defineListEntity, PREFETCHED_RECORD_COUNT } from "./define"

export const leadEntity = defineListEntity<Schemas["LeadSummary"], Schemas["LeadDetail"]>({
  compareSummaries: compareByLastActivity,
  fetchDetail: (api, id) => readData(api.GET("/api/leads/{id}", { params: { path: { id } } })),
  buildDetail: (summary, fetched) => ({
    activities: [],
    attachments: [],
    texts: [],
    hasEarlierTexts: false,
    textOptOut: null,
    handoff: null,
    ...fetched,
    ...summary,
  }),
  selectPrefetched: (summaries) => summaries.slice(0, PREFETCHED_RECORD_COUNT),
})
