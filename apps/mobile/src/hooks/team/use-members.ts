import { readData } from "../../api/client"
import type { Schemas } from "../../api/types"
import { defineCompanyQuery } from "../../sync/entities/define"
import { type QueryResult, useCompanyQuery } from "../sync/use-records"

export type Member = Schemas["User"]

export const membersQuery = defineCompanyQuery({
  name: "members",
  fetch: async (api) => (await readData(api.GET("/api/members"))).items,
})

/** The company's members by name, also offline. Reviewers may not read them. */
export function useMembers(): QueryResult<Member[]> {
  return useCompanyQuery(membersQuery)
}

export function isOnlyAdmin(member: Member, members: Member[]): boolean {
  const hasOtherAdmin = members.some(({ id, role }) => role === "admin" && id !== member.id)
  return member.role === "admin" && !hasOtherAdmin
}
