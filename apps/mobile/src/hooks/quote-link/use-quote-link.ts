import type { UseMutationResult } from "@tanstack/react-query"

import { readData } from "../../api/client"
import type { Schemas } from "../../api/types"
import { defineCompanyQuery } from "../../sync/entities/define"
import { useCompanyMutation } from "../company/use-company-mutation"
import { type QueryResult, useCompanyQuery } from "../sync/use-records"

const quoteLinkQuery = defineCompanyQuery({
  name: "quoteLink",
  fetch: (api) => readData(api.GET("/api/quote-link")),
})

/** The company's link, also offline once it has been read. */
export function useQuoteLink(): QueryResult<Schemas["QuoteLink"]> {
  return useCompanyQuery(quoteLinkQuery)
}

export function useRotateQuoteLink(): UseMutationResult<Schemas["QuoteLink"], Error, void> {
  return useCompanyMutation(quoteLinkQuery, (api) => readData(api.POST("/api/quote-link/rotate")))
}
