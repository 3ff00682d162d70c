import { screen } from "@testing-library/react-native"

import { buildUser } from "../../../test/builders"
import { renderApp } from "../../../test/render-app"
import { createProblem } from "../../../test/stub-server"
import { createTeamServer } from "../../../test/team-server"
import { fillField, pressButton, pressControl } from "../../../test/user-actions"

const VALID_RECEIPT = "signed-receipt"
const PLANS = [
  { code: "solo", name: "Solo", scanPhotoLimit: 10, monthlyPrice: "$29" },
  { code: "crew", name: "Crew", scanPhotoLimit: 20, monthlyPrice: "$59" },
]
const PAGES = {
  purchaseUrl: "https://pay.invalid/buy?companyId=1",
  manageUrl: "https://pay.invalid/manage?companyId=1",
}
const NO_PLAN = {
  status: "none",
  planCode: null,
  planName: null,
  scanPhotoLimit: 0,
  renewsAt: null,
  graceEndsAt: null,
}
const CREW_PLAN = {
  status: "active",
  planCode: "crew",
  planName: "Crew",
  scanPhotoLimit: 20,
  renewsAt: "2021-06-04T12:00:00.000Z",
  graceEndsAt: "2021-06-11T12:00:00.000Z",
}

/** Renders the screen on the production BillingService, with a fake browser. */
function renderSubscription({
  subscription = NO_PLAN,
  pages = PAGES,
  role = "admin",
  query = "",
} = {}) {
  const server = createTeamServer({
    teammates: [buildUser({ name: "Dan Kowalski", role: "admin" })],
  })
  server.handle("GET /api/subscription", () => subscription)
  server.handle("GET /api/billing/options", () => ({ plans: PLANS, ...pages }))
  server.handle("GET /api/subscription/receipt", () => ({ receipt: null }))
  server.handle("POST /api/subscription/receipts", ({ body }) => {
    if (body.receipt !== VALID_RECEIPT) return createProblem(422, "receipt_invalid", "Not valid.")
    subscription = CREW_PLAN
    return subscription
  })
  return renderApp({ server, role, url: `/more/subscription${query}` })
}

async function buyCrewPlan() {
  await pressControl("radio", "Crew, $59 a month")
  await pressButton("Buy Crew for $59 a month")
}

test.each([
  ["none", NO_PLAN, ["No plan"]],
  ["active", CREW_PLAN, ["Crew plan", "Active", "20", "Jun 4, 2021"]],
  ["grace", { ...CREW_PLAN, status: "grace" }, ["Grace period", "20", "Jun 11, 2021"]],
  ["expired", { ...CREW_PLAN, status: "expired" }, ["Expired", "Jun 11, 2021"]],
])("shows the state %s", async (_status, subscription, expectedTexts) => {
  await renderSubscription({ subscription })

  await screen.findByText("Monthly plans")

  for (const text of expectedTexts) expect(screen.getAllByText(text)[0]).toBeOnTheScreen()
})

test("Buy opens the operator's page with the plan and the return link", async () => {
  const { services } = await renderSubscription()

  await buyCrewPlan()

  await screen.findByText("Purchase canceled")
  expect(services.browser.pageUrls).toEqual([
    `${PAGES.purchaseUrl}&planCode=crew&returnUrl=wythe%3A%2F%2Fmore%2Fsubscription`,
  ])
})

test("Buy activates the receipt that the page returns", async () => {
  const { services } = await renderSubscription()
  services.browser.nextReturnQuery = `receipt=${VALID_RECEIPT}`

  await buyCrewPlan()

  expect(await screen.findByText("Active")).toBeOnTheScreen()
})

test("a failed purchase points to Restore", async () => {
  const { services } = await renderSubscription()
  services.browser.nextReturnQuery = "receipt=damaged"

  await buyCrewPlan()

  expect(await screen.findByText(/If you were charged, tap Restore purchase/)).toBeOnTheScreen()
})

test("a return link that opens the app activates its receipt", async () => {
  await renderSubscription({ query: `?receipt=${VALID_RECEIPT}` })

  expect(await screen.findByText("Active")).toBeOnTheScreen()
})

test("Buy takes an activation code when the operator has no page", async () => {
  await renderSubscription({ pages: { purchaseUrl: null, manageUrl: null } })

  await buyCrewPlan()
  await fillField("Activation code", VALID_RECEIPT)
  await pressButton("Activate")

  expect(await screen.findByText("Your Crew plan is ready")).toBeOnTheScreen()
})

test("a refused activation code stays in its field", async () => {
  await renderSubscription()

  await pressButton(/Enter an activation code/)
  await fillField("Activation code", "damaged")
  await pressButton("Activate")

  await screen.findByText("Not valid.")
  expect(screen.getByLabelText("Activation code")).toHaveDisplayValue("damaged")
})

test("Manage opens the operator's page", async () => {
  const { services } = await renderSubscription({ subscription: CREW_PLAN })
  services.browser.nextReturnQuery = `receipt=${VALID_RECEIPT}`

  await pressButton("Manage subscription")

  await screen.findByText("Your Crew plan is ready")
  expect(services.browser.pageUrls).toEqual([expect.stringContaining(PAGES.manageUrl)])
})

test("Restore activates the receipt that the server holds", async () => {
  const { server } = await renderSubscription()
  server.handle("GET /api/subscription/receipt", () => ({ receipt: VALID_RECEIPT }))

  await pressButton(/Restore purchase/)

  expect(await screen.findByText("Active")).toBeOnTheScreen()
})

test("Restore says when there is no purchase", async () => {
  await renderSubscription()

  await pressButton(/Restore purchase/)

  expect(await screen.findByText("No purchase to restore")).toBeOnTheScreen()
})

test("shows the stored plan after an offline restart, with Manage disabled", async () => {
  const app = await renderSubscription({ subscription: CREW_PLAN })
  await screen.findByText("Current")

  await app.setOnline(false)
  await app.restart()

  expect(
    await screen.findByRole("button", { name: "Manage subscription", disabled: true }),
  ).toBeOnTheScreen()
})

test("tells a field user whom to ask", async () => {
  await renderSubscription({ role: "field" })

  expect(await screen.findByText("Ask Dan Kowalski.")).toBeOnTheScreen()
  expect(screen.queryByText("Restore purchase")).toBeNull()
})
