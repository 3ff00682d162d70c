import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from "expo-secure-store"

import type { TokenStore } from "./sync-types"

const TOKEN_KEY = "wythe.token"
// iOS may launch the app on a locked phone, to finish a background upload.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

export const tokenStore: TokenStore = {
  read: () => getItemAsync(TOKEN_KEY, OPTIONS),
  write: (token) => setItemAsync(TOKEN_KEY, token, OPTIONS),
  remove: () => deleteItemAsync(TOKEN_KEY, OPTIONS),
}
