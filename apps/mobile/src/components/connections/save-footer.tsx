import type { ReactElement } from "react"

import { getErrorMessage } from "../../api/errors"
import { useOfflineReason } from "../../hooks/company/use-offline-reason"
import { Banner, Button } from "../ui"

type SaveFooterProps = {
  label: string
  mutation: { error: Error | null; isPending: boolean }
  onPress: () => void
}

/** The submit button of a form that needs a connection, under the error of its last request. */
export function SaveFooter({ label, mutation, onPress }: SaveFooterProps): ReactElement {
  const offlineReason = useOfflineReason()
  return (
    <>
      {mutation.error && <Banner tone="destructive" title={getErrorMessage(mutation.error)} />}
      <Button
        label={label}
        isBusy={mutation.isPending}
        disabledReason={offlineReason}
        onPress={onPress}
      />
    </>
  )
}
