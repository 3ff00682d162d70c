import { splitAddress } from "@wythe/domain/addresses"
import { listReportPhotoIds, REPORT_TITLES, VISUAL_SURVEY_NOTICE } from "@wythe/domain/reports"

import { type Block, createPanel, createSpacer, keepWithNext } from "../../pdf/blocks"
import { type PdfResources, renderPdf } from "../../pdf/document"
import type { Fonts } from "../../pdf/fonts"
import { createTitle } from "../../pdf/headings"
import type { Photo } from "../../pdf/photos"
import { createText } from "../../pdf/text"
import { COLORS, CONTENT_WIDTH, TEXT_STYLES } from "../../pdf/theme"
import { createSection, type GetPhoto } from "./findings"
import { createRepairPlan, createSummary } from "./summary"
import type { ReportPdfInput } from "./types"

/** Embeds each photo once, however many findings cite it, and numbers it in reading order. */
async function embedPhotos(
  { embedJpeg }: PdfResources,
  { report, photoJpegs }: ReportPdfInput,
): Promise<GetPhoto> {
  const photos = new Map<string, Photo>()
  for (const photoId of listReportPhotoIds(report.content)) {
    const jpeg = photoJpegs.get(photoId)
    if (jpeg)
      photos.set(photoId, { image: await embedJpeg(jpeg), caption: `Photo ${photos.size + 1}` })
  }
  return ({ attachmentId, outline }) => {
    const photo = photos.get(attachmentId)
    if (!photo)
      throw new Error(`photoJpegs lacks attachment ${attachmentId} of report ${report.id}`)
    return { ...photo, outline }
  }
}

function createReportTitle(fonts: Fonts, { report, timeZone }: ReportPdfInput): Block[] {
  const { street, locality } = splitAddress(report.address)
  return createTitle(fonts, {
    documentType: REPORT_TITLES[report.sourceType],
    title: street,
    subtitle: locality,
    facts: [
      {
        label: "Date",
        value: new Date(report.generatedAt).toLocaleDateString("en-US", {
          dateStyle: "long",
          timeZone,
        }),
      },
      { label: "Prepared by", value: report.createdByName ?? "" },
      { label: "Report number", value: report.id.slice(0, 8).toUpperCase() },
    ],
  })
}

function createClosingNotice(fonts: Fonts, { letterhead }: ReportPdfInput): Block[] {
  const padding = 14
  const width = CONTENT_WIDTH - 2 * padding
  const contacts = [letterhead.phone, letterhead.email].filter(Boolean).join(" or ")
  const content = [
    ...createText(fonts, "About this report", TEXT_STYLES.strong, width),
    createSpacer(2),
    ...createText(fonts, VISUAL_SURVEY_NOTICE, TEXT_STYLES.secondary, width),
    ...createText(
      fonts,
      contacts && `For questions or a quote, contact us at ${contacts}.`,
      { ...TEXT_STYLES.secondary, color: COLORS.foreground },
      width,
    ),
  ]
  return [
    createSpacer(24),
    createPanel(content, {
      width: CONTENT_WIDTH,
      fill: COLORS.mutedFill,
      paddingX: padding,
      paddingY: 12,
    }),
  ]
}

/** Renders the PDF of an inspection or a scan. */
export function renderConditionReport(input: ReportPdfInput): Promise<Uint8Array> {
  const { report, letterhead } = input
  return renderPdf({
    title: `${REPORT_TITLES[report.sourceType]} · ${splitAddress(report.address).street}`,
    letterhead,
    createdAt: new Date(report.generatedAt),
    createBody: async (resources) => {
      const { fonts } = resources
      const getPhoto = await embedPhotos(resources, input)
      const blocks = [
        ...createReportTitle(fonts, input),
        ...createSummary(fonts, report.content),
        ...report.content.sections.flatMap((section) => createSection(fonts, section, getPhoto)),
        ...createRepairPlan(fonts, report.content),
      ]
      // Keeps the notice from being alone on the last page.
      return [
        ...blocks.slice(0, -1),
        ...keepWithNext(blocks.slice(-1)),
        ...createClosingNotice(fonts, input),
      ]
    },
  })
}
