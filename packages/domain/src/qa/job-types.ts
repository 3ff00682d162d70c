import type { Authored, QaEdit } from "./record"
import { getQaTemplate, type QaSection, type QaTemplate } from "./template"

export const QA_JOB_TYPES = ["repointing", "chimney", "blockWall", "veneer"] as const
export type QaJobType = (typeof QA_JOB_TYPES)[number]

export const QA_JOB_TYPE_LABELS: Record<QaJobType, string> = {
  repointing: "Repointing",
  chimney: "Chimney",
  blockWall: "Block wall",
  veneer: "Veneer",
}

const EXCLUDED_SECTION_CODES: Record<QaJobType, readonly string[]> = {
  repointing: ["II-D", "II-E", "II-F", "III-A", "III-B", "III-C", "III-D", "III-E", "III-G"],
  chimney: ["II-E", "II-F", "III-A", "III-C", "III-G"],
  blockWall: ["III-A", "III-E", "III-F", "III-G"],
  veneer: ["II-E", "II-F", "III-E", "III-F", "III-G"],
}

export function listExcludedSections(template: QaTemplate, jobType: QaJobType | null): QaSection[] {
  if (jobType === null) return []
  return template.sections.filter(({ code }) => EXCLUDED_SECTION_CODES[jobType].includes(code))
}

/** The N/A answers that a new record starts with. An offline device derives the same ids as the server. */
export function createPresetEdits(
  record: { id: string; templateVersion: number; jobType: QaJobType | null },
  authorship: Omit<Authored, "id">,
): QaEdit[] {
  return listExcludedSections(getQaTemplate(record.templateVersion), record.jobType)
    .flatMap((section) => section.items)
    .map((item) => ({
      ...authorship,
      id: `${record.id}:${item.code}`,
      itemCode: item.code,
      change: { field: "result", value: "na" },
      replacedEditId: null,
      revision: 0,
    }))
}
