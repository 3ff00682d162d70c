import type { ReactElement } from "react"

import { LeadForm } from "../../components/leads/lead-form"
import { MissingRecordScreen } from "../../components/records/missing-record-screen"
import { useSummary } from "../../hooks/sync/use-records"
import type { ScreenProps } from "../../navigation/types"

export function EditLeadScreen({ route, navigation }: ScreenProps<"EditLead">): ReactElement {
  const lead = useSummary("lead", route.params.leadId)
  if (!lead) return <MissingRecordScreen title="Lead" />
  return <LeadForm lead={lead} onSaved={() => navigation.goBack()} />
}
