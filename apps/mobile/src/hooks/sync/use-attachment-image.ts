import { useQuery } from "@tanstack/react-query"
import { useSyncExternalStore } from "react"

import type { ImageVariant } from "../../sync/cache/images"
import { useIsOnline, useSyncEngine } from "./use-sync-engine"

export type AttachmentImage = { uri: string | undefined; error: Error | null; retry: () => void }

export function useAttachmentImage(attachmentId: string, variant: ImageVariant): AttachmentImage {
  const { images, outbox } = useSyncEngine()
  const isOnline = useIsOnline()
  const isQueued = useSyncExternalStore(outbox.operations.subscribe, () =>
    outbox.operations.get().some(({ subjectId, file }) => file && subjectId === attachmentId),
  )
  const { data, error, refetch } = useQuery({
    // The queued file is deleted after its upload, and a connection may replace a fallback variant.
    queryKey: ["attachmentImage", attachmentId, variant, isQueued, isOnline],
    queryFn: () => images.getUri(attachmentId, variant),
    placeholderData: (previousUri, previousQuery) =>
      previousQuery?.queryKey[1] === attachmentId ? previousUri : undefined,
  })
  return { uri: data, error, retry: () => void refetch() }
}
