import { countSeverities, formatQuantity, GOOD_CONDITION_CODE } from "@wythe/domain/conditions"
import {
  describeSeverityCounts,
  getFindingStatusLabel,
  type ReportFinding,
  type ReportPhoto,
  type ReportSection,
} from "@wythe/domain/reports"

import {
  type Block,
  createRow,
  createRule,
  createSpacer,
  createStack,
  keepWithNext,
  sumHeights,
} from "../../pdf/blocks"
import type { Fonts } from "../../pdf/fonts"
import { createHeading } from "../../pdf/headings"
import { createCaptionedPhoto, createPhotoGrid, type Photo } from "../../pdf/photos"
import { createBadge, createText } from "../../pdf/text"
import { CONTENT_WIDTH, SEVERITY_TONES, TEXT_STYLES, TONES } from "../../pdf/theme"

export type GetPhoto = (reportPhoto: ReportPhoto) => Photo

const SIDE_PHOTO_WIDTH = 220
const SIDE_PHOTO_HEIGHT = 190
const SIDE_TEXT_WIDTH = CONTENT_WIDTH - SIDE_PHOTO_WIDTH - 20
/** Text up to this height stays on one page with its first photos. */
const MAX_UNSPLIT_TEXT_HEIGHT = 260

export function createFindingBadge(
  fonts: Fonts,
  finding: ReportFinding,
): Block & { width: number } {
  const soundTone = finding.conditionCode === GOOD_CONDITION_CODE ? TONES.success : TONES.neutral
  const tone = finding.severity === null ? soundTone : SEVERITY_TONES[finding.severity]
  return createBadge(fonts, getFindingStatusLabel(finding), tone)
}

export function describeQuantity({ quantity, quantityUnit }: ReportFinding): string {
  return quantity === null ? "" : formatQuantity(quantity, quantityUnit)
}

function describeDefects({ findings }: ReportSection): string {
  const hasDefect = findings.some((finding) => finding.severity !== null)
  return hasDefect ? describeSeverityCounts(countSeverities(findings)) : ""
}

function createLabeledText(fonts: Fonts, label: string, text: string, width: number): Block[] {
  const lines = createText(fonts, text, TEXT_STYLES.body, width)
  if (lines.length === 0) return []
  return [
    createSpacer(7),
    ...keepWithNext(createText(fonts, label, TEXT_STYLES.label, width)),
    ...lines,
  ]
}

function createFindingText(fonts: Fonts, finding: ReportFinding, width: number): Block[] {
  const badge = createFindingBadge(fonts, finding)
  const detailLeft = badge.width + 8
  const detail = [finding.location, describeQuantity(finding)].filter(Boolean).join(" · ")
  const detailStyle = { ...TEXT_STYLES.secondary, size: 10, lineHeight: badge.height }
  return [
    ...keepWithNext(createText(fonts, finding.title, TEXT_STYLES.subheading, width)),
    createSpacer(4),
    createRow([
      { left: 0, blocks: [badge] },
      { left: detailLeft, blocks: createText(fonts, detail, detailStyle, width - detailLeft) },
    ]),
    ...createLabeledText(fonts, "What we saw", finding.notes, width),
    ...createLabeledText(fonts, "Recommended repair", finding.repair, width),
  ]
}

/** A single photo goes beside short text. Otherwise the photos go under the text. */
function createFinding(fonts: Fonts, finding: ReportFinding, photos: readonly Photo[]): Block[] {
  const [firstPhoto] = photos
  if (firstPhoto && photos.length === 1) {
    const sideText = createFindingText(fonts, finding, SIDE_TEXT_WIDTH)
    if (sumHeights(sideText) <= MAX_UNSPLIT_TEXT_HEIGHT) {
      const photo = createCaptionedPhoto(fonts, firstPhoto, SIDE_PHOTO_WIDTH, SIDE_PHOTO_HEIGHT)
      return [
        createRow([
          { left: 0, blocks: sideText },
          { left: CONTENT_WIDTH - photo.width, blocks: photo.blocks },
        ]),
      ]
    }
  }
  const text = createFindingText(fonts, finding, CONTENT_WIDTH)
  const photoGrid = createPhotoGrid(fonts, photos, CONTENT_WIDTH)
  if (sumHeights(text) > MAX_UNSPLIT_TEXT_HEIGHT) return [...text, ...photoGrid]
  return photoGrid.length > 0 ? [...keepWithNext(text), ...photoGrid] : [createStack(text)]
}

export function createSection(fonts: Fonts, section: ReportSection, getPhoto: GetPhoto): Block[] {
  const note = createText(fonts, section.note, TEXT_STYLES.body, CONTENT_WIDTH)
  // A spacer too, so that a page never starts with a divider.
  const divider = { ...createStack([createSpacer(12), createRule(CONTENT_WIDTH)]), isSpacer: true }
  const findings = section.findings.flatMap((finding, index) => [
    ...(index > 0 ? [divider] : []),
    createSpacer(12),
    ...createFinding(fonts, finding, finding.photos.map(getPhoto)),
  ])
  const sectionPhotos = section.photoIds.map((attachmentId) =>
    getPhoto({ attachmentId, outline: null }),
  )
  const photoGrid = createPhotoGrid(fonts, sectionPhotos, CONTENT_WIDTH)
  const photoLabel = createText(fonts, "Other views", TEXT_STYLES.label, CONTENT_WIDTH)
  const hasContentAfterNote = findings.length > 0 || photoGrid.length > 0
  const hasPhotoLabel = findings.length > 0 && photoGrid.length > 0
  return [
    ...createHeading(fonts, section.name, describeDefects(section)),
    ...(note.length > 0
      ? [createSpacer(10), ...(hasContentAfterNote ? keepWithNext(note) : note)]
      : []),
    ...findings,
    ...(hasPhotoLabel ? [divider, createSpacer(12), ...keepWithNext(photoLabel)] : []),
    ...photoGrid,
  ]
}
