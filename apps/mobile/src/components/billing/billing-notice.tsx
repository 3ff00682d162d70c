import { isPlanUsable } from "@wythe/domain/billing"
import type { ReactElement } from "react"

import { getErrorMessage } from "../../api/errors"
import type { BillingAction, BillingMutation } from "../../hooks/billing/use-subscription"
import { Banner } from "../ui"

const FAILURE_TITLES: Record<BillingAction["type"], string> = {
  purchase: "The purchase didn’t finish",
  restore: "Restore didn’t finish",
  manage: "The change didn’t finish",
  activate: "The plan wasn’t activated",
}

/** The result of the last billing action. */
export function BillingNotice({ mutation }: { mutation: BillingMutation }): ReactElement | null {
  if (mutation.isError) {
    const { type } = mutation.variables
    const advice = type === "purchase" ? " If you were charged, tap Restore purchase." : ""
    return (
      <Banner
        tone="destructive"
        title={FAILURE_TITLES[type]}
        message={getErrorMessage(mutation.error) + advice}
      />
    )
  }
  if (!mutation.isSuccess) return null

  const { data: outcome, variables: action } = mutation
  if (outcome.kind === "applied") {
    const { planName, status } = outcome.subscription
    return isPlanUsable(status) ? (
      <Banner tone="success" title={`Your ${planName} plan is ready`} />
    ) : (
      <Banner tone="warning" title={`Your ${planName} plan has expired`} />
    )
  }
  if (outcome.kind !== "noReceipt" || action.type === "manage") return null
  return (
    <Banner title={action.type === "restore" ? "No purchase to restore" : "Purchase canceled"} />
  )
}
