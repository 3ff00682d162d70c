import {
  type Block,
  createRow,
  createRule,
  createSpacer,
  createStack,
  keepWithNext,
} from "./blocks"
import type { Fonts } from "./fonts"
import { createText } from "./text"
import { CONTENT_WIDTH, TEXT_STYLES } from "./theme"

export type TableColumn<Row> = {
  title: string
  width: number
  align?: "left" | "right"
  /** The result must fit on one page, because a table row is never split. */
  createCell: (row: Row, width: number) => Block[]
}

const COLUMN_GAP = 12
const CELL_PADDING = 6

/** Column widths include the gap that follows each column, and should sum to CONTENT_WIDTH. */
export function createTable<Row>(
  fonts: Fonts,
  columns: readonly TableColumn<Row>[],
  rows: readonly Row[],
): Block[] {
  function createTableRow(createCell: (column: TableColumn<Row>, width: number) => Block[]): Block {
    let left = 0
    const cells = columns.map((column, index) => {
      const gap = index === columns.length - 1 ? 0 : COLUMN_GAP
      const cell = { left, blocks: createCell(column, column.width - gap) }
      left += column.width
      return cell
    })
    const padding = createSpacer(CELL_PADDING)
    return createStack([padding, createRow(cells), padding, createRule(CONTENT_WIDTH)])
  }

  const header = createTableRow(({ title, align }, width) =>
    createText(fonts, title, { ...TEXT_STYLES.label, align }, width),
  )
  return [
    ...keepWithNext([header]),
    ...rows.map((row) => createTableRow((column, width) => column.createCell(row, width))),
  ]
}
