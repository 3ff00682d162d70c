import { sql } from "drizzle-orm"
import { z } from "zod"

import { definePublicRoute } from "./define-route"

export const healthRoute = definePublicRoute({
  method: "get",
  path: "/health",
  summary: "Check that the server and its database answer",
  response: z.object({ status: z.literal("ok") }),
  async handle({ dependencies }) {
    await dependencies.database.execute(sql`select 1`)
    return { status: "ok" as const }
  },
})
