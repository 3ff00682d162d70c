import { readData } from "../api/client"
import type { ApiClient, Schemas } from "../api/types"
import type { BrowserService } from "../services/browser-types"
import {
  type BillingResult,
  type BillingService,
  createBillingResult,
  SUBSCRIPTION_PATH,
} from "./billing-service"

/** Sells plans through the pages that the server's operator configured, or by activation code. */
export function createOperatorBillingService(
  api: ApiClient,
  browser: BrowserService,
): BillingService {
  function fetchOptions(): Promise<Schemas["BillingOptions"]> {
    return readData(api.GET("/api/billing/options"))
  }

  async function openBillingPage(
    pageUrl: string | null,
    planCode?: string,
  ): Promise<BillingResult> {
    if (pageUrl === null) return { kind: "activationCodeRequired" }
    const returnUrl = browser.createReturnUrl(SUBSCRIPTION_PATH)
    const url = new URL(pageUrl)
    if (planCode) url.searchParams.set("planCode", planCode)
    url.searchParams.set("returnUrl", returnUrl)
    const resultUrl = await browser.openPage(url.href, returnUrl)
    return createBillingResult(resultUrl && new URL(resultUrl).searchParams.get("receipt"))
  }

  return {
    getPlans: async () => (await fetchOptions()).plans,
    purchase: async (planCode) => openBillingPage((await fetchOptions()).purchaseUrl, planCode),
    manage: async () => openBillingPage((await fetchOptions()).manageUrl),
    restore: async () =>
      createBillingResult((await readData(api.GET("/api/subscription/receipt"))).receipt),
  }
}
