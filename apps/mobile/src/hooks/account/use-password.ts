import { useMutation, type UseMutationResult } from "@tanstack/react-query"
import { useRef } from "react"

import { useSessionActions } from "../../session/hooks"
import { useSignIn } from "../auth/use-sign-in"
import { useApi } from "../sync/use-sync-engine"

type PasswordChange = { currentPassword: string; newPassword: string }

export function useRequestReset(): UseMutationResult<unknown, Error, { email: string }> {
  const { publicApi } = useSessionActions()
  return useMutation({ mutationFn: (body) => publicApi.POST("/api/auth/request-reset", { body }) })
}

/** Sets the password with a reset link, and signs in with it. */
export function useResetPassword(
  token: string,
  email: string,
): UseMutationResult<void, Error, string> {
  const { publicApi } = useSessionActions()
  const signIn = useSignIn()
  // The link works once, so a retry after a failed sign-in skips it.
  const isLinkUsed = useRef(false)
  return useMutation({
    async mutationFn(password) {
      if (!isLinkUsed.current) {
        await publicApi.POST("/api/auth/reset-password", { body: { token, password } })
        isLinkUsed.current = true
      }
      await signIn.mutateAsync({ email, password })
    },
  })
}

export function useChangePassword(): UseMutationResult<unknown, Error, PasswordChange> {
  const api = useApi()
  return useMutation({ mutationFn: (body) => api.POST("/api/auth/change-password", { body }) })
}
