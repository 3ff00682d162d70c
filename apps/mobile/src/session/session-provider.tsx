import { QueryClientProvider } from "@tanstack/react-query"
import { type ReactNode, useEffect, useMemo, useState, useSyncExternalStore } from "react"

import { useServices } from "../services/context"
import { SessionContext } from "./hooks"
import { createSession } from "./session"

export function SessionProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices()
  const [session] = useState(() => createSession(services))
  const state = useSyncExternalStore(session.state.subscribe, session.state.get)
  const context = useMemo(
    () => (state.status === "loading" || state.status === "failed" ? null : { session, state }),
    [session, state],
  )

  useEffect(() => {
    void session.restore()
    return session.stop
  }, [session])

  if (state.status === "failed") throw state.error
  if (!context) return null

  return (
    <SessionContext value={context}>
      <QueryClientProvider client={session.queryClient}>{children}</QueryClientProvider>
    </SessionContext>
  )
}
