import { COMPLETION_SECTIONS } from "./completion"
import { DETAIL_SECTIONS } from "./details"
import { GROUTING_SECTIONS } from "./grouting"
import { LAYING_SECTIONS } from "./laying"
import { PREPARATION_SECTIONS } from "./preparation"
import { RESTORATION_SECTIONS } from "./restoration"
import type { QaItem, QaSection, QaTemplate, SectionDefinition } from "./types"

export { QA_PART_TITLES, QA_PARTS } from "./types"
export type { QaItem, QaMeasure, QaPart, QaSection, QaTemplate } from "./types"

export const QA_TEMPLATE_NOTICE =
  "This checklist is not an official form. Project documents and the local code govern."

/** Numbers the items straight through each part. */
function buildTemplate(version: number, definitions: SectionDefinition[]): QaTemplate {
  const items: QaItem[] = []
  const sections: QaSection[] = []
  for (const section of definitions) {
    const { part, articleSlug } = section
    const firstNumber = items.filter((item) => item.part === part).length + 1
    const sectionItems = section.items.map((item, index) => ({
      articleSlug,
      ...item,
      code: `${part}-${firstNumber + index}`,
      part,
      sectionCode: section.code,
      sortOrder: items.length + index + 1,
    }))
    items.push(...sectionItems)
    sections.push({ ...section, items: sectionItems })
  }
  return { version, sections, items, itemsByCode: new Map(items.map((item) => [item.code, item])) }
}

export const CURRENT_QA_TEMPLATE = buildTemplate(1, [
  ...PREPARATION_SECTIONS,
  ...LAYING_SECTIONS,
  ...GROUTING_SECTIONS,
  ...DETAIL_SECTIONS,
  ...RESTORATION_SECTIONS,
  ...COMPLETION_SECTIONS,
])

// Signed records cite a version's wording, so a released version stays in this list unchanged.
const QA_TEMPLATES = [CURRENT_QA_TEMPLATE]

/** Returns undefined for a version that is newer than this build. */
export function findQaTemplate(version: number): QaTemplate | undefined {
  return QA_TEMPLATES.find((template) => template.version === version)
}

export function getQaTemplate(version: number): QaTemplate {
  const template = findQaTemplate(version)
  if (!template) throw new Error(`QA template version ${version} is unknown`)
  return template
}
