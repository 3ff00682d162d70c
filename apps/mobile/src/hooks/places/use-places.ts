import { keepPreviousData, useQuery } from "@tanstack/react-query"
import { MAX_ADDRESS_LENGTH } from "@wythe/domain/addresses"

import { readData } from "../../api/client"
import type { Schemas } from "../../api/types"
import { useApi, useIsOnline } from "../sync/use-sync-engine"

export type PlaceSearch = {
  /** While a search runs, these are the places of the previous text. Empty offline. */
  places: readonly Schemas["Place"][]
  isSearching: boolean
  error: Error | null
  retry: () => void
}

/** Asks the server for address suggestions on every keystroke. A newer keystroke aborts the older request. */
export function usePlaces(text: string): PlaceSearch {
  const api = useApi()
  const isOnline = useIsOnline()
  const q = text.trim()
  const isEnabled = isOnline && q.length > 0 && q.length <= MAX_ADDRESS_LENGTH
  const { data, isFetching, error, refetch } = useQuery({
    queryKey: ["places", q],
    queryFn: ({ signal }) => readData(api.GET("/api/places", { params: { query: { q } }, signal })),
    enabled: isEnabled,
    placeholderData: keepPreviousData,
  })
  return {
    places: (isEnabled && data?.items) || [],
    isSearching: isFetching,
    error: isEnabled ? error : null,
    retry: () => void refetch(),
  }
}
