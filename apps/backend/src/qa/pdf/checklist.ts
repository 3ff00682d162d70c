import {
  calculateQaProgress,
  describeMeasurement,
  QA_PART_TITLES,
  QA_PARTS,
  QA_RESULT_LABELS,
  type QaItem,
  type QaResult,
  type QaSection,
} from "@wythe/domain/qa"

import {
  type Block,
  createRow,
  createRule,
  createSpacer,
  createStack,
  keepWithNext,
} from "../../pdf/blocks"
import { createHeading } from "../../pdf/headings"
import { createBadge, createText } from "../../pdf/text"
import { CONTENT_WIDTH, TEXT_STYLES, type Tone, TONES } from "../../pdf/theme"
import { createIndentedText, type QaLayout } from "./layout"

const CODE_WIDTH = 40
const AUTHOR_WIDTH = 112
const RESULT_WIDTH = 76
const TEXT_WIDTH = CONTENT_WIDTH - CODE_WIDTH - AUTHOR_WIDTH - RESULT_WIDTH

const RESULT_TONES: Record<QaResult, Tone> = {
  pass: TONES.success,
  fail: TONES.solidDestructive,
  na: TONES.neutral,
}

function createItem({ fonts, responses, formatTime }: QaLayout, item: QaItem): Block[] {
  const response = responses.get(item.code)
  const { result = null, measurement = null, note = "" } = response ?? {}
  const answer = response?.winningEdits.result
  const badge = result
    ? createBadge(fonts, QA_RESULT_LABELS[result], RESULT_TONES[result])
    : createBadge(fonts, "Unanswered", TONES.warning)
  const codeStyle = { ...TEXT_STYLES.label, lineHeight: TEXT_STYLES.body.lineHeight }
  const authorLines =
    answer && result ? [answer.createdByName ?? "", formatTime(answer.createdAt)] : []
  const row = createRow([
    { left: 0, blocks: createText(fonts, item.code, codeStyle, CODE_WIDTH) },
    {
      left: CODE_WIDTH,
      blocks: [
        ...createText(fonts, item.text, TEXT_STYLES.body, TEXT_WIDTH),
        ...createText(fonts, item.hint, TEXT_STYLES.caption, TEXT_WIDTH),
      ],
    },
    { left: CODE_WIDTH + TEXT_WIDTH + RESULT_WIDTH - 8 - badge.width, blocks: [badge] },
    {
      left: CONTENT_WIDTH - AUTHOR_WIDTH,
      blocks: authorLines.flatMap((line) =>
        createText(fonts, line, { ...TEXT_STYLES.caption, align: "right" }, AUTHOR_WIDTH, 1),
      ),
    },
  ])
  const measurementText =
    measurement !== null && item.measure ? describeMeasurement(measurement, item.measure) : ""
  const blocks = [
    createStack([createRule(CONTENT_WIDTH), createSpacer(3), row]),
    ...createIndentedText(fonts, measurementText, TEXT_STYLES.strong, CODE_WIDTH),
    ...createIndentedText(fonts, note && `Note: ${note}`, TEXT_STYLES.body, CODE_WIDTH),
  ]
  return [...keepWithNext(blocks.slice(0, -1)), ...blocks.slice(-1), createSpacer(3)]
}

function createSection(layout: QaLayout, section: QaSection): Block[] {
  const title = createText(layout.fonts, section.title, TEXT_STYLES.subheading, CONTENT_WIDTH)
  return [
    createSpacer(10),
    ...keepWithNext(title),
    createSpacer(3),
    ...section.items.flatMap((item) => createItem(layout, item)),
  ]
}

export function createChecklist(layout: QaLayout): Block[] {
  return QA_PARTS.flatMap((part) => {
    const sections = layout.template.sections.filter((section) => section.part === part)
    const items = sections.flatMap((section) => section.items)
    const { answeredCount, itemCount } = calculateQaProgress(items, layout.responses)
    return [
      ...createHeading(
        layout.fonts,
        `Part ${part} · ${QA_PART_TITLES[part]}`,
        `${answeredCount} of ${itemCount} answered`,
      ),
      ...sections.flatMap((section) => createSection(layout, section)),
    ]
  })
}
