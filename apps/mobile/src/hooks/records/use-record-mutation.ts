import { useMutation, type UseMutationResult } from "@tanstack/react-query"

import type { ApiClient } from "../../api/types"
import type { EntityType } from "../../sync/entities/registry"
import { useApi, useSyncEngine } from "../sync/use-sync-engine"

/** A write that needs a connection. It stays pending until the record's detail shows its result. */
export function useRecordMutation<Variables = void>(
  entityType: EntityType,
  id: string,
  sendRequest: (api: ApiClient, variables: Variables) => Promise<unknown>,
): UseMutationResult<void, Error, Variables> {
  const api = useApi()
  const { refreshRecord } = useSyncEngine()
  return useMutation({
    async mutationFn(variables) {
      await sendRequest(api, variables)
      await refreshRecord(entityType, id)
    },
  })
}
