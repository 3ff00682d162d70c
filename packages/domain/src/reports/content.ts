import { compareSeverities, countSeverities, type Severity } from "../conditions"
import type { ReportContent, ReportFinding, ReportSection } from "./schemas"

const OTHER_PHOTOS_SECTION_NAME = "Other Photos"

// `numeric` puts "Chimney 2" before "Chimney 10".
const assemblyCollator = new Intl.Collator("en-US", { numeric: true })

/** Returns the key under which assembly names that differ only in case or spacing are equal. */
export function createAssemblyKey(assembly: string): string {
  return assembly.trim().replace(/\s+/g, " ").toLowerCase()
}

function compareAssemblies(first: string, second: string): number {
  return assemblyCollator.compare(createAssemblyKey(first), createAssemblyKey(second))
}

/** Sorts by assembly, then by severity with critical first. Ties keep their input order. */
export function sortFindings<T extends { assembly: string; severity: Severity | null }>(
  findings: readonly T[],
): T[] {
  return [...findings].sort(
    (first, second) =>
      compareAssemblies(first.assembly, second.assembly) ||
      compareSeverities(first.severity, second.severity),
  )
}

export type ReportInput = {
  summary: string
  findings: readonly (ReportFinding & { assembly: string })[]
  /** Sections that have a note or photos of their own, with or without findings. */
  sections?: readonly Omit<ReportSection, "findings">[]
  /** Photos that belong to no section. They form a last section. */
  otherPhotoIds?: readonly string[]
}

export function buildReportContent({
  summary,
  findings,
  sections: declaredSections = [],
  otherPhotoIds = [],
}: ReportInput): ReportContent {
  const citedPhotoIds = new Set(findings.flatMap(listFindingPhotoIds))
  const sectionsByKey = new Map<string, ReportSection>()

  for (const { name, note, photoIds } of declaredSections) {
    sectionsByKey.set(createAssemblyKey(name), {
      name,
      note,
      findings: [],
      photoIds: photoIds.filter((photoId) => !citedPhotoIds.has(photoId)),
    })
  }
  for (const { assembly, ...finding } of sortFindings(findings)) {
    const key = createAssemblyKey(assembly)
    const section = sectionsByKey.get(key) ?? {
      name: assembly,
      note: "",
      findings: [],
      photoIds: [],
    }
    section.findings.push(finding)
    sectionsByKey.set(key, section)
  }

  const sections = [...sectionsByKey.values()].sort((first, second) =>
    compareAssemblies(first.name, second.name),
  )
  if (otherPhotoIds.length > 0) {
    sections.push({
      name: OTHER_PHOTOS_SECTION_NAME,
      note: "",
      findings: [],
      photoIds: [...otherPhotoIds],
    })
  }
  return { summary, severityCounts: countSeverities(findings), sections }
}

function listFindingPhotoIds(finding: ReportFinding): string[] {
  return finding.photos.map((photo) => photo.attachmentId)
}

/** Returns each photo's attachment id once, in reading order. */
export function listReportPhotoIds(content: ReportContent): string[] {
  const photoIds = content.sections.flatMap((section) => [
    ...section.findings.flatMap(listFindingPhotoIds),
    ...section.photoIds,
  ])
  return [...new Set(photoIds)]
}
