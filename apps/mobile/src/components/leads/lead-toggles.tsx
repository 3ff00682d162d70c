import { LEAD_TYPE_LABELS, LEAD_TYPES } from "@wythe/domain/leads"
import type { ReactElement } from "react"
import { View } from "react-native"

import type { Schemas } from "../../api/types"
import { useLeadActions } from "../../hooks/leads/use-lead-actions"
import { createOptions, SegmentedControl, Switch } from "../ui"

const TYPE_OPTIONS = createOptions(LEAD_TYPES, LEAD_TYPE_LABELS)

export function LeadToggles({ lead }: { lead: Schemas["LeadSummary"] }): ReactElement {
  const { saveChanges } = useLeadActions(lead)

  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      <SegmentedControl
        accessibilityLabel="Lead type"
        options={TYPE_OPTIONS}
        value={lead.type}
        onChange={(type) => saveChanges({ type })}
        className="max-w-80 min-w-48 grow"
      />
      <Switch
        label="Qualified"
        value={lead.qualified}
        onChange={(qualified) => saveChanges({ qualified })}
      />
    </View>
  )
}
