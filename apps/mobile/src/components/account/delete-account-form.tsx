import { zodResolver } from "@hookform/resolvers/zod"
import { useMutation } from "@tanstack/react-query"
import { existingPasswordSchema } from "@wythe/domain/accounts"
import { matchesCompanyName } from "@wythe/domain/companies"
import type { ReactElement, ReactNode } from "react"
import { useForm } from "react-hook-form"
import { z } from "zod"

import { getErrorMessage, hasErrorCode } from "../../api/errors"
import { useSessionActions } from "../../session/hooks"
import { Banner, Button, FormScreen, FormTextField, useConfirm, useToast } from "../ui"
import { CURRENT_PASSWORD_PROPS } from "./password-fields"

type DeleteAccountFormProps = {
  /** Set when the company is deleted with the account. The user must type it. */
  companyName?: string
  disabledReason?: string
  /** What the deletion does, above the fields. */
  children: ReactNode
}

function createFormSchema(companyName: string | undefined) {
  return z.object({
    password: existingPasswordSchema,
    typedName: z
      .string()
      .refine(
        (typedName) => companyName === undefined || matchesCompanyName(typedName, companyName),
        `Type ${companyName} to confirm`,
      ),
  })
}

export function DeleteAccountForm({
  companyName,
  disabledReason,
  children,
}: DeleteAccountFormProps): ReactElement {
  const { deleteAccount } = useSessionActions()
  const confirm = useConfirm()
  const showToast = useToast()
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(createFormSchema(companyName)),
    defaultValues: { password: "", typedName: "" },
  })
  const deletion = useMutation({
    mutationFn: deleteAccount,
    onSuccess: () => showToast({ message: "Your account was deleted" }),
    onError(error) {
      if (hasErrorCode(error, "wrong_password")) setError("password", { message: error.message })
    },
  })

  const submitForm = handleSubmit(async ({ password }) => {
    const isConfirmed = await confirm({
      title: companyName ? `Delete ${companyName} and your account?` : "Delete your account?",
      message: "This can’t be undone.",
      confirmLabel: "Delete forever",
      isDestructive: true,
    })
    if (isConfirmed) deletion.mutate({ password, companyName })
  })

  return (
    <FormScreen
      title="Delete account"
      footer={
        <>
          {deletion.error && !hasErrorCode(deletion.error, "wrong_password") && (
            <Banner tone="destructive" title={getErrorMessage(deletion.error)} />
          )}
          <Button
            label={companyName ? "Delete company and account" : "Delete my account"}
            variant="destructive"
            isBusy={deletion.isPending}
            disabledReason={disabledReason}
            onPress={() => void submitForm()}
          />
        </>
      }
    >
      {children}
      {companyName !== undefined && (
        <FormTextField
          control={control}
          name="typedName"
          label="Company name"
          hint={`Type ${companyName}`}
          autoComplete="off"
          autoCorrect={false}
        />
      )}
      <FormTextField
        control={control}
        name="password"
        label="Your password"
        {...CURRENT_PASSWORD_PROPS}
      />
    </FormScreen>
  )
}
