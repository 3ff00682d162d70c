import { useMutation, type UseMutationResult } from "@tanstack/react-query"

import { readData } from "../../api/client"
import type { Schemas } from "../../api/types"
import { defineCompanyQuery } from "../../sync/entities/define"
import { useCompanyMutation } from "../company/use-company-mutation"
import { type QueryResult, useCompanyQuery } from "../sync/use-records"
import { useApi } from "../sync/use-sync-engine"

export type CrmSettings = Schemas["CrmSettings"]
type SecretResult = { signingSecret: string | null }

const settingsQuery = defineCompanyQuery({
  name: "crmSettings",
  fetch: (api) => readData(api.GET("/api/crm")),
})

export function useCrmSettings(): QueryResult<CrmSettings> {
  return useCompanyQuery(settingsQuery)
}

export function useSaveWebhookUrl(): UseMutationResult<SecretResult, Error, string> {
  return useCompanyMutation(settingsQuery, (api, webhookUrl: string) =>
    readData(api.PUT("/api/crm/connection", { body: { webhookUrl } })),
  )
}

export function useReplaceSigningSecret(): UseMutationResult<SecretResult, Error, void> {
  const api = useApi()
  return useMutation({ mutationFn: () => readData(api.POST("/api/crm/signing-secret")) })
}

export function useDisconnectCrm(): UseMutationResult<unknown, Error, void> {
  return useCompanyMutation(settingsQuery, (api) => api.DELETE("/api/crm/connection"))
}

export function useSetHandoffEnabled(): UseMutationResult<unknown, Error, boolean> {
  return useCompanyMutation(settingsQuery, (api, isHandoffEnabled: boolean) =>
    api.PATCH("/api/crm", { body: { isHandoffEnabled } }),
  )
}

export function useSendTestEvent(): UseMutationResult<unknown, Error, void> {
  const api = useApi()
  return useMutation({ mutationFn: () => api.POST("/api/crm/test") })
}
