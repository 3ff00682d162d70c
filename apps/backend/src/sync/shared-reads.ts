import { type Member, runAsMember } from "../db/company-context"
import type { Database } from "../db/database"
import type { ChangePage } from "./schemas"
import { readChangePage } from "./service"

const runningReads = new Map<string, Promise<ChangePage>>()

/** One change wakes every device of a company. Those that may see the same page share one read of it. */
export function readSharedChangePage(
  database: Database,
  user: Member,
  cursor: string | undefined,
): Promise<ChangePage> {
  const audience = user.role === "reviewer" ? user.id : user.role
  const key = `${user.companyId} ${audience} ${cursor}`
  const read =
    runningReads.get(key) ??
    runAsMember(database, user, (context) => readChangePage(context, cursor)).finally(() =>
      runningReads.delete(key),
    )
  runningReads.set(key, read)
  return read
}
