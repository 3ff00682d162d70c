import type { Role } from "@wythe/domain/accounts"
import { subMinutes } from "date-fns"

import { type MemberContext, runAsMember } from "../../src/db/company-context"
import type { Dependencies } from "../../src/dependencies"
import type { Login } from "./logins"

export const HOUR = 60
export const DAY = 24 * HOUR

export type SeedContext = {
  dependencies: Dependencies
  companyId: string
  logins: Record<Role, Login>
}

/** Runs `work` as the member with `role`, as if it had happened `minutesAgo`. */
export function runInPast<Result>(
  seed: SeedContext,
  role: Role,
  minutesAgo: number,
  work: (context: MemberContext) => Promise<Result>,
): Promise<Result> {
  const occurredAt = subMinutes(Date.now(), minutesAgo).toISOString()
  return runAsMember(seed.dependencies.database, seed.logins[role].member, (context) =>
    work({ ...context, occurredAt }),
  )
}
