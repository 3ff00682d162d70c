import {
  GOOD_CONDITION_CODE,
  NOT_ACCESSIBLE_CONDITION_CODE,
  SEVERITIES,
  SEVERITY_LABELS,
  type SeverityCounts,
} from "../conditions"
import type { ReportFinding, ReportSourceType } from "./schemas"

export const REPORT_TITLES: Record<ReportSourceType, string> = {
  inspection: "Masonry Inspection Report",
  scan: "Photo Condition Report",
  qa: "Project QA Record",
}

export const VISUAL_SURVEY_NOTICE =
  "This is a visual survey of the masonry that could be seen on the date shown. Nothing was opened " +
  "or tested, so hidden damage may exist. Quantities are estimates. It is not an engineering " +
  "evaluation, a code inspection or a warranty."

/** Returns the text of a finding's badge. */
export function getFindingStatusLabel(
  finding: Pick<ReportFinding, "severity" | "conditionCode">,
): string {
  if (finding.severity !== null) return SEVERITY_LABELS[finding.severity]
  if (finding.conditionCode === GOOD_CONDITION_CODE) return "Good"
  if (finding.conditionCode === NOT_ACCESSIBLE_CONDITION_CODE) return "Not accessible"
  return "Noted"
}

/** Returns, for example, "1 critical, 2 moderate". */
export function describeSeverityCounts(severityCounts: SeverityCounts): string {
  const parts = SEVERITIES.filter((severity) => severityCounts[severity] > 0).map(
    (severity) => `${severityCounts[severity]} ${severity}`,
  )
  return parts.join(", ") || "No defects recorded"
}

/** Returns a name that every file system accepts, from the title and the street. */
export function createReportFileName(report: {
  sourceType: ReportSourceType
  address: string
}): string {
  const street = report.address
    .replace(/,.*/s, "")
    .replace(/[^\p{L}\p{N}]+/gu, " ")
    .trim()
  const parts = [REPORT_TITLES[report.sourceType], Array.from(street).slice(0, 60).join("")]
  return `${parts.filter(Boolean).join(" - ")}.pdf`
}
