import { useCallback, useSyncExternalStore } from "react"

import type { StoredValues } from "../../sync/stored-values"
import { useSyncEngine } from "./use-sync-engine"

type StoredValue<Value> = [value: Value, setValue: (value: Value) => void, clearValue: () => void]

function useStoredValue<Value>(
  values: StoredValues,
  name: string,
  defaultValue: Value,
): StoredValue<Value> {
  const value = useSyncExternalStore(values.subscribe, () => values.get(name) as Value | undefined)
  const setValue = useCallback((nextValue: Value) => values.set(name, nextValue), [values, name])
  const clearValue = useCallback(() => values.set(name, undefined), [values, name])
  return [value === undefined ? defaultValue : value, setValue, clearValue]
}

/** Form input that survives leaving the screen and restarting the app. Clear it after saving. */
export function useDraft<Value>(name: string, defaultValue: Value): StoredValue<Value> {
  return useStoredValue(useSyncEngine().drafts, name, defaultValue)
}

export function usePreference<Value>(name: string, defaultValue: Value): StoredValue<Value> {
  return useStoredValue(useSyncEngine().preferences, name, defaultValue)
}
