import type { ReactElement } from "react"

import { useToday } from "../../hooks/leads/use-today"
import { Badge } from "../ui"
import { getFollowUpStyle } from "./follow-up-days"

export function FollowUpBadge({ followUpOn }: { followUpOn: string }): ReactElement {
  return <Badge {...getFollowUpStyle(followUpOn, useToday())} />
}
