import type { ReactElement } from "react"

import { useSession } from "../../session/hooks"
import { ListSection } from "../ui"
import { ScreenRow } from "./screen-row"

export function CompanySection(): ReactElement | null {
  const { user, company } = useSession()
  if (user.role === "reviewer") return null

  return (
    <ListSection title="Company">
      <ScreenRow
        screen="Subscription"
        title="Subscription"
        subtitle={
          company.planCode ? `${company.scanPhotoLimit} photos per scan` : "Scans need a plan"
        }
        icon="credit-card"
      />
      {user.role === "admin" && (
        <>
          <ScreenRow screen="Team" title="Team" icon="users" />
          <ScreenRow screen="CompanySettings" title="Company settings" icon="briefcase" />
          <ScreenRow screen="Export" title="Export" icon="download" />
        </>
      )}
    </ListSection>
  )
}
