import { type Color, LineCapStyle, type PDFPage } from "pdf-lib"

import { COLORS } from "./theme"

/** A rectangle of content that is never split. Pages break between blocks. */
export type Block = {
  height: number
  /** `top` is a PDF y coordinate, which grows upward. */
  draw: (page: PDFPage, left: number, top: number) => void
  /** A spacer is dropped at the top of a page. */
  isSpacer?: boolean
  /** Moves to the next page together with the following block. */
  keepWithNext?: boolean
  /** Set on a heading. Later pages of its section repeat it in their top margin. */
  sectionTitle?: string
}

export function sumHeights(blocks: readonly Block[]): number {
  return blocks.reduce((sum, block) => sum + block.height, 0)
}

export function createSpacer(height: number): Block {
  return { height, draw: () => undefined, isSpacer: true }
}

export function createRule(width: number, color = COLORS.hairline, thickness = 0.5): Block {
  return {
    height: thickness,
    draw: (page, left, top) =>
      page.drawLine({
        start: { x: left, y: top - thickness / 2 },
        end: { x: left + width, y: top - thickness / 2 },
        thickness,
        color,
        lineCap: LineCapStyle.Butt,
      }),
  }
}

/** Joins `blocks` vertically into one block. */
export function createStack(blocks: readonly Block[]): Block {
  return {
    height: sumHeights(blocks),
    draw: (page, left, top) => {
      let blockTop = top
      for (const block of blocks) {
        block.draw(page, left, blockTop)
        blockTop -= block.height
      }
    },
  }
}

export type Column = { left: number; blocks: readonly Block[] }

/** Puts `columns` side by side in one block. */
export function createRow(columns: readonly Column[], alignment: "top" | "middle" = "top"): Block {
  const height = Math.max(0, ...columns.map((column) => sumHeights(column.blocks)))
  return {
    height,
    draw: (page, left, top) => {
      for (const column of columns) {
        const stack = createStack(column.blocks)
        const offset = alignment === "middle" ? (height - stack.height) / 2 : 0
        stack.draw(page, left + column.left, top - offset)
      }
    },
  }
}

export type PanelOptions = {
  width: number
  fill: Color
  paddingX: number
  paddingY: number
  radius?: number
}

/** Puts `blocks` on a filled rectangle with rounded corners. */
export function createPanel(
  blocks: readonly Block[],
  { width, fill, paddingX, paddingY, radius = 6 }: PanelOptions,
): Block {
  const content = createStack(blocks)
  const height = content.height + 2 * paddingY
  const arc = `A ${radius} ${radius} 0 0 1`
  const path =
    `M ${radius} 0 H ${width - radius} ${arc} ${width} ${radius} V ${height - radius} ` +
    `${arc} ${width - radius} ${height} H ${radius} ${arc} 0 ${height - radius} V ${radius} ${arc} ${radius} 0 Z`
  return {
    height,
    draw: (page, left, top) => {
      page.drawSvgPath(path, { x: left, y: top, color: fill })
      content.draw(page, left + paddingX, top - paddingY)
    },
  }
}

/** Marks `blocks` so that they never end a page, as for a heading. */
export function keepWithNext(blocks: readonly Block[]): Block[] {
  return blocks.map((block) => ({ ...block, keepWithNext: true }))
}
