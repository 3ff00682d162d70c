import type { UseMutationResult } from "@tanstack/react-query"

import { useCompanyMutation } from "../company/use-company-mutation"
import { type Member, membersQuery } from "./use-members"

type MemberChanges = Pick<Member, "id"> & Partial<Pick<Member, "role" | "canSendTexts">>

export function useUpdateMember(): UseMutationResult<unknown, Error, MemberChanges> {
  return useCompanyMutation(membersQuery, (api, { id, ...body }: MemberChanges) =>
    api.PATCH("/api/members/{id}", { params: { path: { id } }, body }),
  )
}

export function useRemoveMember(): UseMutationResult<unknown, Error, string> {
  return useCompanyMutation(membersQuery, (api, id: string) =>
    api.DELETE("/api/members/{id}", { params: { path: { id } } }),
  )
}
