import { getHandoffBlocker, HANDOFF_BLOCKER_MESSAGES } from "@wythe/domain/handoff"
import type { HandoffStatus } from "@wythe/domain/leads"
import type { ReactElement } from "react"

import { useOfflineReason } from "../../hooks/company/use-offline-reason"
import { type Handoff, type HandoffSubject, useHandOff } from "../../hooks/handoff/use-hand-off"
import { useErrorToast } from "../../hooks/records/use-error-toast"
import { useSession } from "../../session/hooks"
import { Banner, Button, type ButtonProps, formatDay, joinDetails, useConfirm } from "../ui"

const RESEND_CONFIRMATION = {
  title: "Send to the CRM again?",
  message: "The office gets a second copy, with the latest notes, findings and photos.",
  confirmLabel: "Send again",
}

export const HANDOFF_BUTTON_PROPS = {
  label: "Hand off to CRM",
  icon: "send",
  variant: "outline",
  size: "compact",
  className: "max-w-full grow px-2",
} satisfies Partial<ButtonProps>

type HandoffControlProps = {
  subject: HandoffSubject
  status: HandoffStatus
  /** The subject's latest handoff, once its detail has loaded. */
  latest: Handoff | undefined
  readiness: { qualified: boolean; hasReport: boolean }
}

/** The "Hand off to CRM" button, and the handoff's progress and outcome in its place. */
export function HandoffControl({
  subject,
  status,
  latest,
  readiness,
}: HandoffControlProps): ReactElement {
  const { company } = useSession()
  const handOff = useHandOff(subject)
  const offlineReason = useOfflineReason()
  const confirm = useConfirm()
  const showError = useErrorToast()

  const blocker = getHandoffBlocker({ crmHandoffEnabled: company.crmHandoffEnabled, ...readiness })
  const disabledReason = blocker ? HANDOFF_BLOCKER_MESSAGES[blocker] : offlineReason

  async function startHandoff(): Promise<void> {
    if (status !== "sent" || (await confirm(RESEND_CONFIRMATION))) await handOff.mutateAsync(latest)
  }
  const onPress = (): void => void startHandoff().catch(showError)

  if (status === "pending" || handOff.isPending)
    return <Button {...HANDOFF_BUTTON_PROPS} label="Sending to CRM…" isBusy onPress={onPress} />
  if (status === "sent")
    return (
      <Banner
        tone="success"
        className="w-full"
        title={joinDetails("Sent to CRM", latest && formatDay(latest.queuedAt))}
        actionLabel="Send again"
        onPress={latest && !disabledReason ? onPress : undefined}
      />
    )
  if (status === "failed")
    return (
      <Banner
        tone="destructive"
        className="w-full"
        title="Handoff failed"
        message={joinDetails(latest?.failureReason, disabledReason)}
        actionLabel="Retry"
        onPress={disabledReason ? undefined : onPress}
      />
    )
  return (
    <Button
      {...HANDOFF_BUTTON_PROPS}
      accessibilityLabel={disabledReason && `${HANDOFF_BUTTON_PROPS.label}. ${disabledReason}`}
      disabledReason={disabledReason}
      onPress={onPress}
    />
  )
}
