import {
  getQaTemplate,
  listExhibitEntries,
  listHistory,
  listPhotoIds,
  mergeEdits,
  QA_JOB_TYPE_LABELS,
  QA_TEMPLATE_NOTICE,
} from "@wythe/domain/qa"
import { REPORT_TITLES } from "@wythe/domain/reports"

import { type Block, createSpacer } from "../../pdf/blocks"
import { type PdfResources, renderPdf } from "../../pdf/document"
import { createHeading, createTitle } from "../../pdf/headings"
import type { Photo } from "../../pdf/photos"
import { createText } from "../../pdf/text"
import { CONTENT_WIDTH, TEXT_STYLES } from "../../pdf/theme"
import type { ReportPdfInput } from "../../reports/pdf/types"
import type { QaRecordDetail } from "../schemas"
import { createChecklist } from "./checklist"
import { createExhibits } from "./exhibits"
import { createLabeledText, type QaLayout } from "./layout"
import { createApprovals, createSummary } from "./summary"

type QaPdfInput = Omit<ReportPdfInput, "report"> & { record: QaRecordDetail }

const HISTORY_TIME_WIDTH = 124

/** Numbers the photos in reading order: those of Exhibit A, then those of Exhibit B. */
async function embedPhotos(
  { embedJpeg }: PdfResources,
  { record, photoJpegs }: QaPdfInput,
): Promise<Map<string, Photo>> {
  const entries = listExhibitEntries(record, mergeEdits(record.edits))
  const owners = [...entries, ...entries.flatMap((entry) => entry.resolutions)]
  const photos = new Map<string, Photo>()
  for (const id of owners.flatMap((owner) => listPhotoIds(record, owner.id))) {
    const jpeg = photoJpegs.get(id)
    if (jpeg) photos.set(id, { image: await embedJpeg(jpeg), caption: `Photo ${photos.size + 1}` })
  }
  return photos
}

function createQaTitle({ fonts, record, formatTime }: QaLayout): Block[] {
  return createTitle(fonts, {
    documentType: REPORT_TITLES.qa,
    title: record.projectName,
    subtitle: record.address,
    facts: [
      record.closedAt === null
        ? { label: "Status", value: "Open: draft, not final" }
        : { label: "Closed", value: formatTime(record.closedAt) },
      { label: "Started by", value: record.createdByName ?? "" },
      { label: "Job type", value: record.jobType ? QA_JOB_TYPE_LABELS[record.jobType] : "" },
      { label: "Report number", value: record.reportId?.slice(0, 8).toUpperCase() ?? "" },
    ],
  })
}

function createHistory({ fonts, record, formatTime }: QaLayout, timeZone: string): Block[] {
  const notice = `Times are in ${timeZone}. Checklist version ${record.templateVersion}. ${QA_TEMPLATE_NOTICE}`
  return [
    ...createHeading(fonts, "History"),
    ...listHistory(record).flatMap(({ createdAt, createdByName, body }) => [
      createSpacer(4),
      ...createLabeledText(
        fonts,
        formatTime(createdAt),
        `${body} (${createdByName})`,
        HISTORY_TIME_WIDTH,
      ),
    ]),
    createSpacer(20),
    ...createText(fonts, notice, TEXT_STYLES.secondary, CONTENT_WIDTH),
  ]
}

export function renderQaPdf(input: QaPdfInput): Promise<Uint8Array> {
  const { record, letterhead, timeZone } = input
  const timeFormat = new Intl.DateTimeFormat("en-US", {
    dateStyle: "medium",
    timeStyle: "short",
    timeZone,
  })
  return renderPdf({
    title: `${record.status === "open" ? "Draft " : ""}${REPORT_TITLES.qa} · ${record.projectName}`,
    letterhead,
    createdAt: new Date(record.updatedAt),
    async createBody(resources) {
      const layout: QaLayout = {
        fonts: resources.fonts,
        record,
        template: getQaTemplate(record.templateVersion),
        responses: mergeEdits(record.edits),
        photos: await embedPhotos(resources, input),
        formatTime: (time) => timeFormat.format(new Date(time)),
      }
      return [
        ...createQaTitle(layout),
        ...createSummary(layout),
        ...createApprovals(layout),
        ...createExhibits(layout),
        ...createChecklist(layout),
        ...createHistory(layout, timeZone),
      ]
    },
  })
}
