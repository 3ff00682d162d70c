import AsyncStorage from "@react-native-async-storage/async-storage"

import type { KeyValueStore } from "./sync-types"

export function createKeyValueStore(): KeyValueStore {
  return {
    read: (key) => AsyncStorage.getItem(key),
    // multiSet and multiRemove throw on an empty array.
    async write(entries) {
      if (entries.length > 0) await AsyncStorage.multiSet(entries)
    },
    async remove(keys) {
      if (keys.length > 0) await AsyncStorage.multiRemove(keys)
    },
    async listKeys(prefix) {
      const keys = await AsyncStorage.getAllKeys()
      return keys.filter((key) => key.startsWith(prefix))
    },
    // A phone runs one instance of the app, so no other writer exists.
    subscribe: () => () => {},
  }
}
