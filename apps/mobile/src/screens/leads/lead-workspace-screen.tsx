import { getLeadTitle } from "@wythe/domain/leads"
import type { ReactElement } from "react"
import { View } from "react-native"

import { ArchivedLeadBanner, LeadMenu } from "../../components/leads/lead-menu"
import { getLeadSubtitle } from "../../components/leads/lead-row"
import { LeadToggles } from "../../components/leads/lead-toggles"
import { LEAD_WORKSPACE_TABS } from "../../components/leads/lead-workspace-tabs"
import { MissingRecordScreen } from "../../components/records/missing-record-screen"
import { IconButton, Screen, Tabs } from "../../components/ui"
import { useCallLead } from "../../hooks/leads/use-call-lead"
import { useDetail } from "../../hooks/sync/use-records"
import type { ScreenProps } from "../../navigation/types"

export function LeadWorkspaceScreen({
  route,
  navigation,
}: ScreenProps<"LeadWorkspace">): ReactElement {
  const callLead = useCallLead()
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
      <View className="gap-2.5 px-4 pt-1 pb-1">
        {lead.isArchived && <ArchivedLeadBanner lead={lead} />}
        <LeadToggles lead={lead} />
      </View>
      <Tabs
        options={LEAD_WORKSPACE_TABS}
        value={activeTab.value}
        onChange={(tab) => navigation.setParams({ tab })}
      />
      <activeTab.component lead={lead} status={status} />
    </Screen>
  )
}
