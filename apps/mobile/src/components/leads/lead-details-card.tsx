import { LEAD_SOURCE_LABELS } from "@wythe/domain/leads"
import { formatPhoneNumber } from "@wythe/domain/phone"
import type { ReactElement } from "react"
import { Pressable, View } from "react-native"

import type { Schemas } from "../../api/types"
import { useCallLead } from "../../hooks/leads/use-call-lead"
import { useSummary } from "../../hooks/sync/use-records"
import { useAppNavigation } from "../../navigation/hooks"
import { useServices } from "../../services/context"
import { formatDay, Icon, IconButton, type IconName, joinDetails, Text, useToast } from "../ui"

/** What the lead wants, and each way to reach them. */
export function LeadDetailsCard({ lead }: { lead: Schemas["LeadSummary"] }): ReactElement {
  const navigation = useAppNavigation()
  const { externalLinks } = useServices()
  const callLead = useCallLead()
  const showToast = useToast()
  const property = useSummary("property", lead.propertyId)
  const { phoneE164, email } = lead

  function openEmail(address: string): void {
    externalLinks
      .openEmail(address)
      .catch(() => showToast({ message: "This device has no email app.", isError: true }))
  }

  return (
    <View className="bg-muted mx-4 mt-3 overflow-hidden rounded-lg">
      <View className="flex-row items-start">
        <View className="flex-1 gap-0.5 py-3 pl-4">
          <Text variant="secondary">
            {joinDetails(LEAD_SOURCE_LABELS[lead.source], formatDay(lead.createdAt))}
          </Text>
          <Text selectable color={lead.workRequest ? "foreground" : "muted-foreground"}>
            {lead.workRequest || "No work request yet"}
          </Text>
        </View>
        <View className="p-1">
          <IconButton
            icon="edit-2"
            accessibilityLabel="Edit lead"
            onPress={() => navigation.navigate("EditLead", { leadId: lead.id })}
          />
        </View>
      </View>
      {phoneE164 ? (
        <DetailRow
          icon="phone"
          label={formatPhoneNumber(phoneE164)}
          onPress={() => callLead(lead.id, phoneE164)}
        />
      ) : null}
      {email ? <DetailRow icon="mail" label={email} onPress={() => openEmail(email)} /> : null}
      {property && (
        <DetailRow
          icon="home"
          label={property.address}
          onPress={() => navigation.navigate("PropertyDetail", { propertyId: property.id })}
        />
      )}
      {!(lead.name && lead.workRequest) && (
        <DetailRow
          icon="plus"
          label={lead.name ? "Add the work request" : "Add a name and details"}
          onPress={() => navigation.navigate("EditLead", { leadId: lead.id })}
        />
      )}
    </View>
  )
}

type DetailRowProps = { icon: IconName; label: string; onPress: () => void }

function DetailRow({ icon, label, onPress }: DetailRowProps): ReactElement {
  return (
    <Pressable role="button" onPress={onPress} className="active:bg-border px-4">
      <View className="border-border min-h-12 flex-row items-center gap-3 border-t py-2">
        <Icon name={icon} size={18} />
        <Text className="flex-1 font-medium">{label}</Text>
      </View>
    </Pressable>
  )
}
