import {
  findNextUnansweredItem,
  listItemsWithResult,
  type QaItem,
  type QaPart,
} from "@wythe/domain/qa"
import { useCallback, useMemo, useState } from "react"
import { z } from "zod"

import { createSearchTextCache, filterByQuery } from "../records/search-text"
import { useSyncEngine } from "../sync/use-sync-engine"
import type { QaWorkspace } from "./use-qa-workspace"

export type ChecklistFilter = "all" | "unanswered" | "failed"

/** `items` passed `filter` when it was chosen, so that a row does not vanish under the finger. */
type Search = { query: string; filter: ChecklistFilter; items: readonly QaItem[] }

/** Which items the checklist shows, and where it is scrolled to. */
export type ChecklistView = {
  part: QaPart
  search: Search | null
  items: readonly QaItem[]
  /** A new object for each request to scroll to an item. */
  target: { itemCode: string } | null
  showPart: (part: QaPart) => void
  showItem: (itemCode: string) => void
  showNextUnanswered: () => void
  /** Sets where the record resumes. Its identity is stable. */
  rememberItem: (itemCode: string) => void
  setQuery: (query: string) => void
  setFilter: (filter: ChecklistFilter) => void
  toggleSearch: () => void
}

const getSearchText = createSearchTextCache<QaItem>(({ code, text, hint }) => [code, text, hint])

function searchItems({ items, query }: Search): readonly QaItem[] {
  const codeMatch = items.find(({ code }) => code === query.trim().toUpperCase())
  return codeMatch ? [codeMatch] : filterByQuery(items, items.map(getSearchText), query)
}

/** Each new `link` object that names an item scrolls to it. */
export function useChecklistView(
  { record, template, responses }: QaWorkspace,
  link: { itemCode?: string },
): ChecklistView {
  // Not usePreference: its subscription would render the screen again on every answer.
  const { preferences } = useSyncEngine()
  const preferenceName = `qa.lastItem:${record.id}`
  const readLastItemCode = (): string | null =>
    z.string().safeParse(preferences.get(preferenceName)).data ?? null
  const rememberItem = useCallback(
    (itemCode: string) => preferences.set(preferenceName, itemCode),
    [preferences, preferenceName],
  )
  const [resumedItemCode] = useState(readLastItemCode)
  const getPart = (itemCode: string | null): QaPart =>
    template.itemsByCode.get(itemCode ?? "")?.part ?? "I"
  const [part, setPart] = useState(getPart(resumedItemCode))
  const [target, setTarget] = useState(
    resumedItemCode === null ? null : { itemCode: resumedItemCode },
  )
  const [search, setSearch] = useState<Search | null>(null)
  const items = useMemo(
    () => (search ? searchItems(search) : template.items.filter((item) => item.part === part)),
    [search, template, part],
  )

  const showPart = useCallback((nextPart: QaPart) => {
    setPart(nextPart)
    setTarget(null)
  }, [])

  function scrollToItem(itemCode: string): void {
    setSearch(null)
    setPart(getPart(itemCode))
    setTarget({ itemCode })
  }

  const [followedLink, setFollowedLink] = useState<typeof link>()
  if (link.itemCode && link !== followedLink) {
    setFollowedLink(link)
    scrollToItem(link.itemCode)
  }

  function showItem(itemCode: string): void {
    scrollToItem(itemCode)
    rememberItem(itemCode)
  }

  function setFilter(filter: ChecklistFilter): void {
    const matches =
      filter === "all"
        ? template.items
        : listItemsWithResult(template.items, responses, filter === "failed" ? "fail" : null)
    setSearch({ query: search?.query ?? "", filter, items: matches })
    setTarget(null)
  }

  return {
    part,
    search,
    items,
    target,
    showItem,
    rememberItem,
    setFilter,
    showPart,
    showNextUnanswered() {
      const lastItemCode = readLastItemCode()
      // After a switch of tabs, the search starts in the part on screen.
      const itemBeforePart =
        template.items[template.items.findIndex((item) => item.part === part) - 1]
      const startCode =
        getPart(lastItemCode) === part ? lastItemCode : (itemBeforePart?.code ?? null)
      const item = findNextUnansweredItem(template.items, responses, startCode)
      if (item) showItem(item.code)
    },
    setQuery: (query) => setSearch(search && { ...search, query }),
    toggleSearch: () => (search ? setSearch(null) : setFilter("all")),
  }
}
