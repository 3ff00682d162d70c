import { QueryClient, QueryClientProvider } from "@tanstack/react-query"
import { type ReactNode, useEffect, useMemo, useState, useSyncExternalStore } from "react"

import { useServices } from "../services/context"
import { SessionContext } from "./hooks"
import { createSession } from "./session"

function createPublicQueryClient(): QueryClient {
  const options = { networkMode: "always", retry: false, gcTime: 0 } as const
  return new QueryClient({ defaultOptions: { queries: options, mutations: options } })
}

export function SessionProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices()
  const [session] = useState(() => createSession(services))
  const [publicQueryClient] = useState(createPublicQueryClient)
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

  const engine = state.status === "signedIn" ? state.engine : undefined
  return (
    <SessionContext value={context}>
      {/* The key remounts every screen, since a mounted query stays bound to its first client. */}
      <QueryClientProvider
        key={state.status === "signedIn" ? `${engine?.namespace}/${state.user.role}` : "public"}
        client={engine?.queries.queryClient ?? publicQueryClient}
      >
        {children}
      </QueryClientProvider>
    </SessionContext>
  )
}
