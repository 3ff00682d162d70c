import { randomUUID } from "node:crypto"

import { findCondition } from "@wythe/domain/conditions"
import { getConditionFields } from "@wythe/domain/inspections"
import type { Outline } from "@wythe/domain/reports"
import {
  type ScanFindingFields,
  scanFindingFieldsSchema,
  type ScanSectionFields,
} from "@wythe/domain/scans"

import type { StoredFile } from "../../src/attachments/files"
import { createAttachment } from "../../src/attachments/owner-service"
import type { CompanyContext } from "../../src/db/company-context"
import type { PhotoAnalysis } from "../../src/scan-analysis/types"
import {
  endSubmission,
  recordPhotoAnalysis,
  startSubmission,
} from "../../src/scans/analysis-service"
import { createScan, saveSection } from "../../src/scans/draft-service"
import { getScanDetail } from "../../src/scans/read-service"
import { finishScan, saveScanFinding } from "../../src/scans/review-service"
import { readStoredFile } from "../../src/storage/file-storage"
import { storeSeedPhoto } from "./photos"
import type { PictureOptions } from "./pictures"
import type { PropertyIds } from "./properties"
import { DAY, HOUR, runInPast, type SeedContext } from "./seed-context"

/** What the inspector records about a photo. Without `outline` it confirms the photo's suggestion. */
type Observation = Pick<ScanFindingFields, "location" | "quantity"> &
  Partial<Pick<ScanFindingFields, "crackWidthInches">> & {
    conditionCode: string
    outline?: Outline
  }

type SeedPhoto = { picture: PictureOptions; observation: Observation }
type SeedSection = ScanSectionFields & { photos: SeedPhoto[] }
type UploadedPhoto = { id: string; groupId: string; observation: Observation }

const CRACK: SeedPhoto = {
  picture: { material: "brick", defect: "steppedCrack", seed: 1 },
  observation: {
    conditionCode: "crack_wide",
    location: "Above roofline, North face",
    quantity: 4,
    crackWidthInches: 0.25,
  },
}
const MOSS: SeedPhoto = {
  picture: { material: "stone", defect: "moss", seed: 4 },
  observation: { conditionCode: "surface_moss", location: "Left side", quantity: 12 },
}
const ERODED_JOINTS: SeedPhoto = {
  picture: { material: "brick", defect: "erodedJoints", seed: 3 },
  observation: {
    conditionCode: "joint_eroded",
    location: "Above roofline, West face",
    quantity: 40,
    outline: [
      { x: 0.15, y: 0.15 },
      { x: 0.85, y: 0.15 },
      { x: 0.85, y: 0.85 },
      { x: 0.15, y: 0.85 },
    ],
  },
}

const SUMMARY =
  "The crack in the chimney lets water in and should be repaired before winter. The steps only need cleaning."

/** The production analyzer sees each picture once for all companies. Keyed by `contentHash`. */
const analyses = new Map<string, Promise<PhotoAnalysis>>()

function analyzeFile({ dependencies }: SeedContext, file: StoredFile): Promise<PhotoAnalysis> {
  const analysis =
    analyses.get(file.contentHash) ??
    readStoredFile(dependencies.storage, file.storageKey).then(
      dependencies.scanAnalyzer.analyzePhoto,
    )
  analyses.set(file.contentHash, analysis)
  return analysis
}

async function seedAnalyzedScan(
  seed: SeedContext,
  propertyId: string,
  minutesAgo: number,
  seedSections: SeedSection[],
): Promise<{ scanId: string; photos: UploadedPhoto[] }> {
  const scanId = randomUUID()
  const sections = seedSections.map((section) => ({ ...section, id: randomUUID() }))
  const photos = await Promise.all(
    sections.flatMap((section) =>
      section.photos.map(async ({ picture, observation }) => {
        const file = await storeSeedPhoto(seed, picture)
        const analysis = await analyzeFile(seed, file)
        return { id: randomUUID(), groupId: section.id, file, analysis, observation }
      }),
    ),
  )
  await runInPast(seed, "field", minutesAgo, async (context) => {
    await createScan(context, { id: scanId, propertyId })
    for (const { id, name, assemblyKind } of sections)
      await saveSection(context, scanId, { id, name, assemblyKind })
    for (const { id, groupId, file } of photos)
      await createAttachment(context, { id, groupId, ownerType: "scan", ownerId: scanId }, file)
    const submission = await startSubmission(context, scanId)
    for (const photo of photos)
      await recordPhotoAnalysis(context, submission, photo, photo.analysis)
    await endSubmission(context, submission, "done")
  })
  return { scanId, photos }
}

/** Records each photo's observation, and dismisses the other suggestions. */
async function reviewScan(
  context: CompanyContext,
  scanId: string,
  photos: UploadedPhoto[],
): Promise<void> {
  const { findings: suggestions } = await getScanDetail(context, scanId)
  for (const suggestion of suggestions) {
    const fields = scanFindingFieldsSchema.parse({ ...suggestion, reviewStatus: "dismissed" })
    await saveScanFinding(context, scanId, suggestion.id, fields)
  }
  for (const { id: attachmentId, groupId: sectionId, observation } of photos) {
    const { outline = null, ...measurements } = observation
    const condition = findCondition(observation.conditionCode)
    if (!condition)
      throw new Error(`conditionCode ${observation.conditionCode} is not in the catalog`)
    const suggestion = outline
      ? undefined
      : suggestions.find((finding) => finding.photos[0]?.attachmentId === attachmentId)
    await saveScanFinding(context, scanId, suggestion?.id ?? randomUUID(), {
      sectionId,
      reviewStatus: "confirmed",
      notes: "",
      crackWidthInches: null,
      photos: suggestion?.photos ?? [{ attachmentId, outline }],
      ...getConditionFields(condition),
      ...measurements,
    })
  }
}

/** One finished scan, and one that waits for review. */
export async function seedScans(seed: SeedContext, propertyIds: PropertyIds): Promise<void> {
  const { scanId, photos } = await seedAnalyzedScan(seed, propertyIds.orchard, 2 * DAY, [
    { name: "Chimney A", assemblyKind: "chimney", photos: [CRACK, ERODED_JOINTS] },
    { name: "Front Steps", assemblyKind: "steps", photos: [MOSS] },
  ])
  await runInPast(seed, "field", 2 * DAY - 15, async (context) => {
    await reviewScan(context, scanId, photos)
    await finishScan(context, scanId, { reportId: randomUUID(), summary: SUMMARY })
  })
  await seedAnalyzedScan(seed, propertyIds.providence, 5 * HOUR, [
    { name: "Front Wall", assemblyKind: "wall", photos: [CRACK] },
    { name: "Garden Wall", assemblyKind: "retainingWall", photos: [MOSS] },
  ])
}
