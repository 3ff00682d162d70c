import type { ReactElement } from "react"

import { useAppNavigation } from "../../navigation/hooks"
import { useSession } from "../../session/hooks"
import { ListRow, ListSection } from "../ui"

export function ConnectionsSection(): ReactElement | null {
  const { user, company } = useSession()
  const navigation = useAppNavigation()
  if (user.role !== "admin") return null

  return (
    <ListSection title="Connections">
      <ListRow
        title="Texting"
        icon="message-circle"
        meta={company.textingConfigured ? "On" : "Off"}
        hasChevron
        onPress={() => navigation.navigate("Texting")}
      />
      <ListRow
        title="CRM handoff"
        icon="send"
        meta={company.crmHandoffEnabled ? "On" : "Off"}
        hasChevron
        onPress={() => navigation.navigate("Crm")}
      />
    </ListSection>
  )
}
