import { useMutation, type UseMutationResult } from "@tanstack/react-query"
import type { TextingLineFields } from "@wythe/domain/texting"

import { readData } from "../../api/client"
import type { Schemas } from "../../api/types"
import { defineCompanyQuery } from "../../sync/entities/define"
import { useCompanyMutation } from "../company/use-company-mutation"
import { type QueryResult, useCompanyQuery } from "../sync/use-records"
import { useApi } from "../sync/use-sync-engine"

export type TextingSettings = Schemas["TextingSettings"]

const settingsQuery = defineCompanyQuery({
  name: "textingSettings",
  fetch: (api) => readData(api.GET("/api/texting")),
})

export function useTextingSettings(): QueryResult<TextingSettings> {
  return useCompanyQuery(settingsQuery)
}

export function useSaveLine(): UseMutationResult<unknown, Error, TextingLineFields> {
  return useCompanyMutation(settingsQuery, (api, body: TextingLineFields) =>
    api.PUT("/api/texting/line", { body }),
  )
}

export function useDisconnectLine(): UseMutationResult<unknown, Error, void> {
  return useCompanyMutation(settingsQuery, (api) => api.DELETE("/api/texting/line"))
}

export function useSetSendingEnabled(): UseMutationResult<unknown, Error, boolean> {
  return useCompanyMutation(settingsQuery, (api, isSendingEnabled: boolean) =>
    api.PATCH("/api/texting", { body: { isSendingEnabled } }),
  )
}

export function useSendTestText(): UseMutationResult<unknown, Error, string> {
  const api = useApi()
  return useMutation({ mutationFn: (phone) => api.POST("/api/texting/test", { body: { phone } }) })
}
