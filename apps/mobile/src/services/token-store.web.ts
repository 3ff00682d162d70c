import type { TokenStore } from "./sync-types"

const TOKEN_KEY = "wythe.token"

export const tokenStore: TokenStore = {
  read: async () => localStorage.getItem(TOKEN_KEY),
  write: async (token) => localStorage.setItem(TOKEN_KEY, token),
  remove: async () => localStorage.removeItem(TOKEN_KEY),
}
