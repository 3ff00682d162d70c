import { useEffect, useMemo } from "react"

import { filterByQuery } from "./search-text"

/** Lets the list paint first, and skips the indexes that a running sync replaces. */
const INDEXING_DELAY_MS = 500
const INDEXING_BATCH_SIZE = 1000

type SearchIndex<Item> = {
  /** Indexes the items in batches, between other tasks. Returns a function that cancels it. */
  startIndexing: () => () => void
  search: (query: string) => readonly Item[]
}

function createSearchIndex<Item>(
  items: readonly Item[],
  getSearchText: (item: Item) => string,
): SearchIndex<Item> {
  const searchTexts: string[] = []

  function indexItems(count: number): void {
    const batch = items.slice(searchTexts.length, searchTexts.length + count)
    for (const item of batch) searchTexts.push(getSearchText(item))
  }

  return {
    startIndexing() {
      let timer = setTimeout(indexBatch, INDEXING_DELAY_MS)
      function indexBatch(): void {
        indexItems(INDEXING_BATCH_SIZE)
        if (searchTexts.length < items.length) timer = setTimeout(indexBatch)
      }
      return () => clearTimeout(timer)
    },
    search(query) {
      if (query === "") return items
      indexItems(items.length)
      return filterByQuery(items, searchTexts, query)
    },
  }
}

/** Returns the items that match `query`. A new `getSearchText` rebuilds the index. */
export function useSearch<Item>(
  items: readonly Item[],
  getSearchText: (item: Item) => string,
  query: string,
): readonly Item[] {
  const index = useMemo(() => createSearchIndex(items, getSearchText), [items, getSearchText])
  useEffect(() => index.startIndexing(), [index])
  return useMemo(() => index.search(query), [index, query])
}
