import { useCallback, useEffect, useSyncExternalStore } from "react"

import { useToast } from "../../components/ui"
import type { StoredValues } from "../../sync/stored-values"
import { useSyncEngine } from "./use-sync-engine"

const DRAFT_FAILURE_MESSAGE =
  "Your draft isn’t saved on this device. Free up some storage, and keep Wythe open until you’ve saved it."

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
  const { drafts } = useSyncEngine()
  const showToast = useToast()
  useEffect(
    () =>
      drafts.hasWriteFailed.subscribe(() => {
        if (drafts.hasWriteFailed.get())
          showToast({ message: DRAFT_FAILURE_MESSAGE, isError: true })
      }),
    [drafts, showToast],
  )
  return useStoredValue(drafts, name, defaultValue)
}

export function usePreference<Value>(name: string, defaultValue: Value): StoredValue<Value> {
  return useStoredValue(useSyncEngine().preferences, name, defaultValue)
}
