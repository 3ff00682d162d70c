import { SENDING_BLOCKER_MESSAGES, type SendingBlocker } from "@wythe/domain/texting"
import type { ReactElement } from "react"
import { View } from "react-native"

import type { Schemas } from "../../api/types"
import { useOfflineReason } from "../../hooks/company/use-offline-reason"
import { useAppNavigation } from "../../navigation/hooks"
import { useSession } from "../../session/hooks"
import { Banner, Button } from "../ui"
import { useConfirmOptOut } from "./use-confirm-opt-out"

type SendingOffBannerProps = { lead: Schemas["LeadDetail"]; blocker: SendingBlocker }

/** Takes the composer's place, and leads to the fix when this user can make it. */
export function SendingOffBanner({ lead, blocker }: SendingOffBannerProps): ReactElement {
  const { user } = useSession()
  const navigation = useAppNavigation()
  const offlineReason = useOfflineReason()
  const confirmOptOut = useConfirmOptOut(lead.id)

  const openSettings =
    user.role === "admin" ? (): void => navigation.navigate("Texting") : undefined
  const fixes: Record<SendingBlocker, (() => void) | undefined> = {
    texting_off: openSettings,
    texting_not_permitted: openSettings,
    phone_missing: () => navigation.navigate("EditLead", { leadId: lead.id }),
    opted_out: undefined,
  }
  const canOptOut = lead.phoneE164 !== null && lead.textOptOut === null
  return (
    <View className="border-border border-t px-4 py-3">
      <Banner
        icon="slash"
        title="Sending is off"
        message={SENDING_BLOCKER_MESSAGES[blocker]}
        onPress={fixes[blocker]}
      />
      {canOptOut && (
        <Button
          label="Record an opt-out"
          variant="link"
          className="-mb-2"
          disabledReason={offlineReason}
          onPress={confirmOptOut}
        />
      )}
    </View>
  )
}
