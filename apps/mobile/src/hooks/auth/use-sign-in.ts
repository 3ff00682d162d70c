import { useMutation, type UseMutationResult } from "@tanstack/react-query"

import { readData } from "../../api/client"
import { useSessionActions } from "../../session/hooks"

type SignInRequest = { email: string; password: string }

export function useSignIn(): UseMutationResult<void, Error, SignInRequest> {
  const { publicApi, signIn } = useSessionActions()
  return useMutation({
    async mutationFn(body) {
      const { token } = await readData(publicApi.POST("/api/auth/sign-in", { body }))
      await signIn(token)
    },
  })
}
