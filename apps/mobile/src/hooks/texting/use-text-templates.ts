import type { UseMutationResult } from "@tanstack/react-query"
import type { TextTemplate } from "@wythe/domain/texting"

import { readData } from "../../api/client"
import { defineCompanyQuery } from "../../sync/entities/define"
import { useCompanyMutation } from "../company/use-company-mutation"
import { type QueryResult, useCompanyQuery } from "../sync/use-records"

const templatesQuery = defineCompanyQuery({
  name: "textTemplates",
  fetch: async (api) => (await readData(api.GET("/api/texting/templates"))).items,
})

export function useTextTemplates(): QueryResult<TextTemplate[]> {
  return useCompanyQuery(templatesQuery)
}

export function useSaveTextTemplates(): UseMutationResult<unknown, Error, TextTemplate[]> {
  return useCompanyMutation(templatesQuery, (api, items: TextTemplate[]) =>
    api.PUT("/api/texting/templates", { body: { items } }),
  )
}
