import {
  compareSeverities,
  SEVERITIES,
  SEVERITY_LABELS,
  SEVERITY_MEANINGS,
  type SeverityCounts,
} from "@wythe/domain/conditions"
import type { ReportContent } from "@wythe/domain/reports"

import { type Block, createPanel, createRow, createSpacer, createStack } from "../../pdf/blocks"
import type { Fonts } from "../../pdf/fonts"
import { createHeading } from "../../pdf/headings"
import { createTable } from "../../pdf/table"
import { createText } from "../../pdf/text"
import { COLORS, CONTENT_WIDTH, SEVERITY_TONES, TEXT_STYLES, type Tone } from "../../pdf/theme"
import { createFindingBadge, describeQuantity } from "./findings"

/** The repair plan abbreviates a long repair, which its finding prints in full. */
const MAX_REPAIR_LINE_COUNT = 4
const CARD_GAP = 8
const CARD_PADDING = 11
const CARD_WIDTH = (CONTENT_WIDTH - CARD_GAP * (SEVERITIES.length - 1)) / SEVERITIES.length
const ZERO_COUNT_TONE: Tone = { foreground: COLORS.mutedForeground, fill: COLORS.mutedFill }

function createSeverityCards(fonts: Fonts, severityCounts: SeverityCounts): Block {
  const textWidth = CARD_WIDTH - 2 * CARD_PADDING
  const columns = SEVERITIES.map((severity, index) => {
    const count = severityCounts[severity]
    const { foreground: color, fill } = count > 0 ? SEVERITY_TONES[severity] : ZERO_COUNT_TONE
    const meaning = createText(
      fonts,
      SEVERITY_MEANINGS[severity],
      { ...TEXT_STYLES.caption, color },
      textWidth,
    )
    const content = [
      ...createText(fonts, String(count), { ...TEXT_STYLES.title, color }, textWidth),
      ...createText(fonts, SEVERITY_LABELS[severity], { ...TEXT_STYLES.strong, color }, textWidth),
      // A fixed height of two lines keeps the cards equally tall.
      { ...createStack(meaning), height: 2 * TEXT_STYLES.caption.lineHeight },
    ]
    const card = createPanel(content, {
      width: CARD_WIDTH,
      fill,
      paddingX: CARD_PADDING,
      paddingY: 8,
    })
    return { left: index * (CARD_WIDTH + CARD_GAP), blocks: [card] }
  })
  return createRow(columns)
}

export function createSummary(fonts: Fonts, content: ReportContent): Block[] {
  const summaryLines = createText(fonts, content.summary, TEXT_STYLES.body, CONTENT_WIDTH)
  return [
    ...createHeading(fonts, "Summary"),
    createSpacer(12),
    createSeverityCards(fonts, content.severityCounts),
    ...(summaryLines.length > 0 ? [createSpacer(12), ...summaryLines] : []),
  ]
}

/** Lists the defects of all sections, most urgent first. One defect needs no such list. */
export function createRepairPlan(fonts: Fonts, content: ReportContent): Block[] {
  const defects = content.sections
    .flatMap((section) =>
      section.findings.map((finding) => ({ ...finding, assembly: section.name })),
    )
    .filter((finding) => finding.severity !== null)
    .sort((first, second) => compareSeverities(first.severity, second.severity))
  if (defects.length < 2) return []

  const table = createTable(
    fonts,
    [
      { title: "Priority", width: 76, createCell: (defect) => [createFindingBadge(fonts, defect)] },
      {
        title: "Where",
        width: 130,
        createCell: (defect, width) => [
          ...createText(fonts, defect.assembly, TEXT_STYLES.strong, width),
          ...createText(fonts, defect.location, TEXT_STYLES.secondary, width),
        ],
      },
      {
        title: "Condition and repair",
        width: 240,
        createCell: (defect, width) => [
          ...createText(fonts, defect.title, TEXT_STYLES.body, width),
          ...createText(fonts, defect.repair, TEXT_STYLES.secondary, width, MAX_REPAIR_LINE_COUNT),
        ],
      },
      {
        title: "Quantity",
        width: 70,
        align: "right",
        createCell: (defect, width) =>
          createText(
            fonts,
            describeQuantity(defect),
            { ...TEXT_STYLES.body, align: "right" },
            width,
          ),
      },
    ],
    defects,
  )
  return [...createHeading(fonts, "Repair plan", "Most urgent first"), ...table]
}
