import { readData } from "../src/api/client"
import { assertSuccess } from "../src/api/response"
import type { ApiClient } from "../src/api/types"
import {
  type BillingResult,
  type BillingService,
  createBillingResult,
  type Plan,
} from "../src/billing/billing-service"
import type { Services } from "../src/services/types"

type StoreAccess = Pick<Services, "serverUrl" | "tokenStore">

/**
 * Buys from the dev server's fake store, which holds the purchases and the signing key. The Store
 * page of the stand-in console chooses the resulting state and the failures.
 */
export class FakeBillingService implements BillingService {
  private readonly api: ApiClient
  private readonly access: StoreAccess

  constructor(api: ApiClient, access: StoreAccess) {
    this.api = api
    this.access = access
  }

  async getPlans(): Promise<Plan[]> {
    return (await readData(this.api.GET("/api/billing/options"))).plans
  }

  purchase(planCode: string): Promise<BillingResult> {
    return this.callStore("purchase", { planCode })
  }

  restore(): Promise<BillingResult> {
    return this.callStore("restore")
  }

  manage(): Promise<BillingResult> {
    return this.callStore("manage")
  }

  private async callStore(action: string, parameters: object = {}): Promise<BillingResult> {
    const { serverUrl, tokenStore } = this.access
    const response = await fetch(`${serverUrl}/dev/store/${action}`, {
      method: "POST",
      headers: {
        Authorization: `Bearer ${await tokenStore.read()}`,
        "Content-Type": "application/json",
      },
      body: JSON.stringify(parameters),
    })
    const body = await response.text()
    assertSuccess({ status: response.status, headers: response.headers, body }, undefined)
    return createBillingResult(JSON.parse(body).receipt)
  }
}
