import {
  CHANGED_SINCE_APPROVAL_LABEL,
  findApproval,
  isApprovalOutdated,
  listCloseBlockers,
  listItemsWithResult,
  listUnapprovedChanges,
  QA_APPROVAL_KINDS,
  QA_APPROVAL_LABELS,
  QA_PART_TITLES,
  QA_PARTS,
  QA_RESULT_LABELS,
  QA_RESULTS,
  type QaApprovalKind,
  type QaItem,
  SIGNATURE_HEIGHT,
  SIGNATURE_WIDTH,
} from "@wythe/domain/qa"
import { LineCapStyle } from "pdf-lib"

import { type Block, createRow, createRule, createSpacer, keepWithNext } from "../../pdf/blocks"
import { createHeading } from "../../pdf/headings"
import { createTable } from "../../pdf/table"
import { createBadge, createText } from "../../pdf/text"
import { COLORS, CONTENT_WIDTH, TEXT_STYLES, TONES } from "../../pdf/theme"
import type { QaLayout } from "./layout"

const COUNT_COLUMN_WIDTH = 70
const APPROVAL_WIDTH = 240
const SIGNATURE_SCALE = 0.28

type SummaryRow = { title: string; items: QaItem[]; isTotal?: boolean }

function createList({ fonts }: QaLayout, title: string, lines: string[]): Block[] {
  if (lines.length === 0) return []
  return [
    createSpacer(12),
    ...keepWithNext(createText(fonts, title, TEXT_STYLES.strong, CONTENT_WIDTH)),
    ...lines.flatMap((line) => createText(fonts, `• ${line}`, TEXT_STYLES.body, CONTENT_WIDTH)),
  ]
}

export function createSummary(layout: QaLayout): Block[] {
  const { fonts, record, template, responses } = layout
  const getStyle = (row: SummaryRow) => (row.isTotal ? TEXT_STYLES.strong : TEXT_STYLES.body)
  const countColumns = [...QA_RESULTS, null].map((result) => ({
    title: result === null ? "Unanswered" : QA_RESULT_LABELS[result],
    width: COUNT_COLUMN_WIDTH,
    align: "right" as const,
    createCell(row: SummaryRow, width: number): Block[] {
      const count = listItemsWithResult(row.items, responses, result).length
      return createText(fonts, String(count), { ...getStyle(row), align: "right" }, width)
    },
  }))
  const titleColumn = {
    title: "Part",
    width: CONTENT_WIDTH - countColumns.length * COUNT_COLUMN_WIDTH,
    createCell: (row: SummaryRow, width: number) =>
      createText(fonts, row.title, getStyle(row), width),
  }
  const partRows = QA_PARTS.map((part) => ({
    title: `Part ${part} · ${QA_PART_TITLES[part]}`,
    items: template.items.filter((item) => item.part === part),
  }))
  const totalRow = {
    title: `All ${template.items.length} items`,
    items: template.items,
    isTotal: true,
  }
  const blockers = listCloseBlockers(record).map((blocker) => blocker.message)
  return [
    ...createHeading(fonts, "Summary"),
    ...createTable<SummaryRow>(fonts, [titleColumn, ...countColumns], [...partRows, totalRow]),
    ...createList(layout, "Needed before this record can close", blockers),
  ]
}

function createSignature(path: string | undefined): Block {
  return {
    height: SIGNATURE_HEIGHT * SIGNATURE_SCALE,
    draw: (page, left, top) => {
      if (path === undefined) return
      page.drawSvgPath(path, {
        x: left + (APPROVAL_WIDTH - SIGNATURE_WIDTH * SIGNATURE_SCALE) / 2,
        y: top,
        scale: SIGNATURE_SCALE,
        borderColor: COLORS.foreground,
        borderWidth: 4,
        borderLineCap: LineCapStyle.Round,
      })
    },
  }
}

function createApproval({ fonts, record, formatTime }: QaLayout, kind: QaApprovalKind): Block[] {
  const approval = findApproval(record.approvals, kind)
  const signatureBlocks = [
    ...createText(fonts, QA_APPROVAL_LABELS[kind], TEXT_STYLES.label, APPROVAL_WIDTH),
    createSignature(approval?.signature),
    createRule(APPROVAL_WIDTH, COLORS.foreground),
    createSpacer(4),
    ...createText(fonts, approval?.signerName ?? "Not signed", TEXT_STYLES.strong, APPROVAL_WIDTH),
  ]
  if (!approval) return signatureBlocks
  const details = `${formatTime(approval.createdAt)}\nRecorded by ${approval.createdByName}`
  return [
    ...signatureBlocks,
    ...createText(fonts, details, TEXT_STYLES.secondary, APPROVAL_WIDTH),
    ...(isApprovalOutdated(approval, record)
      ? [createSpacer(4), createBadge(fonts, CHANGED_SINCE_APPROVAL_LABEL, TONES.warning)]
      : []),
  ]
}

export function createApprovals(layout: QaLayout): Block[] {
  const columns = QA_APPROVAL_KINDS.map((kind, index) => ({
    left: index * (CONTENT_WIDTH - APPROVAL_WIDTH),
    blocks: createApproval(layout, kind),
  }))
  return [
    ...createHeading(layout.fonts, "Approvals"),
    createSpacer(10),
    createRow(columns),
    ...createList(layout, "What changed after approval", listUnapprovedChanges(layout.record)),
  ]
}
