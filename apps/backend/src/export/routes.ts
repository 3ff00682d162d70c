import { addMinutes } from "date-fns"
import { z } from "zod"

import { runInCompany } from "../db/company-context"
import { ApiError } from "../errors/api-error"
import { ADMIN_ROLES, definePublicRoute, defineRoute } from "../http/define-route"
import { signedQuerySchema, signUrl, verifySignedUrl } from "../storage/signed-urls"
import { listMembers } from "../team/service"
import { writeCompanyArchive } from "./archive"

const LINK_LIFETIME_MINUTES = 5

function getExportPath(userId: string): string {
  return `/api/files/exports/${userId}`
}

export const exportRoutes = [
  defineRoute({
    method: "get",
    path: "/export/url",
    summary:
      "Get a signed, root-relative URL of the company's export that is valid for five minutes",
    roles: ADMIN_ROLES,
    response: z.object({ url: z.string() }),
    async handle({ user, companyId }, { dependencies }) {
      const expiresAt = addMinutes(Date.now(), LINK_LIFETIME_MINUTES)
      return { url: signUrl(dependencies.config, getExportPath(user.id), companyId, expiresAt) }
    },
  }),
  definePublicRoute({
    method: "get",
    path: "/files/exports/:userId",
    summary: "Download the company's export by its signed URL",
    params: z.object({ userId: z.string() }),
    query: signedQuerySchema,
    response: z.void(),
    responseMediaType: "application/zip",
    async handle({ params: { userId }, query, response, dependencies }) {
      const companyId = verifySignedUrl(dependencies.config, getExportPath(userId), query)
      const members = await runInCompany(dependencies.database, companyId, listMembers)
      if (!members.some(({ id, role }) => id === userId && role === "admin")) {
        throw new ApiError("forbidden")
      }
      response.attachment(`wythe-export-${new Date().toISOString().slice(0, 10)}.zip`)
      await writeCompanyArchive(dependencies, companyId, response)
    },
  }),
]
