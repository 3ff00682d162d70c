import { useMutation, type UseMutationResult, useQueryClient } from "@tanstack/react-query"

import type { ApiClient } from "../../api/types"
import { createCompanyQuery, getQueryKey } from "../../sync/cache/queries"
import type { CompanyQuery } from "../../sync/entities/define"
import { useApi } from "../sync/use-sync-engine"

/** A write that needs a connection. It stays pending until the screen's `query` shows its result. */
export function useCompanyMutation<Variables, Result>(
  query: CompanyQuery<unknown>,
  sendRequest: (api: ApiClient, variables: Variables) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
  const api = useApi()
  const queryClient = useQueryClient()
  return useMutation({
    mutationFn: (variables) => sendRequest(api, variables),
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: getQueryKey(createCompanyQuery(query).key) }),
  })
}
