import { ADMIN_ROLES, defineRoute } from "../http/define-route"
import { companyChangesSchema, companySchema } from "./schemas"
import { updateCompany } from "./service"

export const companyRoutes = [
  defineRoute({
    method: "patch",
    path: "/company",
    summary: "Change the company's details",
    roles: ADMIN_ROLES,
    body: companyChangesSchema,
    response: companySchema,
    handle: (context, { body }) => updateCompany(context, body),
  }),
]
