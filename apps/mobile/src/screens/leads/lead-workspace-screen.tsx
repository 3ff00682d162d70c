import { getLeadTitle } from "@wythe/domain/leads"
import { type ReactElement, useDeferredValue } from "react"
import { View } from "react-native"
import { useKeyboardState } from "react-native-keyboard-controller"

import { LeadHandoffButton } from "../../components/handoff/handoff-buttons"
import { ArchivedLeadBanner, LeadMenu } from "../../components/leads/lead-menu"
import { getLeadSubtitle } from "../../components/leads/lead-row"
import { LeadToggles } from "../../components/leads/lead-toggles"
import { LEAD_WORKSPACE_TABS } from "../../components/leads/lead-workspace-tabs"
import { MissingRecordScreen } from "../../components/records/missing-record-screen"
import { cn, IconButton, Screen, Tabs } from "../../components/ui"
import { useCallLead } from "../../hooks/leads/use-call-lead"
import { useDetail } from "../../hooks/sync/use-records"
import type { ScreenProps } from "../../navigation/types"

export function LeadWorkspaceScreen({
  route,
  navigation,
}: ScreenProps<"LeadWorkspace">): ReactElement {
  const callLead = useCallLead()
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible)
  // The header renders first, so that the screen starts to open without waiting for its tab.
  const isTabRendered = useDeferredValue(true, false)
  // After a merge, lead.id differs from the route's leadId; everything below uses lead.id.
  const { data: lead, ...status } = useDetail("lead", route.params.leadId)
  if (!lead) return <MissingRecordScreen title="Lead" />

  const { phoneE164 } = lead
  const activeTab =
    LEAD_WORKSPACE_TABS.find((tab) => tab.value === route.params.tab) ?? LEAD_WORKSPACE_TABS[0]
  return (
    <Screen
      title={getLeadTitle(lead)}
      subtitle={getLeadSubtitle(lead)}
      actions={
        <>
          {phoneE164 ? (
            <IconButton
              icon="phone"
              accessibilityLabel="Call"
              onPress={() => callLead(lead.id, phoneE164)}
            />
          ) : null}
          <LeadMenu lead={lead} />
        </>
      }
    >
      {/* On a small phone, the keyboard would leave no room for the thread or the notes. */}
      <View className={cn("gap-2.5 px-4 pt-1 pb-1", isKeyboardVisible && "hidden")}>
        {lead.isArchived && <ArchivedLeadBanner lead={lead} />}
        <LeadToggles lead={lead} />
        <LeadHandoffButton lead={lead} />
      </View>
      <Tabs
        options={LEAD_WORKSPACE_TABS.map((tab) => ({
          ...tab,
          hasIndicator: tab.value === "texts" && lead.unreadTextCount > 0,
        }))}
        value={activeTab.value}
        onChange={(tab) => navigation.setParams({ tab })}
      />
      {isTabRendered && (
        <activeTab.component key={route.params.leadId} lead={lead} status={status} />
      )}
    </Screen>
  )
}
