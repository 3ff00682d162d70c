import type { UseMutationResult } from "@tanstack/react-query"

import type { Schemas } from "../../api/types"
import { useRecordMutation } from "../records/use-record-mutation"
import { useSyncEngine } from "../sync/use-sync-engine"

export type Handoff = Schemas["Handoff"]
export type HandoffSubject = { entityType: "lead" | "report"; id: string }

const PATHS = { lead: "/api/leads/{id}/handoff", report: "/api/reports/{id}/handoff" } as const

/** Takes the handoff on screen, so that the server can tell a new request from a repeated one. */
export function useHandOff({
  entityType,
  id,
}: HandoffSubject): UseMutationResult<void, Error, Handoff | undefined> {
  const { outbox } = useSyncEngine()
  return useRecordMutation(entityType, id, async (api, latest: Handoff | undefined) => {
    // A note, or Qualified itself, may still be in the outbox.
    await outbox.waitUntilSent(id)
    await api.POST(PATHS[entityType], {
      params: { path: { id } },
      body: { previousAttempt: latest && { id: latest.id, attemptNumber: latest.attemptNumber } },
    })
  })
}
