import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query"

import { readData } from "../../api/client"
import { useServices } from "../../services/context"
import { useSyncState } from "../sync/use-outbox"
import { useApi, useIsOnline, useSyncEngine } from "../sync/use-sync-engine"
import type { Attachment } from "./use-lead-attachments"

type AttachmentFile = {
  /** Why the file can be neither opened nor shared now. */
  unavailableReason: string | undefined
  openFile: UseMutationResult<void, Error, void>
  shareFile: UseMutationResult<void, Error, void>
}

function useSignedUrl(id: string): () => Promise<string> {
  const api = useApi()
  const { serverUrl } = useServices()
  return async () => {
    const { url } = await readData(
      api.GET("/api/attachments/{id}/url", { params: { path: { id } } }),
    )
    return serverUrl + url
  }
}

export function useAttachmentFile({ id, fileName, mimeType }: Attachment): AttachmentFile {
  const { browser, sharing } = useServices()
  const fetchSignedUrl = useSignedUrl(id)
  const isOnline = useIsOnline()
  const isUploaded = useSyncState(id).status === "synced"
  const offlineReason = isOnline ? undefined : "Needs connection"
  return {
    unavailableReason: offlineReason ?? (isUploaded ? undefined : "Not uploaded yet"),
    openFile: useMutation({ mutationFn: async () => browser.openDownload(await fetchSignedUrl()) }),
    shareFile: useMutation({
      mutationFn: async () =>
        sharing.shareRemoteFile({ url: await fetchSignedUrl(), fileName, mimeType }),
    }),
  }
}

/** The queued file while there is one, so that it plays offline, or else a signed URL. */
export function useAudioUri(id: string): UseQueryResult<string> {
  const { outbox } = useSyncEngine()
  const { outboxFileStore } = useServices()
  const fetchSignedUrl = useSignedUrl(id)
  return useQuery({
    queryKey: ["audioUri", id],
    async queryFn() {
      const upload = outbox.operations
        .get()
        .find(({ subjectId, status }) => subjectId === id && status !== "acknowledged")
      const queuedUri = upload?.file && (await outboxFileStore.getUri(upload.file.path))
      return queuedUri ?? fetchSignedUrl()
    },
    // A new URI would restart playback, and a kept one would expire.
    staleTime: Infinity,
    gcTime: 0,
  })
}
