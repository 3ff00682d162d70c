import {
  type ExhibitEntry,
  findQaTemplate,
  listExhibitEntries,
  mergeEdits,
  type QaResponses,
  type QaTemplate,
} from "@wythe/domain/qa"
import { useMemo } from "react"

import { useSession } from "../../session/hooks"
import type { QaRecord } from "../../sync/entities/qa-record"

export type QaEntry = ExhibitEntry<QaRecord["discrepancies"][number]>

/** A record with what its screens derive from it. */
export type QaWorkspace = {
  record: QaRecord
  template: QaTemplate
  responses: QaResponses
  entries: QaEntry[]
  isReviewer: boolean
  canEdit: boolean
}

/** Undefined without a `record`, or when its checklist is newer than this build. */
export function useQaWorkspace(record: QaRecord | undefined): QaWorkspace | undefined {
  const isReviewer = useSession().user.role === "reviewer"
  return useMemo(() => {
    const template = record && findQaTemplate(record.templateVersion)
    if (!record || !template) return undefined
    const responses = mergeEdits(record.edits)
    const entries = listExhibitEntries(record, responses)
    const canEdit = !isReviewer && record.status === "open"
    return { record, template, responses, entries, isReviewer, canEdit }
  }, [record, isReviewer])
}
