import { useMutation } from "@tanstack/react-query"
import type { ReactElement } from "react"

import { getErrorMessage } from "../../api/errors"
import { AuthLayout } from "../../components/auth/auth-layout"
import { Banner, Button } from "../../components/ui"
import type { ScreenProps } from "../../navigation/types"
import { useSessionActions, useSessionState } from "../../session/hooks"

export function NoCompanyScreen({ navigation }: ScreenProps<"NoCompany">): ReactElement | null {
  const state = useSessionState()
  const { refreshProfile, signOut } = useSessionActions()
  const check = useMutation({ mutationFn: refreshProfile })
  const leave = useMutation({ mutationFn: () => signOut() })
  const error = check.error ?? leave.error
  if (state.status !== "noCompany") return null

  return (
    <AuthLayout
      title="Ask your admin for an invite"
      subtitle={`${state.user.email} is not in a company. Open the link in your invitation to join one.`}
    >
      {error && <Banner tone="destructive" title={getErrorMessage(error)} />}
      {check.isSuccess && <Banner title="You are not in a company yet" />}
      <Button
        label="Check again"
        icon="refresh-cw"
        isBusy={check.isPending}
        onPress={() => check.mutate()}
      />
      <Button
        label="Sign out"
        variant="outline"
        isBusy={leave.isPending}
        onPress={() => leave.mutate()}
      />
      <Button
        label="Delete account"
        variant="ghost"
        onPress={() => navigation.navigate("DeleteAccountWithoutCompany")}
      />
    </AuthLayout>
  )
}
