import { zodResolver } from "@hookform/resolvers/zod"
import { newPasswordSchema } from "@wythe/domain/accounts"
import type { ReactElement } from "react"
import { useForm } from "react-hook-form"
import { z } from "zod"

import { getErrorMessage, hasErrorCode } from "../../api/errors"
import { OpenInAppButton } from "../../components/account/open-in-app-button"
import { NEW_PASSWORD_PROPS } from "../../components/account/password-fields"
import { AuthLayout } from "../../components/auth/auth-layout"
import { Banner, Button, FormTextField } from "../../components/ui"
import { useLeaveToHome } from "../../hooks/account/use-leave-to-home"
import { useResetPassword } from "../../hooks/account/use-password"
import { useAppNavigation } from "../../navigation/hooks"
import type { ScreenProps } from "../../navigation/types"
import { useSessionState } from "../../session/hooks"

const formSchema = z.object({ password: newPasswordSchema })

export function ResetPasswordScreen({ route }: ScreenProps<"ResetPassword">): ReactElement {
  const { token = "", email = "" } = route.params ?? {}
  // A second link can open while this screen shows the failure of the first.
  return <ResetPasswordForm key={token} token={token} email={email} />
}

function ResetPasswordForm({ token, email }: { token: string; email: string }): ReactElement {
  const navigation = useAppNavigation()
  const { status } = useSessionState()
  const reset = useResetPassword(token, email)
  const leaveToHome = useLeaveToHome()
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { password: "" },
  })

  function submitForm(): void {
    if (reset.isPending) return
    // The navigator closes this screen by itself only when the session status changes.
    const onSuccess = status === "signedOut" ? undefined : leaveToHome.onPress
    void handleSubmit(({ password }) => reset.mutate(password, { onSuccess }))()
  }

  if (!token || !email || hasErrorCode(reset.error, "reset_link_invalid")) {
    return (
      <AuthLayout title="This link can’t be used" subtitle="A reset link works once, for one hour.">
        <Button
          label="Get a new link"
          onPress={() => navigation.replace("ForgotPassword", { email })}
        />
        <Button {...leaveToHome} variant="ghost" />
      </AuthLayout>
    )
  }

  return (
    <AuthLayout title="Choose a new password" subtitle={email}>
      <FormTextField
        control={control}
        name="password"
        label="New password"
        {...NEW_PASSWORD_PROPS}
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      {reset.error && <Banner tone="destructive" title={getErrorMessage(reset.error)} />}
      <Button
        label="Save and sign in"
        isBusy={reset.isPending}
        onPress={submitForm}
        className="mt-2"
      />
      <OpenInAppButton path="reset-password" params={{ token, email }} />
      <Button {...leaveToHome} variant="ghost" />
    </AuthLayout>
  )
}
