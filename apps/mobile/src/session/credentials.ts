import type { Me } from "../api/types"
import type { SyncServices } from "../services/sync-types"
import { getServerNamespace } from "../sync/account"

export type Credentials = { token: string; me: Me }

export type CredentialStore = {
  read: () => Promise<{ token: string | null; me: Me | null }>
  write: (credentials: Credentials) => Promise<void>
  /** These two do nothing if a later sign-in, perhaps in another tab, has replaced `token`. */
  updateProfile: (credentials: Credentials) => Promise<void>
  remove: (token: string) => Promise<void>
  /** Reports a change made by another browser tab. */
  subscribe: (listener: () => void) => () => void
}

/** Stores the token with the profile that it belongs to, so that the app opens offline. */
export function createCredentialStore({
  serverUrl,
  tokenStore,
  keyValueStore,
  locks,
}: SyncServices): CredentialStore {
  const profileKey = `${getServerNamespace(serverUrl)}/profile`
  const writeProfile = (me: Me): Promise<void> =>
    keyValueStore.write([[profileKey, JSON.stringify(me)]])

  return {
    subscribe: (listener) =>
      keyValueStore.subscribe((keys) => {
        if (keys.includes(profileKey)) listener()
      }),
    read: () =>
      locks.runExclusive(profileKey, async () => {
        const [token, profile] = await Promise.all([
          tokenStore.read(),
          keyValueStore.read(profileKey),
        ])
        return { token, me: profile === null ? null : JSON.parse(profile) }
      }),
    write: ({ token, me }) =>
      locks.runExclusive(profileKey, async () => {
        // In this order, an interruption never pairs one user's token with another's profile.
        await tokenStore.remove()
        await writeProfile(me)
        await tokenStore.write(token)
      }),
    updateProfile: ({ token, me }) =>
      locks.runExclusive(profileKey, async () => {
        if ((await tokenStore.read()) === token) await writeProfile(me)
      }),
    remove: (token) =>
      locks.runExclusive(profileKey, async () => {
        if ((await tokenStore.read()) !== token) return
        await tokenStore.remove()
        await keyValueStore.remove([profileKey])
      }),
  }
}
