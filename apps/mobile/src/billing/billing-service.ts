import type { Schemas } from "../api/types"

export type Plan = Schemas["Plan"]

export const SUBSCRIPTION_PATH = "more/subscription"

export type BillingResult =
  /** A signed receipt. Only the server can say what it grants. */
  | { kind: "receipt"; receipt: string }
  /** The user canceled or changed nothing, or there was nothing to restore. */
  | { kind: "noReceipt" }
  /** The operator sells plans outside the app. */
  | { kind: "activationCodeRequired" }

/** Where plans are bought. Every method rejects when the store fails. */
export type BillingService = {
  getPlans: () => Promise<Plan[]>
  purchase: (planCode: string) => Promise<BillingResult>
  restore: () => Promise<BillingResult>
  manage: () => Promise<BillingResult>
}

export function createBillingResult(receipt: string | null): BillingResult {
  return receipt ? { kind: "receipt", receipt } : { kind: "noReceipt" }
}
