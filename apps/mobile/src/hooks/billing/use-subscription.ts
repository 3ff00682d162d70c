import type { UseMutationResult } from "@tanstack/react-query"

import { readData } from "../../api/client"
import type { ApiClient, Schemas } from "../../api/types"
import type { BillingService, Plan } from "../../billing/billing-service"
import { useServices } from "../../services/context"
import { defineCompanyQuery } from "../../sync/entities/define"
import { useCompanyMutation } from "../company/use-company-mutation"
import { type QueryResult, useCompanyQuery } from "../sync/use-records"

export type Subscription = Schemas["Subscription"]

export type BillingAction =
  | { type: "purchase"; planCode: string }
  | { type: "restore" }
  | { type: "manage" }
  | { type: "activate"; receipt: string }

export type BillingOutcome =
  | { kind: "applied"; subscription: Subscription }
  | { kind: "noReceipt" | "activationCodeRequired" }

export type BillingMutation = UseMutationResult<BillingOutcome, Error, BillingAction>

const subscriptionQuery = defineCompanyQuery({
  name: "subscription",
  fetch: (api) => readData(api.GET("/api/subscription")),
})

export function useSubscription(): QueryResult<Subscription> {
  return useCompanyQuery(subscriptionQuery)
}

export function usePlans(): QueryResult<Plan[]> {
  const services = useServices()
  return useCompanyQuery({
    name: "plans",
    fetch: (api) => services.createBillingService(api, services.browser).getPlans(),
  })
}

async function submitReceipt(api: ApiClient, receipt: string): Promise<BillingOutcome> {
  const subscription = await readData(api.POST("/api/subscription/receipts", { body: { receipt } }))
  return { kind: "applied", subscription }
}

async function runAction(
  api: ApiClient,
  billing: BillingService,
  action: BillingAction,
): Promise<BillingOutcome> {
  if (action.type === "activate") return submitReceipt(api, action.receipt)
  const result = await (action.type === "purchase"
    ? billing.purchase(action.planCode)
    : billing[action.type]())
  return result.kind === "receipt" ? submitReceipt(api, result.receipt) : result
}

/** Runs an action in the store, and has the server verify the receipt that it gives. */
export function useBillingAction(): BillingMutation {
  const services = useServices()
  return useCompanyMutation(subscriptionQuery, (api, action: BillingAction) =>
    runAction(api, services.createBillingService(api, services.browser), action),
  )
}
