import { type QueryClient, replaceEqualDeep } from "@tanstack/query-core"

import { createApiClient, readData } from "../api/client"
import { ApiError } from "../api/errors"
import type { ApiClient, Me } from "../api/types"
import type { SyncServices } from "../services/sync-types"
import { removeCachedData, removeUnsentData } from "../sync/account-data"
import { createQueryClient } from "../sync/cache/queries"
import { startSyncEngine, type SyncEngine, type SyncEngineOptions } from "../sync/engine"
import { createStore, type ReadonlyStore } from "../sync/store"
import { createCredentialStore, type Credentials } from "./credentials"

export type Company = NonNullable<Me["company"]>

export type SessionState =
  | { status: "loading" }
  | { status: "failed"; error: unknown }
  /** `expiredEmail` is set when the server, not the user, ended the session. */
  | { status: "signedOut"; expiredEmail?: string }
  | { status: "noCompany"; user: Me["user"] }
  | { status: "signedIn"; user: Me["user"]; company: Company; engine: SyncEngine }

export type Session = {
  state: ReadonlyStore<SessionState>
  /** A client that sends no token. */
  publicApi: ApiClient
  queryClient: QueryClient
  /** Opens the stored session, without waiting for the network. */
  restore: () => Promise<void>
  /** Starts a session with the token from a sign-in or an accepted invitation. */
  signIn: (token: string) => Promise<void>
  refreshProfile: () => Promise<void>
  signOut: (options?: { discardsUnsent: boolean }) => Promise<void>
  /** Deletes the account on the server, and then everything of it on this device. */
  deleteAccount: (confirmation: { password: string; companyName?: string }) => Promise<void>
  stop: () => void
}

export function createSession(
  services: SyncServices,
  definitions?: SyncEngineOptions["definitions"],
): Session {
  const { serverUrl } = services
  const credentialStore = createCredentialStore(services)
  const state = createStore<SessionState>({ status: "loading" })
  const queryClient = createQueryClient()
  let credentials: Credentials | null = null
  let engine: SyncEngine | null = null
  let unsubscribeFromTabs = (): void => {}
  let lastTransition: Promise<unknown> = Promise.resolve()

  /** Runs changes of session one at a time, so that two engines never run together. */
  function runTransition(transition: () => Promise<void>): Promise<void> {
    const result = lastTransition.then(transition, transition)
    lastTransition = result
    return result
  }

  function createTokenClient(token: string): ApiClient {
    return createApiClient({ serverUrl, headers: { Authorization: `Bearer ${token}` } })
  }

  function fetchProfile(token: string): Promise<Me> {
    return readData(createTokenClient(token).GET("/api/me"))
  }

  function logError(error: unknown): void {
    if (!(error instanceof ApiError)) console.error(error)
  }

  function stopEngine(): void {
    engine?.stop()
    engine = null
  }

  function closeSession(expiredEmail?: string): void {
    stopEngine()
    credentials = null
    state.set({ status: "signedOut", expiredEmail })
  }

  function handleProblem(token: string, error: unknown): void {
    if (!(error instanceof ApiError)) return
    if (error.status === 401) expireToken(token).catch(logError)
    if (error.code === "no_company") refreshProfile().catch(logError)
  }

  async function applyCredentials(nextCredentials: Credentials): Promise<void> {
    const { token, me } = nextCredentials
    const { user, company } = me
    const isSameAccess =
      token === credentials?.token &&
      user.id === credentials.me.user.id &&
      company?.id === credentials.me.company?.id &&
      user.role === credentials.me.user.role
    if (!isSameAccess) stopEngine()
    credentials = nextCredentials
    if (!company) return state.set({ status: "noCompany", user })

    engine ??= await startSyncEngine({
      services,
      token,
      queryClient,
      definitions,
      account: { userId: user.id, userName: user.name, companyId: company.id, role: user.role },
      onProblem: (error) => handleProblem(token, error),
      onCompanyChange: () => void refreshProfile().catch(logError),
    })
    state.set({ status: "signedIn", user, company, engine })
  }

  function expireToken(token: string): Promise<void> {
    return runTransition(async () => {
      if (token !== credentials?.token) return
      closeSession(credentials.me.user.email)
      await credentialStore.remove(token)
    })
  }

  async function refreshProfile(): Promise<void> {
    if (!credentials) return
    const { token } = credentials
    const fetchedMe = await fetchProfile(token).catch(async (error: unknown) => {
      if (error instanceof ApiError && error.status === 401) await expireToken(token)
      throw error
    })
    await runTransition(async () => {
      if (token !== credentials?.token) return
      const me = replaceEqualDeep(credentials.me, fetchedMe)
      if (me === credentials.me) return
      const previousNamespace = engine?.namespace
      await applyCredentials({ token, me })
      await credentialStore.updateProfile({ token, me })
      // A removed member keeps the outbox, and none of the company's data.
      if (previousNamespace && previousNamespace !== engine?.namespace)
        await removeCachedData(services, previousNamespace)
    })
  }

  async function endSession(discardsUnsent: boolean): Promise<void> {
    if (!credentials) return
    const { token } = credentials
    const namespace = engine?.namespace
    await credentialStore.remove(token)
    closeSession()
    // Signing out must work offline. A token that is not revoked here expires unused.
    createTokenClient(token).POST("/api/auth/sign-out").catch(logError)
    if (namespace) await removeCachedData(services, namespace)
    if (namespace && discardsUnsent) await removeUnsentData(services, namespace)
  }

  async function restoreCredentials(): Promise<void> {
    const { token, me: storedMe } = await credentialStore.read()
    // The iOS keychain keeps a token through a reinstall, which removes the profile.
    const me = token && (storedMe ?? (await fetchProfile(token).catch(logError)))
    if (!token || !me) return state.set({ status: "signedOut" })
    if (!storedMe) await credentialStore.updateProfile({ token, me })
    await applyCredentials({ token, me })
    if (storedMe) refreshProfile().catch(logError)
  }

  /** Follows a sign-in or sign-out in another browser tab. */
  async function followStoredToken(): Promise<void> {
    const { token } = await credentialStore.read()
    if (token === (credentials?.token ?? null)) return
    closeSession()
    await restoreCredentials()
  }

  return {
    state,
    publicApi: createApiClient({ serverUrl }),
    queryClient,
    refreshProfile,

    async restore() {
      unsubscribeFromTabs = credentialStore.subscribe(
        () => void runTransition(followStoredToken).catch(logError),
      )
      await runTransition(restoreCredentials).catch((error: unknown) =>
        state.set({ status: "failed", error }),
      )
    },

    async signIn(token) {
      const me = await fetchProfile(token)
      await runTransition(async () => {
        await endSession(false)
        await credentialStore.write({ token, me })
        await applyCredentials({ token, me })
      })
    },

    signOut: (options) => runTransition(() => endSession(options?.discardsUnsent ?? false)),

    // As a transition, it finishes before the 401 that the deletion causes is handled.
    deleteAccount: (body) =>
      runTransition(async () => {
        if (!credentials) return
        await createTokenClient(credentials.token).POST("/api/auth/delete-account", { body })
        await endSession(true)
      }),

    stop() {
      unsubscribeFromTabs()
      void runTransition(async () => {
        stopEngine()
        credentials = null
      })
    },
  }
}
