import type { RecordReference, Summary } from "../src/sync/entities/define"

export type Changes = {
  summaries?: Record<string, Summary[]>
  invalidations?: RecordReference[]
  tombstones?: (RecordReference & { mergedIntoId: string | null })[]
}

/** A change feed that delivers each `publish` as one page. */
export class StubFeed {
  private readonly pages: Changes[] = []
  private readonly waiters: (() => void)[] = []

  publish(changes: Changes) {
    this.pages.push(structuredClone(changes))
    for (const resolve of this.waiters.splice(0)) resolve()
  }

  async readPage(query: Record<string, string>) {
    const index = Number(query.cursor ?? 0)
    if (index >= this.pages.length && query.wait !== "false") {
      await new Promise<void>((resolve) => this.waiters.push(resolve))
    }
    const nextIndex = Math.min(index + 1, this.pages.length)
    const remainingSummaries = this.pages
      .slice(nextIndex)
      .flatMap((page) => Object.values(page.summaries ?? {}).flat())
    return {
      summaries: {},
      invalidations: [],
      tombstones: [],
      ...this.pages[index],
      cursor: String(nextIndex),
      hasMore: nextIndex < this.pages.length,
      remainingCount: remainingSummaries.length,
    }
  }
}
