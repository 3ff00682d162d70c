import { formatInches } from "../measurements"
import { buildReportContent, type ReportContent, type ReportFinding } from "../reports"
import type { ReviewStatus, ScanFinding, ScanSection } from "./schemas"

const NO_FINDING_NOTE =
  "No condition was recorded in these photos. This does not prove that the masonry is sound."

export type ScanContent = {
  sections: readonly ScanSection[]
  photos: readonly { id: string; sectionId: string | null }[]
  findings: readonly ScanFinding[]
}

export function filterByReviewStatus<Finding extends { reviewStatus: ReviewStatus }>(
  findings: readonly Finding[],
  reviewStatus: ReviewStatus,
): Finding[] {
  return findings.filter((finding) => finding.reviewStatus === reviewStatus)
}

export function listSectionPhotoIds(
  { photos }: Pick<ScanContent, "photos">,
  sectionId: string,
): string[] {
  return photos.filter((photo) => photo.sectionId === sectionId).map((photo) => photo.id)
}

/** Returns why the report cannot be finished, or null when it can. */
export function getFinishBlocker({ sections, findings }: ScanContent): string | null {
  const untitledFinding = filterByReviewStatus(findings, "confirmed").find(
    ({ title }) => title.trim() === "",
  )
  const section = sections.find(({ id }) => id === untitledFinding?.sectionId)
  return section ? `Choose a condition for each finding in ${section.name}.` : null
}

function createReportFinding(finding: ScanFinding): ReportFinding {
  const { id, conditionCode, title, severity, location, repair, quantity, quantityUnit } = finding
  const { crackWidthInches, photos } = finding
  const widthNote = crackWidthInches && `Measured crack width: ${formatInches(crackWidthInches)}`
  const notes = [widthNote, finding.notes].filter(Boolean).join("\n")
  return {
    id,
    conditionCode,
    title,
    severity,
    location,
    notes,
    repair,
    quantity,
    quantityUnit,
    photos,
  }
}

/** Holds every section and photo, and only the findings that the inspector confirmed. */
export function buildScanReportContent(scan: ScanContent, summary = ""): ReportContent {
  const confirmedFindings = filterByReviewStatus(scan.findings, "confirmed")
  const sections = scan.sections.map(({ id, name }) => ({
    name,
    photoIds: listSectionPhotoIds(scan, id),
    findings: confirmedFindings.filter(({ sectionId }) => sectionId === id),
  }))
  return buildReportContent({
    summary,
    sections: sections.map(({ name, photoIds, findings }) => ({
      name,
      photoIds,
      note: findings.length === 0 ? NO_FINDING_NOTE : "",
    })),
    findings: sections.flatMap(({ name, findings }) =>
      findings.map((finding) => ({ ...createReportFinding(finding), assembly: name })),
    ),
  })
}
