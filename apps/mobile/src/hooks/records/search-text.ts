const IGNORED_CHARACTER_PATTERN = /[\u0300-\u036f'’]/g
const SEPARATOR_PATTERN = /[^\p{L}\p{N}]+/u

/** Lowercases `text` and drops accents and apostrophes, so that "orourke" finds "O’Rourke". */
export function normalizeSearchText(text: string): string {
  return text.normalize("NFD").replace(IGNORED_CHARACTER_PATTERN, "").toLowerCase()
}

/** Returns the items whose entry in `searchTexts` contains every word of `query`. */
export function filterByQuery<Item>(
  items: readonly Item[],
  searchTexts: readonly string[],
  query: string,
): readonly Item[] {
  const terms = normalizeSearchText(query).split(SEPARATOR_PATTERN).filter(Boolean)
  if (terms.length === 0) return items
  return items.filter((_, index) => terms.every((term) => searchTexts[index]?.includes(term)))
}

/**
 * Returns a function that gives a record's normalized search text. A summary keeps its identity
 * until it changes, so each one is normalized once however often its list changes.
 */
export function createSearchTextCache<Item extends object>(
  listFields: (item: Item) => (string | null)[],
): (item: Item) => string {
  const searchTexts = new WeakMap<Item, string>()
  return (item) => {
    const cachedText = searchTexts.get(item)
    if (cachedText !== undefined) return cachedText
    const text = normalizeSearchText(listFields(item).join(" "))
    searchTexts.set(item, text)
    return text
  }
}
