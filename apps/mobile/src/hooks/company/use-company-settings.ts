import { useMutation, type UseMutationResult } from "@tanstack/react-query"
import type { CompanyDetails } from "@wythe/domain/companies"

import { readData } from "../../api/client"
import { useServices } from "../../services/context"
import { createId } from "../../services/ids"
import type { PickedFile } from "../../services/picked-file"
import { useSession, useSessionActions } from "../../session/hooks"
import { useApi, useSyncEngine } from "../sync/use-sync-engine"

/** A write that stays pending until the session's company shows its result. */
function useProfileMutation<Variables>(
  sendRequest: (variables: Variables) => Promise<unknown>,
): UseMutationResult<void, Error, Variables> {
  const { refreshProfile } = useSessionActions()
  return useMutation({
    async mutationFn(variables) {
      await sendRequest(variables)
      await refreshProfile()
    },
  })
}

export function useUpdateCompany(): UseMutationResult<void, Error, Partial<CompanyDetails>> {
  const api = useApi()
  return useProfileMutation((body) => api.PATCH("/api/company", { body }))
}

export function useUploadLogo(): UseMutationResult<void, Error, PickedFile> {
  const { company } = useSession()
  const { uploadFile } = useSyncEngine()
  return useProfileMutation((file) =>
    uploadFile({
      path: "/api/attachments",
      fields: { id: createId(), ownerType: "company", ownerId: company.id },
      file,
    }),
  )
}

export function useRemoveLogo(): UseMutationResult<void, Error, string> {
  const api = useApi()
  return useProfileMutation((id) =>
    api.DELETE("/api/attachments/{id}", { params: { path: { id } } }),
  )
}

export function useDownloadExport(): UseMutationResult<void, Error, void> {
  const api = useApi()
  const { browser, serverUrl } = useServices()
  return useMutation({
    async mutationFn() {
      const { url } = await readData(api.GET("/api/export/url"))
      await browser.openDownload(serverUrl + url)
    },
  })
}
