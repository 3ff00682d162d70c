import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query"
import { useRef } from "react"

import { readData } from "../../api/client"
import type { Schemas } from "../../api/types"
import { useSessionActions } from "../../session/hooks"

export type Invitation = Schemas["InvitationPreview"]

type Acceptance = { name?: string; password: string }

export function useInvitation(token: string): UseQueryResult<Invitation> {
  const { publicApi } = useSessionActions()
  return useQuery({
    queryKey: ["invitation", token],
    queryFn: () => readData(publicApi.POST("/api/invitations/preview", { body: { token } })),
  })
}

export function useAcceptInvitation(token: string): UseMutationResult<void, Error, Acceptance> {
  const { publicApi, signIn } = useSessionActions()
  // An invitation works once, so a retry after a failed signIn reuses the session that it gave.
  const acceptedSession = useRef<{ token: string }>(undefined)
  return useMutation({
    async mutationFn(acceptance) {
      if (!acceptedSession.current) {
        const body = { token, ...acceptance }
        acceptedSession.current = await readData(
          publicApi.POST("/api/invitations/accept", { body }),
        )
      }
      await signIn(acceptedSession.current.token)
    },
  })
}
