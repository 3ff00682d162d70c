import { readData } from "../../api/client"
import type { Schemas } from "../../api/types"
import { compareByLastActivity, defineListEntity } from "./define"

const PREFETCHED_SCAN_COUNT = 20

export type ScanSummary = Schemas["ScanSummary"]

/** A photo's `width` is null until it is uploaded. */
export type Scan = Schemas["ScanDetail"] & {
  /** The summary of a Finish report that the server has not answered yet. */
  pendingSummary?: string
}

export const scanEntity = defineListEntity<ScanSummary, Scan>({
  compareSummaries: compareByLastActivity,
  fetchDetail: (api, id) => readData(api.GET("/api/scans/{id}", { params: { path: { id } } })),
  // A summary's newer status is not merged in: "done" beside older findings would read as "none found".
  buildDetail: (summary, fetched) =>
    fetched ?? { ...summary, sections: [], photos: [], findings: [] },
  selectPrefetched: (summaries) =>
    summaries.filter(({ reportId }) => reportId === null).slice(0, PREFETCHED_SCAN_COUNT),
})
