import { zodResolver } from "@hookform/resolvers/zod"
import { existingPasswordSchema, newPasswordSchema, personNameSchema } from "@wythe/domain/accounts"
import type { ReactElement } from "react"
import { useForm } from "react-hook-form"
import { z } from "zod"

import { getErrorMessage } from "../../api/errors"
import { type Invitation, useAcceptInvitation } from "../../hooks/auth/use-invitation"
import { CURRENT_PASSWORD_PROPS, NEW_PASSWORD_PROPS } from "../account/password-fields"
import { Banner, Button, FormTextField } from "../ui"

const newAccountSchema = z.object({ name: personNameSchema, password: newPasswordSchema })
const existingAccountSchema = z.object({ name: z.string(), password: existingPasswordSchema })

type InvitationFormProps = { token: string; invitation: Invitation; onAccepted?: () => void }

export function InvitationForm({
  token,
  invitation: { hasAccount },
  onAccepted,
}: InvitationFormProps): ReactElement {
  const accept = useAcceptInvitation(token)
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(hasAccount ? existingAccountSchema : newAccountSchema),
    defaultValues: { name: "", password: "" },
  })

  function submitForm(): void {
    if (accept.isPending) return
    void handleSubmit(({ name, password }) =>
      accept.mutate(hasAccount ? { password } : { name, password }, { onSuccess: onAccepted }),
    )()
  }

  return (
    <>
      {!hasAccount && (
        <FormTextField
          control={control}
          name="name"
          label="Your name"
          autoComplete="name"
          autoCapitalize="words"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus("password")}
        />
      )}
      <FormTextField
        control={control}
        name="password"
        label="Password"
        hint={hasAccount ? "You already have a Wythe account. Enter its password." : undefined}
        {...(hasAccount ? CURRENT_PASSWORD_PROPS : NEW_PASSWORD_PROPS)}
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      {accept.error && <Banner tone="destructive" title={getErrorMessage(accept.error)} />}
      <Button
        label="Accept invitation"
        isBusy={accept.isPending}
        onPress={submitForm}
        className="mt-2"
      />
    </>
  )
}
