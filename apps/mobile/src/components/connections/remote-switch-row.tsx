import { useMutation } from "@tanstack/react-query"
import type { ReactElement } from "react"

import { useOfflineReason } from "../../hooks/company/use-offline-reason"
import { useErrorToast } from "../../hooks/records/use-error-toast"
import { SwitchRow } from "../ui"

type RemoteSwitchRowProps = {
  label: string
  description: string
  value: boolean
  onSave: (value: boolean) => Promise<unknown>
}

/** A switch for a server setting. It moves at once, and moves back when the save fails. */
export function RemoteSwitchRow({
  label,
  description,
  value,
  onSave,
}: RemoteSwitchRowProps): ReactElement {
  const offlineReason = useOfflineReason()
  const showError = useErrorToast()
  const save = useMutation({
    mutationFn: (nextValue: boolean) => onSave(nextValue),
    onError: (error) => showError(error),
  })
  return (
    <SwitchRow
      label={label}
      description={offlineReason ?? description}
      value={save.isPending ? save.variables : value}
      disabled={Boolean(offlineReason) || save.isPending}
      onChange={(nextValue) => save.mutate(nextValue)}
      className="border-border border-b"
    />
  )
}
