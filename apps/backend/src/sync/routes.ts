import { authenticateRequest, requireMember } from "../auth/authenticate"
import { ALL_ROLES, defineStreamingRoute } from "../http/define-route"
import { changePageSchema, changeQuerySchema } from "./schemas"
import { readChangePage } from "./service"
import { readSharedChangePage } from "./shared-reads"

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
      const nextPage = await readSharedChangePage(dependencies.database, user, query.cursor)
      if (!nextPage.invalidations.some(({ entityType }) => entityType === "company"))
        return nextPage

      // A change to the company may be this user's removal or new role.
      const currentUser = requireMember(await authenticateRequest(request, dependencies), ALL_ROLES)
      return readSharedChangePage(dependencies.database, currentUser, query.cursor)
    },
  }),
]
