import { userSchema } from "../auth/schemas"
import { ADMIN_ROLES, defineRoute, FIELD_ROLES } from "../http/define-route"
import { emptySchema, idParamsSchema } from "../http/schemas"
import { memberChangesSchema, memberListSchema } from "./schemas"
import { listMembers, removeMember, updateMember } from "./service"

export const teamRoutes = [
  defineRoute({
    method: "get",
    path: "/members",
    summary: "List the company's members",
    roles: FIELD_ROLES,
    response: memberListSchema,
    handle: async (context) => ({ items: await listMembers(context) }),
  }),
  defineRoute({
    method: "patch",
    path: "/members/:id",
    summary: "Change a member's role or texting permission",
    roles: ADMIN_ROLES,
    params: idParamsSchema,
    body: memberChangesSchema,
    response: userSchema,
    handle: (context, { params, body }) => updateMember(context, params.id, body),
  }),
  defineRoute({
    method: "delete",
    path: "/members/:id",
    summary: "Remove a member from the company",
    roles: ADMIN_ROLES,
    params: idParamsSchema,
    response: emptySchema,
    async handle(context, { params }) {
      await removeMember(context, params.id)
      return {}
    },
  }),
]
