import { useMutation } from "@tanstack/react-query"
import { useState } from "react"

import { readData } from "../../api/client"
import type { Schemas } from "../../api/types"
import { useApi } from "../sync/use-sync-engine"
import type { TextMessage } from "./use-text-mutations"

type TextPage = Pick<Schemas["LeadDetail"], "texts" | "hasEarlierTexts">

export type Thread = TextPage & {
  /** The texts whose status the change feed keeps current. */
  liveTextIds: ReadonlySet<string>
  isLoadingEarlier: boolean
  earlierError: Error | null
  loadEarlier: () => void
}

/** The lead's texts, oldest first: earlier pages, the detail's latest page, and `sentText` until that holds it. */
export function useThread(lead: Schemas["LeadDetail"], sentText: TextMessage | undefined): Thread {
  const api = useApi()
  const [loaded, setLoaded] = useState<TextPage>()
  const liveTextIds = new Set(lead.texts.map(({ id }) => id))
  const storedTexts = [
    ...(loaded?.texts ?? []).filter(({ id }) => !liveTextIds.has(id)),
    ...lead.texts,
  ]
  const isSentTextMissing = sentText && !storedTexts.some(({ id }) => id === sentText.id)

  const earlierPage = useMutation({
    async mutationFn(shownTexts: TextMessage[]) {
      const params = { path: { id: lead.id }, query: { beforeId: shownTexts[0]?.id } }
      const page = await readData(api.GET("/api/leads/{id}/texts", { params }))
      // Keeping `shownTexts` leaves no gap when a new text pushes one out of the detail's page.
      setLoaded({ ...page, texts: [...page.texts, ...shownTexts] })
    },
  })

  return {
    texts: isSentTextMissing ? [...storedTexts, sentText] : storedTexts,
    hasEarlierTexts: (loaded ?? lead).hasEarlierTexts,
    liveTextIds,
    isLoadingEarlier: earlierPage.isPending,
    earlierError: earlierPage.error,
    loadEarlier: () => earlierPage.mutate(storedTexts),
  }
}
