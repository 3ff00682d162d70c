import type { UseMutationResult } from "@tanstack/react-query"
import type { Invitee } from "@wythe/domain/accounts"

import { readData } from "../../api/client"
import type { Schemas } from "../../api/types"
import { defineCompanyQuery } from "../../sync/entities/define"
import { useCompanyMutation } from "../company/use-company-mutation"
import { type QueryResult, useCompanyQuery } from "../sync/use-records"

export type OpenInvitation = Schemas["Invitation"]
export type SentInvitation = Schemas["SentInvitation"]

const invitationsQuery = defineCompanyQuery({
  name: "invitations",
  fetch: async (api) => (await readData(api.GET("/api/invitations"))).items,
})

export function useInvitations(): QueryResult<OpenInvitation[]> {
  return useCompanyQuery(invitationsQuery)
}

export function useSendInvitation(): UseMutationResult<SentInvitation, Error, Invitee> {
  return useCompanyMutation(invitationsQuery, (api, body: Invitee) =>
    readData(api.POST("/api/invitations", { body })),
  )
}

export function useResendInvitation(): UseMutationResult<SentInvitation, Error, string> {
  return useCompanyMutation(invitationsQuery, (api, id: string) =>
    readData(api.POST("/api/invitations/{id}/resend", { params: { path: { id } } })),
  )
}

export function useRevokeInvitation(): UseMutationResult<unknown, Error, string> {
  return useCompanyMutation(invitationsQuery, (api, id: string) =>
    api.DELETE("/api/invitations/{id}", { params: { path: { id } } }),
  )
}
