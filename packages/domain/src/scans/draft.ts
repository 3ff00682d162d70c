import { createAssemblyKey } from "../reports"
import type { ScanSection, ScanStatus } from "./schemas"

/** A failed scan is a draft again, so that its photos can be changed before Retry. */
export function isScanEditable(status: ScanStatus): boolean {
  return status === "draft" || status === "failed"
}

/** Returns why `section` cannot have its name beside `sections`, or null when it can. */
export function getSectionNameError(
  section: Pick<ScanSection, "id" | "name">,
  sections: readonly Pick<ScanSection, "id" | "name">[],
): string | null {
  const key = createAssemblyKey(section.name)
  const duplicate = sections.find(
    ({ id, name }) => id !== section.id && createAssemblyKey(name) === key,
  )
  return duplicate ? `This scan already has a section named “${duplicate.name}”.` : null
}

export function describePhotoLimit(scanPhotoLimit: number): string {
  return `Your plan allows ${scanPhotoLimit} photos per scan.`
}

/** Returns why a scan of `photoCount` photos cannot be submitted, or null when it can. */
export function getSubmitBlocker(photoCount: number, scanPhotoLimit: number): string | null {
  if (photoCount === 0) return "Add at least one photo."
  if (photoCount <= scanPhotoLimit) return null
  return `${describePhotoLimit(scanPhotoLimit)} Remove ${photoCount - scanPhotoLimit}.`
}
