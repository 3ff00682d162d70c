import { useMutation, type UseMutationResult } from "@tanstack/react-query"
import type { ApprovalFields, QaApprovalKind } from "@wythe/domain/qa"

import { readData } from "../../api/client"
import type { ApiClient } from "../../api/types"
import { useServices } from "../../services/context"
import type { QaRecord } from "../../sync/entities/qa-record"
import { getQaRecordParams } from "../../sync/operations/qa"
import { useSyncState } from "../sync/use-outbox"
import { useApi, useIsOnline, useSyncEngine } from "../sync/use-sync-engine"

type Request<Variables = void> = UseMutationResult<unknown, Error, Variables>

/** A write that needs a connection. It stays pending until the screen shows the record after it. */
function useRecordRequest<Variables>(
  recordId: string,
  sendRequest: (api: ApiClient, variables: Variables) => Promise<unknown>,
): Request<Variables> {
  const api = useApi()
  const engine = useSyncEngine()
  return useMutation({
    mutationFn: (variables) => sendRequest(api, variables),
    // A failed refresh is not a failed write, and the change feed retries it.
    onSettled: () => Promise.allSettled([engine.refreshRecord("qaRecord", recordId)]),
  })
}

/** Why `record` cannot be signed or closed from this device yet, or undefined when it can. */
export function useUnsyncedReason(record: QaRecord): string | undefined {
  const isOnline = useIsOnline()
  const { status } = useSyncState(record.id)
  if (!isOnline) return "Needs connection"
  if (status === "rejected") return "Retry or discard your rejected change first"
  return status === "pending" || record.hasLocalChanges ? "Syncing your changes first" : undefined
}

export function useApprove(
  recordId: string,
): Request<ApprovalFields & { id: string; kind: QaApprovalKind; revision: number }> {
  const params = getQaRecordParams(recordId)
  return useRecordRequest(recordId, (api, body) =>
    api.POST("/api/qa-records/{id}/approvals", { params, body }),
  )
}

export function useClose(
  recordId: string,
): Request<{ revision: number; areChangesConfirmed: boolean }> {
  const params = getQaRecordParams(recordId)
  return useRecordRequest(recordId, (api, body) =>
    api.POST("/api/qa-records/{id}/close", { params, body }),
  )
}

export function useReopen(recordId: string): Request<{ note: string }> {
  const params = getQaRecordParams(recordId)
  return useRecordRequest(recordId, (api, body) =>
    api.POST("/api/qa-records/{id}/reopen", { params, body }),
  )
}

export function useAssignReviewer(
  recordId: string,
): Request<{ userId: string; isAssigned: boolean }> {
  const { outbox } = useSyncEngine()
  return useRecordRequest(recordId, async (api, { userId, ...body }) => {
    await outbox.waitUntilSent(recordId)
    const params = { path: { id: recordId, userId } }
    await api.PUT("/api/qa-records/{id}/reviewers/{userId}", { params, body })
  })
}

export function useDeleteQaRecord(recordId: string): Request {
  const api = useApi()
  const { outbox, syncNow } = useSyncEngine()
  return useMutation({
    async mutationFn() {
      await outbox.waitUntilSent(recordId)
      await api.DELETE("/api/qa-records/{id}", { params: getQaRecordParams(recordId) })
      void syncNow()
    },
  })
}

/** Shares the report of a closed record, or a draft of an open one with this device's changes. */
export function useShareQaPdf({ id, status }: QaRecord): Request {
  const api = useApi()
  const { outbox } = useSyncEngine()
  const { sharing, serverUrl } = useServices()
  return useMutation({
    async mutationFn() {
      if (status === "open") await outbox.waitUntilSent(id)
      const link = await readData(
        api.GET("/api/qa-records/{id}/pdf-url", { params: getQaRecordParams(id) }),
      )
      const url = new URL(link.url, serverUrl).href
      await sharing.shareRemoteFile({ ...link, url, mimeType: "application/pdf" })
    },
  })
}
