import { PLAN_REQUIRED_MESSAGE } from "@wythe/domain/billing"
import type { ReactElement } from "react"

import { useAppNavigation } from "../../navigation/hooks"
import { useSession } from "../../session/hooks"
import { Banner } from "../ui"

/** Shown only while the company has no plan. */
export function PlanBanner(): ReactElement | null {
  const navigation = useAppNavigation()
  const { user, company } = useSession()
  if (company.scanPhotoLimit > 0) return null
  const isAdmin = user.role === "admin"
  return (
    <Banner
      tone="warning"
      icon="lock"
      title={PLAN_REQUIRED_MESSAGE}
      message={`${isAdmin ? "Choose" : "Ask an admin to choose"} a plan to run new scans. Earlier scans stay readable.`}
      actionLabel="See plans"
      onPress={isAdmin ? () => navigation.navigate("Subscription") : undefined}
      className="mx-4 mb-2"
    />
  )
}
