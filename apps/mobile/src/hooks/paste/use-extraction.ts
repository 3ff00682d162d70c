import { useMutation, type UseMutationResult } from "@tanstack/react-query"
import type { ReviewFields } from "@wythe/domain/extraction"
import { formatPhoneNumber } from "@wythe/domain/phone"

import { readData } from "../../api/client"
import { useApi } from "../sync/use-sync-engine"

/** Sends a conversation's text to the server, and resolves to the review form's values. */
export function useExtraction(): UseMutationResult<ReviewFields, Error, string> {
  const api = useApi()
  return useMutation({
    async mutationFn(text) {
      const extraction = await readData(api.POST("/api/extract", { body: { text } }))
      return {
        name: extraction.name ?? "",
        phone: extraction.phoneE164 ? formatPhoneNumber(extraction.phoneE164) : "",
        email: extraction.email ?? "",
        address: extraction.address ?? "",
        workRequest: extraction.workRequest ?? "",
        notes: extraction.notes ?? "",
      }
    },
  })
}
