import {
  DISCREPANCY_STATUS_LABELS,
  type ExhibitEntry,
  getEntryTitle,
  listExhibitEntries,
  listPhotoIds,
} from "@wythe/domain/qa"

import { type Block, createRow, createSpacer, keepWithNext } from "../../pdf/blocks"
import { createHeading } from "../../pdf/headings"
import { createPhotoGrid } from "../../pdf/photos"
import { createBadge, createText } from "../../pdf/text"
import { CONTENT_WIDTH, TEXT_STYLES, TONES } from "../../pdf/theme"
import { createLabeledText, describeAuthor, type QaLayout } from "./layout"

const LABEL_WIDTH = 96

function createEntryTitle({ fonts, template }: QaLayout, entry: ExhibitEntry): Block[] {
  const tone = entry.status === "resolved" ? TONES.success : TONES.destructive
  const badge = createBadge(fonts, DISCREPANCY_STATUS_LABELS[entry.status], tone)
  const title = getEntryTitle(template, entry)
  const row = createRow([
    {
      left: 0,
      blocks: createText(fonts, title, TEXT_STYLES.subheading, CONTENT_WIDTH - badge.width - 12),
    },
    { left: CONTENT_WIDTH - badge.width, blocks: [badge] },
  ])
  return [createSpacer(14), ...keepWithNext([row]), createSpacer(4)]
}

function createFields({ fonts }: QaLayout, textByLabel: Record<string, string>): Block[] {
  return Object.entries(textByLabel).flatMap(([label, text]) =>
    createLabeledText(fonts, label, text, LABEL_WIDTH),
  )
}

function createPhotos({ fonts, record, photos }: QaLayout, entryId: string): Block[] {
  const entryPhotos = listPhotoIds(record, entryId).flatMap((id) => photos.get(id) ?? [])
  return createPhotoGrid(fonts, entryPhotos, CONTENT_WIDTH)
}

function createDiscrepancy(layout: QaLayout, entry: ExhibitEntry): Block[] {
  return [
    ...createEntryTitle(layout, entry),
    ...createFields(layout, {
      [`Item ${entry.itemCode}`]: layout.template.itemsByCode.get(entry.itemCode)?.text ?? "",
      Description: entry.description,
      Location: entry.location,
      "Corrective action": entry.correctiveAction,
      Recorded: describeAuthor(layout, entry),
    }),
    ...createPhotos(layout, entry.id),
  ]
}

function createResolutionLog(layout: QaLayout, entry: ExhibitEntry): Block[] {
  const log = entry.resolutions.flatMap((resolution) => [
    ...createFields(layout, {
      [resolution.resolved ? "Resolved" : "Not resolved"]: resolution.action,
      Recorded: describeAuthor(layout, resolution),
    }),
    ...createPhotos(layout, resolution.id),
    createSpacer(8),
  ])
  return [
    ...createEntryTitle(layout, entry),
    ...(log.length > 0
      ? log
      : createText(layout.fonts, "No action logged.", TEXT_STYLES.body, CONTENT_WIDTH)),
  ]
}

export function createExhibits(layout: QaLayout): Block[] {
  const { fonts, record, responses } = layout
  const entries = listExhibitEntries(record, responses)
  const emptyNotice =
    entries.length === 0
      ? [createSpacer(8), ...createText(fonts, "No entries.", TEXT_STYLES.body, CONTENT_WIDTH)]
      : []
  return [
    ...createHeading(fonts, "Exhibit A · Discrepancies"),
    ...emptyNotice,
    ...entries.flatMap((entry) => createDiscrepancy(layout, entry)),
    ...createHeading(fonts, "Exhibit B · Resolution log"),
    ...emptyNotice,
    ...entries.flatMap((entry) => createResolutionLog(layout, entry)),
  ]
}
