import { readData } from "../../api/client"
import type { Schemas } from "../../api/types"
import { defineListEntity } from "./define"

export type QaSummary = Schemas["QaRecordSummary"] & {
  /** Set while the server's copy, with its counts and revision, lacks a change from this device. */
  hasLocalChanges?: boolean
}

export type QaRecordEdit = Schemas["QaRecordDetail"]["edits"][number] & { isPending?: boolean }

export type QaRecord = QaSummary &
  Omit<Schemas["QaRecordDetail"], "edits"> & { edits: QaRecordEdit[] }

/** Open records first, and the most recently changed first within each status. */
function compareSummaries(first: QaSummary, second: QaSummary): number {
  if (first.status !== second.status) return first.status === "open" ? -1 : 1
  if (first.updatedAt !== second.updatedAt) return first.updatedAt > second.updatedAt ? -1 : 1
  return first.id < second.id ? -1 : 1
}

export const qaRecordEntity = defineListEntity<QaSummary, QaRecord>({
  compareSummaries,
  fetchDetail: (api, id) => readData(api.GET("/api/qa-records/{id}", { params: { path: { id } } })),
  buildDetail: (summary, fetched) => ({
    revision: 0,
    edits: [],
    discrepancies: [],
    resolutions: [],
    photos: [],
    approvals: [],
    events: [],
    reviewers: [],
    reports: [],
    ...fetched,
    ...summary,
  }),
  selectPrefetched: (summaries) => summaries.filter(({ status }) => status === "open"),
})
