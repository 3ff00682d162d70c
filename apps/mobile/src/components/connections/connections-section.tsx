import type { ReactElement } from "react"

import { useSession } from "../../session/hooks"
import { ScreenRow } from "../more/screen-row"
import { ListSection } from "../ui"

export function ConnectionsSection(): ReactElement | null {
  const { user, company } = useSession()
  if (user.role !== "admin") return null

  return (
    <ListSection title="Connections">
      <ScreenRow
        screen="Texting"
        title="Texting"
        icon="message-circle"
        meta={company.textingConfigured ? "On" : "Off"}
      />
      <ScreenRow
        screen="Crm"
        title="CRM handoff"
        icon="send"
        meta={company.crmHandoffEnabled ? "On" : "Off"}
      />
    </ListSection>
  )
}
