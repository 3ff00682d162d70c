import { type ReactElement, useState } from "react"

import { useLeadMutations } from "../../hooks/leads/use-lead-mutations"
import { useErrorToast } from "../../hooks/records/use-error-toast"
import { useSummaries } from "../../hooks/sync/use-records"
import { useAppNavigation } from "../../navigation/hooks"
import { LeadPicker } from "../leads/lead-picker"
import { CompactLeadRow } from "../leads/lead-row"
import { ListSection, Text } from "../ui"

export function LinkedLeads({ propertyId }: { propertyId: string }): ReactElement {
  const navigation = useAppNavigation()
  const leads = useSummaries("lead").filter((lead) => lead.propertyId === propertyId)
  const { updateLead } = useLeadMutations()
  const showError = useErrorToast()
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  return (
    <ListSection
      title="Linked leads"
      action={{ label: "Link a lead", onPress: () => setIsPickerOpen(true) }}
    >
      {leads.length === 0 && (
        <Text color="muted-foreground" className="px-4">
          No lead is linked to this address.
        </Text>
      )}
      {leads.map((lead) => (
        <CompactLeadRow
          key={lead.id}
          lead={lead}
          hasChevron
          hasDivider={false}
          className="py-1.5"
          onPress={() => navigation.navigate("LeadWorkspace", { leadId: lead.id })}
        />
      ))}
      <LeadPicker
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onSelect={(leadId) => void updateLead(leadId, { propertyId }).catch(showError)}
      />
    </ListSection>
  )
}
