import type { ReactElement } from "react"

import { useAppNavigation } from "../../navigation/hooks"
import { useSession } from "../../session/hooks"
import { ListRow, ListSection } from "../ui"

export function CompanySection(): ReactElement | null {
  const { user, company } = useSession()
  const navigation = useAppNavigation()
  if (user.role === "reviewer") return null

  return (
    <ListSection title="Company">
      <ListRow
        title="Subscription"
        icon="credit-card"
        meta={company.planCode ? `${company.scanPhotoLimit} photos per scan` : "No plan"}
        hasChevron
        onPress={() => navigation.navigate("Subscription")}
      />
      {user.role === "admin" && (
        <>
          <ListRow
            title="Team"
            icon="users"
            hasChevron
            onPress={() => navigation.navigate("Team")}
          />
          <ListRow
            title="Company settings"
            icon="briefcase"
            hasChevron
            onPress={() => navigation.navigate("CompanySettings")}
          />
          <ListRow
            title="Export"
            icon="download"
            hasChevron
            onPress={() => navigation.navigate("Export")}
          />
        </>
      )}
    </ListSection>
  )
}
