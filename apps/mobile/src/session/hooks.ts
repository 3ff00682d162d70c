import type { Role } from "@wythe/domain/accounts"
import { createContext, useContext } from "react"

import type { Session, SessionState } from "./session"

/** The states in which the app renders its navigator. */
export type ReadySessionState = Exclude<SessionState, { status: "loading" | "failed" }>

type SignedInState = Extract<SessionState, { status: "signedIn" }>

export const SessionContext = createContext<{ session: Session; state: ReadySessionState } | null>(
  null,
)

function useSessionContext(): { session: Session; state: ReadySessionState } {
  const context = useContext(SessionContext)
  if (!context) throw new Error("Session hooks require a SessionProvider")
  return context
}

export function useSessionState(): ReadySessionState {
  return useSessionContext().state
}

export function useSessionActions(): Pick<
  Session,
  "publicApi" | "signIn" | "signOut" | "deleteAccount" | "refreshProfile"
> {
  return useSessionContext().session
}

export function useSession(): SignedInState {
  const state = useSessionState()
  if (state.status !== "signedIn") {
    throw new Error(`useSession requires status "signedIn"; status is "${state.status}"`)
  }
  return state
}

export function useRole(): Role {
  return useSession().user.role
}
