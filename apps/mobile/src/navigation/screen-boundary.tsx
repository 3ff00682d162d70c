import type { ReactElement, ReactNode } from "react"
import { ErrorBoundary, type FallbackProps } from "react-error-boundary"

import { ErrorState, ScrollScreen } from "../components/ui"

function ScreenError({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <ScrollScreen title="Wythe">
      <ErrorState
        title="This screen ran into a problem"
        message="Everything you saved is safe. Try again, or go back."
        onRetry={resetErrorBoundary}
      />
    </ScrollScreen>
  )
}

/** Confines a render error to one screen, so that navigation and sync keep running. */
export function ScreenBoundary({ children }: { children: ReactNode }): ReactElement {
  return <ErrorBoundary FallbackComponent={ScreenError}>{children}</ErrorBoundary>
}
