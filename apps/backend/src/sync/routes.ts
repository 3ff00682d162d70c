import { authenticateRequest, requireMember } from "../auth/authenticate"
import { runAsMember } from "../db/company-context"
import { ALL_ROLES, defineStreamingRoute } from "../http/define-route"
import { changePageSchema, changeQuerySchema } from "./schemas"
import { readChangePage } from "./service"

const MAX_WAIT_MS = 25_000

export const syncRoutes = [
  defineStreamingRoute({
    method: "get",
    path: "/sync/changes",
    summary: "List what changed since a cursor",
    roles: ALL_ROLES,
    query: changeQuerySchema,
    response: changePageSchema,
    async handle({ user, runRead }, { query, request, response, dependencies }) {
      const waitController = new AbortController()
      const timeout = setTimeout(() => waitController.abort(), MAX_WAIT_MS)
      response.once("close", () => {
        clearTimeout(timeout)
        waitController.abort()
      })

      // Subscribing before the read means that no commit can fall between the two.
      const nextChange = dependencies.changeListener.waitForChange(
        user.companyId,
        waitController.signal,
      )
      const page = await runRead((context) => readChangePage(context, query.cursor))
      if (page.cursor !== query.cursor || query.wait === "false") return page

      await nextChange
      if (waitController.signal.aborted) return page
      // The change may be this user's removal or new role.
      const currentUser = requireMember(await authenticateRequest(request, dependencies), ALL_ROLES)
      return runAsMember(dependencies.database, currentUser, (context) =>
        readChangePage(context, query.cursor),
      )
    },
  }),
]
