import { DEFAULT_TEXT_TEMPLATES, type TextTemplate } from "@wythe/domain/texting"

import type { CompanyContext } from "../db/company-context"
import { textTemplateLists } from "./tables"

export async function listTemplates({ transaction }: CompanyContext): Promise<TextTemplate[]> {
  const [list] = await transaction.select().from(textTemplateLists)
  return list?.templates ?? DEFAULT_TEXT_TEMPLATES
}

export async function saveTemplates(
  context: CompanyContext,
  templates: TextTemplate[],
): Promise<void> {
  await context.transaction
    .insert(textTemplateLists)
    .values({ templates })
    .onConflictDoUpdate({ target: textTemplateLists.companyId, set: { templates } })
  context.markChanged("company", context.companyId)
}
