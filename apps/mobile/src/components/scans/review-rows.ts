import { sortFindings } from "@wythe/domain/reports"
import type { ScanSection } from "@wythe/domain/scans"

import type { Finding } from "../../hooks/scans/use-save-finding"
import type { Scan } from "../../sync/entities/scan"
import type { Photo } from "../photos/photo"

export type ReviewRow = { key: string; section: ScanSection } & (
  | { type: "heading" | "photos" }
  | { type: "finding"; finding: Finding }
)

/** Lists sections and findings in the report's order. A dismissed finding keeps its position, for Restore. */
export function listReviewRows({ sections, findings }: Scan): ReviewRow[] {
  const sortedSections = sortFindings(
    sections.map((section) => ({ section, assembly: section.name, severity: null })),
  )
  return sortedSections.flatMap(({ section, assembly }): ReviewRow[] => {
    const sectionFindings = sortFindings(
      findings
        .filter(({ sectionId }) => sectionId === section.id)
        .map((finding) => ({
          finding,
          assembly,
          severity: finding.severity,
        })),
    )
    return [
      { type: "heading", key: `heading:${section.id}`, section },
      ...sectionFindings.map(({ finding }): ReviewRow => ({
        type: "finding",
        key: finding.id,
        section,
        finding,
      })),
      { type: "photos", key: `photos:${section.id}`, section },
    ]
  })
}

export function listFindingViews({ photos, title }: Pick<Finding, "photos" | "title">): Photo[] {
  return photos.map(({ attachmentId, outline }) => ({
    attachmentId,
    outlines: outline ? [outline] : undefined,
    caption: title,
  }))
}

export function getAspectRatio({ photos }: Scan, attachmentId: string): number {
  const photo = photos.find(({ id }) => id === attachmentId)
  return photo?.width && photo.height ? photo.width / photo.height : 4 / 3
}
