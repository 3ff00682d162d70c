import { type ReactElement, useState } from "react"
import { ScrollView } from "react-native"

import { useLeadMutations } from "../../hooks/leads/use-lead-mutations"
import { formatDestination, useOpenDirections } from "../../hooks/properties/use-open-directions"
import { useErrorToast } from "../../hooks/records/use-error-toast"
import { useSummary } from "../../hooks/sync/use-records"
import { useAppNavigation } from "../../navigation/hooks"
import { PropertyPicker } from "../properties/property-picker"
import { PropertyRow } from "../properties/property-row"
import { EmptyState, ListRow, useToast } from "../ui"
import type { LeadTabProps } from "./lead-tab-props"

export function LeadPropertyTab({ lead }: LeadTabProps): ReactElement {
  const navigation = useAppNavigation()
  const property = useSummary("property", lead.propertyId)
  const { updateLead } = useLeadMutations()
  const openDirections = useOpenDirections()
  const showToast = useToast()
  const showError = useErrorToast()
  const [isPickerOpen, setIsPickerOpen] = useState(false)

  function linkProperty(propertyId: string): void {
    updateLead(lead.id, { propertyId }).catch(showError)
  }

  async function unlinkProperty(propertyId: string): Promise<void> {
    await updateLead(lead.id, { propertyId: null })
    showToast({
      message: "Property unlinked",
      action: { label: "Undo", onPress: () => linkProperty(propertyId) },
    })
  }

  return (
    <>
      <ScrollView contentContainerClassName="grow">
        {property ? (
          <>
            <PropertyRow
              property={property}
              meta={undefined}
              hasChevron
              onPress={() => navigation.navigate("PropertyDetail", { propertyId: property.id })}
            />
            <ListRow
              icon="navigation"
              title="Directions"
              onPress={() => openDirections(formatDestination(property))}
            />
            <ListRow icon="repeat" title="Change property" onPress={() => setIsPickerOpen(true)} />
            <ListRow
              icon="x-circle"
              title="Unlink property"
              isDestructive
              onPress={() => void unlinkProperty(property.id).catch(showError)}
            />
          </>
        ) : (
          <EmptyState
            icon="home"
            title="No property linked"
            message="Link the job address to keep its inspections and reports with this lead."
            action={{
              label: "Link a property",
              icon: "link",
              onPress: () => setIsPickerOpen(true),
            }}
          />
        )}
      </ScrollView>
      <PropertyPicker
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onSelect={linkProperty}
      />
    </>
  )
}
