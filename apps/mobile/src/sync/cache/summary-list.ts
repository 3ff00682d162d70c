import { replaceEqualDeep } from "@tanstack/query-core"

import type { Summary } from "../entities/define"

type Comparator = (first: Summary, second: Summary) => number

function mergeSorted(first: Summary[], second: Summary[], compare: Comparator): Summary[] {
  const merged: Summary[] = []
  let index = 0
  for (const row of second) {
    let next = first[index]
    while (next && compare(next, row) <= 0) {
      merged.push(next)
      next = first[++index]
    }
    merged.push(row)
  }
  return merged.concat(first.slice(index))
}

export type SummaryList = {
  /** Sets the server's version of a row; undefined removes it. */
  setServerRow: (id: string, summary: Summary | undefined) => void
  clearServerRows: () => void
  /** Applies the overlays of `id` again. */
  refreshRow: (id: string) => void
  getRow: (id: string) => Summary | undefined
  getRows: () => readonly Summary[]
}

/** One entity's rows with overlays applied. Only changed rows are sorted, and only when read. */
export function createSummaryList(
  compare: Comparator,
  applyOverlays: (id: string, summary: Summary | undefined) => Summary | undefined,
): SummaryList {
  const serverRowsById = new Map<string, Summary>()
  const rowsById = new Map<string, Summary>()
  const addedRows = new Set<Summary>()
  const removedRows = new Set<Summary>()
  let sortedRows: Summary[] = []

  function refreshRow(id: string): void {
    const previousRow = rowsById.get(id)
    const nextRow = applyOverlays(id, serverRowsById.get(id))
    const row = previousRow ? replaceEqualDeep(previousRow, nextRow) : nextRow
    if (row === previousRow) return

    if (previousRow && !addedRows.delete(previousRow)) removedRows.add(previousRow)
    if (row) {
      rowsById.set(id, row)
      addedRows.add(row)
    } else {
      rowsById.delete(id)
    }
  }

  function setServerRow(id: string, summary: Summary | undefined): void {
    if (summary) serverRowsById.set(id, summary)
    else serverRowsById.delete(id)
    refreshRow(id)
  }

  return {
    setServerRow,
    refreshRow,
    clearServerRows() {
      for (const id of serverRowsById.keys()) setServerRow(id, undefined)
    },
    getRow: (id) => rowsById.get(id),
    getRows() {
      if (addedRows.size === 0 && removedRows.size === 0) return sortedRows
      const keptRows = sortedRows.filter((row) => !removedRows.has(row))
      sortedRows = mergeSorted(keptRows, [...addedRows].sort(compare), compare)
      addedRows.clear()
      removedRows.clear()
      return sortedRows
    },
  }
}
