import { useMutation, type UseMutationResult } from "@tanstack/react-query"

import { readData } from "../../api/client"
import { useServices } from "../../services/context"
import { useApi } from "../sync/use-sync-engine"

/** Sends a report's PDF to the share sheet, or downloads it on the web. Takes the report's id. */
export function useSharePdf(): UseMutationResult<void, Error, string> {
  const api = useApi()
  const { sharing, serverUrl } = useServices()
  return useMutation({
    async mutationFn(id) {
      const { url, fileName } = await readData(
        api.GET("/api/reports/{id}/pdf-url", { params: { path: { id } } }),
      )
      await sharing.shareRemoteFile({
        url: new URL(url, serverUrl).href,
        fileName,
        mimeType: "application/pdf",
      })
    },
  })
}
