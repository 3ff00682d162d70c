import type { Authored, QaResponses, QaTemplate } from "@wythe/domain/qa"

import { type Block, createRow } from "../../pdf/blocks"
import type { Fonts } from "../../pdf/fonts"
import type { Photo } from "../../pdf/photos"
import { createText } from "../../pdf/text"
import { CONTENT_WIDTH, TEXT_STYLES, type TextStyle } from "../../pdf/theme"
import type { QaRecordDetail } from "../schemas"

/** What every part of the document is laid out from. */
export type QaLayout = {
  fonts: Fonts
  record: QaRecordDetail
  template: QaTemplate
  responses: QaResponses
  photos: ReadonlyMap<string, Photo>
  formatTime: (time: string) => string
}

export function describeAuthor({ formatTime }: QaLayout, entry: Authored): string {
  return [entry.createdByName, formatTime(entry.createdAt)].filter(Boolean).join(" · ")
}

/** Text from `left` to the right margin. Unlike a table cell, it can continue on the next page. */
export function createIndentedText(
  fonts: Fonts,
  text: string,
  style: TextStyle,
  left: number,
): Block[] {
  return createText(fonts, text, style, CONTENT_WIDTH - left).map((line) =>
    createRow([{ left, blocks: [line] }]),
  )
}

/** A one-line `label` with `text` beside it. Empty text gives no blocks. */
export function createLabeledText(
  fonts: Fonts,
  label: string,
  text: string,
  labelWidth: number,
): Block[] {
  const labelStyle = { ...TEXT_STYLES.secondary, lineHeight: TEXT_STYLES.body.lineHeight }
  const labelBlocks = createText(fonts, label, labelStyle, labelWidth - 8, 1)
  return createIndentedText(fonts, text, TEXT_STYLES.body, labelWidth).map((line, index) =>
    createRow([
      { left: 0, blocks: index === 0 ? labelBlocks : [] },
      { left: 0, blocks: [line] },
    ]),
  )
}
