import type { OutboundTextStatus } from "@wythe/domain/texting"
import type { ReactElement } from "react"
import { View } from "react-native"

import { useOfflineReason } from "../../hooks/company/use-offline-reason"
import { useErrorToast } from "../../hooks/records/use-error-toast"
import { type TextMessage, useRetryText } from "../../hooks/texting/use-text-mutations"
import { useSession } from "../../session/hooks"
import { Button, formatTime, Icon, type IconName, joinDetails, Text, useConfirm } from "../ui"

type StatusStyle = {
  label: string
  icon: IconName
  color: "muted-foreground" | "warning" | "destructive"
}

const STATUS_STYLES: Record<OutboundTextStatus, StatusStyle> = {
  queued: { label: "Queued", icon: "clock", color: "muted-foreground" },
  sent: { label: "Sent", icon: "check", color: "muted-foreground" },
  delivered: { label: "Delivered", icon: "check-circle", color: "muted-foreground" },
  unconfirmed: { label: "Unconfirmed", icon: "help-circle", color: "warning" },
  failed: { label: "Not delivered", icon: "alert-circle", color: "destructive" },
}

const RESEND_CONFIRMATION = {
  title: "Send this text again?",
  message: "It may already have gone out, so they could get it twice.",
  confirmLabel: "Send again",
}

export type TextStatusLineProps = { leadId: string; text: TextMessage; canRetry: boolean }

export function TextStatusLine({ leadId, text, canRetry }: TextStatusLineProps): ReactElement {
  const { user } = useSession()
  const time = formatTime(text.createdAt)
  if (text.status === "received")
    return (
      <Text variant="caption" className="px-1">
        {time}
      </Text>
    )

  const { label, icon, color } = STATUS_STYLES[text.status]
  return (
    <View className="max-w-full flex-row items-center gap-3 px-1">
      <View className="shrink items-end">
        <View className="max-w-full flex-row items-center gap-1">
          <Icon name={icon} size={13} color={color} />
          <Text variant="caption" color={color} className="shrink">
            {joinDetails(label, time, text.createdBy !== user.id && text.createdByName)}
          </Text>
        </View>
        {text.failureReason ? (
          <Text variant="caption" color={color} className="text-right">
            {text.failureReason}
          </Text>
        ) : null}
      </View>
      {canRetry && (text.status === "failed" || text.status === "unconfirmed") && (
        <RetryButton leadId={leadId} text={text} />
      )}
    </View>
  )
}

function RetryButton({ leadId, text }: Omit<TextStatusLineProps, "canRetry">): ReactElement {
  const retry = useRetryText(leadId)
  const offlineReason = useOfflineReason()
  const confirm = useConfirm()
  const showError = useErrorToast()

  async function retryText(): Promise<void> {
    if (text.status === "failed" || (await confirm(RESEND_CONFIRMATION)))
      await retry.mutateAsync(text)
  }

  return (
    <Button
      label="Retry"
      variant="secondary"
      size="compact"
      isBusy={retry.isPending}
      disabledReason={offlineReason}
      onPress={() => void retryText().catch(showError)}
    />
  )
}
