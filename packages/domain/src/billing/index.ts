export const SUBSCRIPTION_STATUSES = ["none", "active", "grace", "expired"] as const
export type SubscriptionStatus = (typeof SUBSCRIPTION_STATUSES)[number]

export const PLAN_REQUIRED_MESSAGE = "Plan required"

/** A plan in its grace period works like an active one. */
export function isPlanUsable(status: SubscriptionStatus): boolean {
  return status === "active" || status === "grace"
}
