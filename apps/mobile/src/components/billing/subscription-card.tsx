import type { SubscriptionStatus } from "@wythe/domain/billing"
import type { ReactElement } from "react"
import { View } from "react-native"

import type { Subscription } from "../../hooks/billing/use-subscription"
import { Badge, formatDate, type IconName, Text, type Tone } from "../ui"

const STATUS_BADGES: Record<SubscriptionStatus, { label: string; tone: Tone; icon: IconName }> = {
  none: { label: "Scans off", tone: "neutral", icon: "slash" },
  active: { label: "Active", tone: "success", icon: "check" },
  grace: { label: "Grace period", tone: "warning", icon: "clock" },
  expired: { label: "Expired", tone: "destructive", icon: "alert-triangle" },
}

const STATUS_MESSAGES: Record<SubscriptionStatus, string | null> = {
  none: "Photo scans need a plan. Everything else works without one.",
  active: null,
  grace: "The last renewal hasn’t been paid. Scans keep working until the grace period ends.",
  expired: "New scans need a plan. Your records and reports are all still here.",
}

function listDetails({
  status,
  scanPhotoLimit,
  renewsAt,
  graceEndsAt,
}: Subscription): [label: string, value: string][] {
  if (renewsAt === null) return []
  if (status === "expired") return [["Ended", formatDate(graceEndsAt ?? renewsAt)]]
  const limit: [string, string] = ["Photos per scan", String(scanPhotoLimit)]
  if (status === "active") return [limit, ["Renews", formatDate(renewsAt)]]
  return [
    limit,
    ["Renewal was due", formatDate(renewsAt)],
    ["Grace period ends", formatDate(graceEndsAt ?? renewsAt)],
  ]
}

export function SubscriptionCard({ subscription }: { subscription: Subscription }): ReactElement {
  const { status, planName } = subscription
  const message = STATUS_MESSAGES[status]
  return (
    <View className="mx-4 mt-2 rounded-lg border border-border px-4 pb-1">
      <View className="gap-1 pt-4 pb-3">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="heading" headingLevel={2}>
            {planName ? `${planName} plan` : "No plan"}
          </Text>
          <Badge {...STATUS_BADGES[status]} />
        </View>
        {message && <Text variant="secondary">{message}</Text>}
      </View>
      {listDetails(subscription).map(([label, value]) => (
        <View
          key={label}
          className="flex-row items-center justify-between gap-3 border-t border-border py-2.5"
        >
          <Text color="muted-foreground" className="shrink">
            {label}
          </Text>
          <Text variant="strong">{value}</Text>
        </View>
      ))}
    </View>
  )
}
