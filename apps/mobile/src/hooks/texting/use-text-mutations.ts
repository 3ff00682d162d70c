import { useMutation, type UseMutationResult } from "@tanstack/react-query"

import { readData } from "../../api/client"
import type { Schemas } from "../../api/types"
import { useRecordMutation } from "../records/use-record-mutation"
import { useApi } from "../sync/use-sync-engine"

export type TextMessage = Schemas["TextMessage"]
export type NewText = Pick<TextMessage, "id" | "body">
export type SendTextMutation = UseMutationResult<TextMessage, Error, NewText>

// Texts stay out of the outbox: one that left hours after it was written could be wrong by then.
export function useSendText(leadId: string): SendTextMutation {
  const api = useApi()
  return useMutation({
    mutationFn: (body) =>
      readData(api.POST("/api/leads/{id}/texts", { params: { path: { id: leadId } }, body })),
  })
}

export function useRetryText(leadId: string): UseMutationResult<void, Error, TextMessage> {
  return useRecordMutation("lead", leadId, (api, { id, attemptNumber }: TextMessage) =>
    api.POST("/api/texts/{id}/retry", { params: { path: { id } }, body: { attemptNumber } }),
  )
}

export function useRecordOptOut(leadId: string): UseMutationResult<void, Error, void> {
  return useRecordMutation("lead", leadId, (api) =>
    api.POST("/api/leads/{id}/text-opt-out", { params: { path: { id: leadId } } }),
  )
}
