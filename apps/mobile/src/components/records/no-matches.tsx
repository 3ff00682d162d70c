import type { ReactElement } from "react"

import { EmptyState } from "../ui"

type NoMatchesProps = { message: string; clearLabel: string; onClear: () => void }

export function NoMatches({ message, clearLabel, onClear }: NoMatchesProps): ReactElement {
  return (
    <EmptyState
      icon="search"
      title="No matches"
      message={message}
      action={{ label: clearLabel, variant: "outline", onPress: onClear }}
    />
  )
}
