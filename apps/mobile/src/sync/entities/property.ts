import { readData } from "../../api/client"
import type { Schemas } from "../../api/types"
import { compareByLastActivity, defineListEntity, PREFETCHED_RECORD_COUNT } from "./define"

export const propertyEntity = defineListEntity<
  Schemas["PropertySummary"],
  Schemas["PropertyDetail"]
>({
  compareSummaries: compareByLastActivity,
  fetchDetail: (api, id) => readData(api.GET("/api/properties/{id}", { params: { path: { id } } })),
  buildDetail: (summary, fetched) => ({
    inspections: [],
    scans: [],
    visits: [],
    attachments: [],
    hasReport: false,
    reportHandoffs: [],
    ...fetched,
    ...summary,
  }),
  selectPrefetched: (summaries) => summaries.slice(0, PREFETCHED_RECORD_COUNT),
  listRelatedRecords: ({ inspections }) =>
    inspections
      .filter(({ status }) => status === "draft")
      .map(({ id }) => ({ entityType: "inspection", id })),
})
