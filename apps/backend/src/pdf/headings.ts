import { type Block, createRow, createRule, createSpacer, keepWithNext } from "./blocks"
import type { Fonts } from "./fonts"
import { createText } from "./text"
import { COLORS, CONTENT_WIDTH, TEXT_STYLES } from "./theme"

export type TitleOptions = {
  documentType: string
  title: string
  subtitle: string
  /** Facts with an empty value are left out. */
  facts: readonly { label: string; value: string }[]
}

/** The opening of a document: what it is, what it is about, and a row of facts. */
export function createTitle(
  fonts: Fonts,
  { documentType, title, subtitle, facts }: TitleOptions,
): Block[] {
  const factWidth = CONTENT_WIDTH / 4
  const factColumns = facts
    .filter((fact) => fact.value !== "")
    .map(({ label, value }, index) => ({
      left: index * factWidth,
      blocks: [
        ...createText(fonts, label, TEXT_STYLES.label, factWidth - 8),
        ...createText(fonts, value, TEXT_STYLES.body, factWidth - 8),
      ],
    }))
  return [
    createSpacer(26),
    ...createText(
      fonts,
      documentType,
      { ...TEXT_STYLES.subheading, color: COLORS.brand },
      CONTENT_WIDTH,
    ),
    createSpacer(2),
    ...createText(fonts, title, TEXT_STYLES.title, CONTENT_WIDTH),
    ...createText(
      fonts,
      subtitle,
      { ...TEXT_STYLES.secondary, size: 13, lineHeight: 20 },
      CONTENT_WIDTH,
    ),
    createSpacer(16),
    createRow(factColumns),
  ]
}

/** A section heading over a rule, with `detail` at its right. It never ends a page. */
export function createHeading(fonts: Fonts, title: string, detail = ""): Block[] {
  const detailWidth = 200
  const titleWidth = detail === "" ? CONTENT_WIDTH : CONTENT_WIDTH - detailWidth - 12
  const detailStyle = { ...TEXT_STYLES.secondary, lineHeight: 22, align: "right" } as const
  const row = createRow([
    { left: 0, blocks: createText(fonts, title, TEXT_STYLES.heading, titleWidth) },
    {
      left: CONTENT_WIDTH - detailWidth,
      blocks: createText(fonts, detail, detailStyle, detailWidth),
    },
  ])
  return [
    createSpacer(26),
    ...keepWithNext([
      { ...row, sectionTitle: title },
      createSpacer(4),
      createRule(CONTENT_WIDTH, COLORS.foreground, 1),
    ]),
  ]
}
