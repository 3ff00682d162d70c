import { zodResolver } from "@hookform/resolvers/zod"
import { passwordChangeSchema } from "@wythe/domain/accounts"
import type { ReactElement } from "react"
import { useForm } from "react-hook-form"

import { getErrorMessage, hasErrorCode } from "../../api/errors"
import {
  CURRENT_PASSWORD_PROPS,
  NEW_PASSWORD_PROPS,
} from "../../components/account/password-fields"
import { Banner, Button, FormScreen, FormTextField, Text, useToast } from "../../components/ui"
import { useChangePassword } from "../../hooks/account/use-password"
import { useOfflineReason } from "../../hooks/company/use-offline-reason"
import type { ScreenProps } from "../../navigation/types"
import { playSuccessHaptic } from "../../services/haptics"
import { useSession } from "../../session/hooks"

export function ChangePasswordScreen({ navigation }: ScreenProps<"ChangePassword">): ReactElement {
  const { user } = useSession()
  const change = useChangePassword()
  const offlineReason = useOfflineReason()
  const showToast = useToast()
  const { control, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { currentPassword: "", newPassword: "" },
  })

  const submitForm = handleSubmit((passwords) => {
    if (change.isPending) return
    change.mutate(passwords, {
      onSuccess() {
        playSuccessHaptic()
        showToast({ message: "Password changed" })
        navigation.goBack()
      },
      onError(error) {
        if (hasErrorCode(error, "wrong_password"))
          setError("currentPassword", { message: error.message })
      },
    })
  })

  return (
    <FormScreen
      title="Change password"
      footer={
        <>
          {change.error && !hasErrorCode(change.error, "wrong_password") && (
            <Banner tone="destructive" title={getErrorMessage(change.error)} />
          )}
          <Button
            label="Save password"
            isBusy={change.isPending}
            disabledReason={offlineReason}
            onPress={() => void submitForm()}
          />
        </>
      }
    >
      <Text color="muted-foreground">
        You stay signed in here. Your other devices are signed out, and keep any unsent changes.
      </Text>
      <FormTextField
        control={control}
        name="currentPassword"
        label="Current password"
        {...CURRENT_PASSWORD_PROPS}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("newPassword")}
      />
      <FormTextField
        control={control}
        name="newPassword"
        label="New password"
        {...NEW_PASSWORD_PROPS}
        returnKeyType="go"
        onSubmitEditing={() => void submitForm()}
      />
      <Button
        label="Forgot your current password?"
        variant="link"
        className="self-start"
        onPress={() => navigation.navigate("ForgotPassword", { email: user.email })}
      />
    </FormScreen>
  )
}
