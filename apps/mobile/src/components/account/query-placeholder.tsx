import type { ReactElement } from "react"

import { getErrorMessage } from "../../api/errors"
import type { QueryResult } from "../../hooks/sync/use-records"
import { ErrorState, SkeletonRows } from "../ui"

type QueryPlaceholderProps = { query: QueryResult<unknown>; hasAvatar?: boolean }

/** Stands in for a query's data: its error with Retry, or else skeleton rows. */
export function QueryPlaceholder({ query, hasAvatar }: QueryPlaceholderProps): ReactElement {
  if (!query.error) return <SkeletonRows rowCount={3} hasAvatar={hasAvatar} />
  return <ErrorState message={getErrorMessage(query.error)} onRetry={() => void query.refetch()} />
}
