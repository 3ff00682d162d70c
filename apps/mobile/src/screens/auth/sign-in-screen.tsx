import { zodResolver } from "@hookform/resolvers/zod"
import { signInSchema } from "@wythe/domain/accounts"
import type { ReactElement } from "react"
import { useForm } from "react-hook-form"

import { getErrorMessage, isConnectionError } from "../../api/errors"
import { CURRENT_PASSWORD_PROPS } from "../../components/account/password-fields"
import { AuthLayout } from "../../components/auth/auth-layout"
import { Banner, Button, FormTextField, Text } from "../../components/ui"
import { useSignIn } from "../../hooks/auth/use-sign-in"
import type { ScreenProps } from "../../navigation/types"
import { useSessionState } from "../../session/hooks"

export function SignInScreen({ navigation }: ScreenProps<"SignIn">): ReactElement {
  const state = useSessionState()
  const expiredEmail = state.status === "signedOut" ? state.expiredEmail : undefined
  const signIn = useSignIn()
  const { control, getValues, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: expiredEmail ?? "", password: "" },
  })

  function submitForm(): void {
    if (!signIn.isPending) void handleSubmit((values) => signIn.mutate(values))()
  }

  return (
    <AuthLayout title="Wythe" subtitle="The field workspace for masons">
      {expiredEmail !== undefined && !signIn.error && (
        <Banner
          tone="info"
          title="You were signed out"
          message="Sign in again. Anything you had not sent is still on this device."
        />
      )}
      <FormTextField
        control={control}
        name="email"
        label="Email"
        inputMode="email"
        autoComplete="email"
        textContentType="username"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("password")}
      />
      <FormTextField
        control={control}
        name="password"
        label="Password"
        {...CURRENT_PASSWORD_PROPS}
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      {signIn.error && <Banner tone="destructive" title={getErrorMessage(signIn.error)} />}
      <Button
        label={isConnectionError(signIn.error) ? "Retry" : "Sign in"}
        isBusy={signIn.isPending}
        onPress={submitForm}
        className="mt-2"
      />
      <Button
        label="Forgot password?"
        variant="ghost"
        size="compact"
        onPress={() => navigation.navigate("ForgotPassword", { email: getValues("email") })}
      />
      <Text variant="secondary" className="pt-2 text-center">
        No account? Your admin can invite you.
      </Text>
    </AuthLayout>
  )
}
