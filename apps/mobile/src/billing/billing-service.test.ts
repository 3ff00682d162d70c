import { FakeBillingService } from "../../dev/fake-billing-service"
import { FakeBrowserService } from "../../test/fakes/fake-browser-service"
import { createProblem, createStubServer, SERVER_URL } from "../../test/stub-server"
import { createApiClient } from "../api/client"
import { createOperatorBillingService } from "./operator-billing-service"

const PLANS = [{ code: "crew", name: "Crew", scanPhotoLimit: 20, monthlyPrice: "$59" }]
const PAGE_URL = "https://pay.invalid/"
const RECEIPT_ROUTES = ["GET /api/subscription/receipt", "POST /dev/store/:action"]

/** Builds both services on a store whose every action ends with `receipt`. */
function createServices(receipt: string | null) {
  const server = createStubServer()
  const token = server.issueToken()
  server.handle("GET /api/billing/options", () => ({
    plans: PLANS,
    purchaseUrl: PAGE_URL,
    manageUrl: PAGE_URL,
  }))
  for (const route of RECEIPT_ROUTES) server.handle(route, () => ({ receipt }))
  const browser = new FakeBrowserService()
  browser.nextReturnQuery = receipt && `receipt=${receipt}`
  const api = createApiClient({
    serverUrl: SERVER_URL,
    headers: { Authorization: `Bearer ${token}` },
  })
  return {
    server,
    operator: createOperatorBillingService(api, browser),
    fake: new FakeBillingService(api, {
      serverUrl: SERVER_URL,
      tokenStore: { read: async () => token },
    }),
  }
}

describe.each(["operator", "fake"])("the %s BillingService", (implementation) => {
  test("lists the server's plans", async () => {
    expect(await createServices(null)[implementation].getPlans()).toEqual(PLANS)
  })

  test.each(["purchase", "restore", "manage"])("%s returns the store's receipt", async (action) => {
    const result = await createServices("signed")[implementation][action]("crew")

    expect(result).toEqual({ kind: "receipt", receipt: "signed" })
  })

  test.each(["purchase", "restore", "manage"])("%s can end with no receipt", async (action) => {
    const result = await createServices(null)[implementation][action]("crew")

    expect(result).toEqual({ kind: "noReceipt" })
  })

  test("rejects with the store's message when it fails", async () => {
    const services = createServices(null)
    for (const route of RECEIPT_ROUTES) {
      services.server.handle(route, () => createProblem(500, "internal_error", "Store failed."))
    }

    await expect(services[implementation].restore()).rejects.toThrow("Store failed.")
  })
})
