import { zodResolver } from "@hookform/resolvers/zod"
import { resetRequestSchema } from "@wythe/domain/accounts"
import type { ReactElement } from "react"
import { useForm } from "react-hook-form"

import { getErrorMessage } from "../../api/errors"
import { AuthLayout } from "../../components/auth/auth-layout"
import { Banner, Button, FormTextField } from "../../components/ui"
import { useLeaveToHome } from "../../hooks/account/use-leave-to-home"
import { useRequestReset } from "../../hooks/account/use-password"
import type { ScreenProps } from "../../navigation/types"

export function ForgotPasswordScreen({
  route,
  navigation,
}: ScreenProps<"ForgotPassword">): ReactElement {
  const request = useRequestReset()
  const leaveToHome = useLeaveToHome()
  const leave = navigation.canGoBack()
    ? { label: "Back", onPress: () => navigation.goBack() }
    : leaveToHome
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(resetRequestSchema),
    defaultValues: { email: route.params?.email ?? "" },
  })

  function submitForm(): void {
    if (!request.isPending) void handleSubmit((values) => request.mutate(values))()
  }

  if (request.isSuccess) {
    return (
      <AuthLayout
        title="Check your email"
        subtitle={`If ${request.variables.email} has a Wythe account, a reset link is on its way. It works for one hour.`}
      >
        <Button {...leave} />
        <Button label="No email? Try again" variant="ghost" onPress={() => request.reset()} />
      </AuthLayout>
    )
  }

  return (
    <AuthLayout title="Reset your password" subtitle="We’ll email you a link to choose a new one.">
      <FormTextField
        control={control}
        name="email"
        label="Email"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      {request.error && <Banner tone="destructive" title={getErrorMessage(request.error)} />}
      <Button
        label="Send reset link"
        isBusy={request.isPending}
        onPress={submitForm}
        className="mt-2"
      />
      <Button {...leave} variant="ghost" />
    </AuthLayout>
  )
}
