import { type ReactElement, useState } from "react"

import { getErrorMessage } from "../../api/errors"
import type { BillingMutation } from "../../hooks/billing/use-subscription"
import { useOfflineReason } from "../../hooks/company/use-offline-reason"
import { Button, Sheet, Text, TextField } from "../ui"

type ActivationCodeSheetProps = { isOpen: boolean; onClose: () => void; mutation: BillingMutation }

export function ActivationCodeSheet({
  isOpen,
  onClose,
  mutation,
}: ActivationCodeSheetProps): ReactElement {
  const [code, setCode] = useState("")
  const offlineReason = useOfflineReason()
  const hasFailed = mutation.isError && mutation.variables.type === "activate"

  function submitCode(): void {
    mutation.mutate(
      { type: "activate", receipt: code },
      {
        onSuccess() {
          setCode("")
          onClose()
        },
      },
    )
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Activate a plan"
      contentClassName="gap-4 px-4"
      footer={
        <Button
          label="Activate"
          isBusy={mutation.isPending}
          disabled={code.trim() === ""}
          disabledReason={offlineReason}
          onPress={submitCode}
        />
      }
    >
      <Text color="muted-foreground">
        Ask your Wythe provider for a code to start, renew or change a plan, and paste it here.
      </Text>
      <TextField
        label="Activation code"
        value={code}
        onChangeText={setCode}
        error={hasFailed ? getErrorMessage(mutation.error) : undefined}
        multiline
        autoCapitalize="none"
        autoCorrect={false}
      />
    </Sheet>
  )
}
