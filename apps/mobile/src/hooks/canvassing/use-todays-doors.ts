import { startOfToday } from "date-fns"
import { useMemo } from "react"

import type { Schemas } from "../../api/types"
import { useSession } from "../../session/hooks"
import { useSummaries } from "../sync/use-records"

/** The properties whose last visit is the signed-in user's and is from today, newest first. */
export function useTodaysDoors(): Schemas["PropertySummary"][] {
  const { user } = useSession()
  const properties = useSummaries("property")
  return useMemo(() => {
    const dayStart = startOfToday().toISOString()
    return properties.filter(
      ({ lastVisitBy, lastVisitAt }) => lastVisitBy === user.id && (lastVisitAt ?? "") >= dayStart,
    )
  }, [properties, user.id])
}
