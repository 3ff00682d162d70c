import type { Limit } from "../../limits"

export const QA_PARTS = ["I", "II", "III", "IV"] as const
export type QaPart = (typeof QA_PARTS)[number]

export const QA_PART_TITLES: Record<QaPart, string> = {
  I: "Preparation",
  II: "Laying and grouting",
  III: "Details and restoration",
  IV: "Completion",
}

/** What an item measures. Lengths are stored in inches: `unit` "ft" only changes entry and display. */
export type QaMeasure = { label: string; unit: "in" | "ft" | "°F"; limit: Limit }

type ItemDefinition = { text: string; hint: string; measure?: QaMeasure; articleSlug?: string }

export type SectionDefinition = {
  code: string
  part: QaPart
  title: string
  /** The reference article of each item that names none. */
  articleSlug?: string
  /** Later work covers it, so it must be inspected first. */
  isHiddenWork?: boolean
  items: ItemDefinition[]
}

export type QaItem = ItemDefinition & {
  code: string
  part: QaPart
  sectionCode: string
  sortOrder: number
}

export type QaSection = Omit<SectionDefinition, "items"> & { items: QaItem[] }

export type QaTemplate = {
  version: number
  sections: QaSection[]
  items: QaItem[]
  itemsByCode: ReadonlyMap<string, QaItem>
}
