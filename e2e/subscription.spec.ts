import { expect, getServerEnvironment, signInWithPassword, test } from "./support"
import { buyCrewPlan, setStoreMode } from "./support/accounts"

test.use({ role: "admin" })

test("acceptance 12: after reinstalling, Restore activates a plan whose receipt was lost", async ({
  page,
  api,
  company,
  openApp,
}) => {
  await setStoreMode(company.companyId, "undelivered")
  await openApp("/more/subscription")
  await buyCrewPlan(page)
  await expect(page.getByText("The purchase didn’t finish")).toBeVisible()

  await page.goto("/api/health")
  const devTools = await page.context().newCDPSession(page)
  await devTools.send("Storage.clearDataForOrigin", {
    origin: new URL(page.url()).origin,
    storageTypes: "all",
  })
  await signInWithPassword(page, company.logins.admin)
  await page.getByRole("tab", { name: "More" }).click()
  await page.getByRole("button", { name: "Subscription" }).click()
  await expect(page.getByRole("heading", { name: "No plan" })).toBeVisible()
  await page.getByRole("button", { name: "Restore purchase" }).click()

  await expect(page.getByRole("heading", { name: "Crew plan" })).toBeVisible()
  await expect(page.getByText("Active", { exact: true })).toBeVisible()
  expect((await api.get("/me")).company.scanPhotoLimit).toBe(20)
})

test("a purchase reaches a field user's open screen", async ({ page, openApp, openDevice }) => {
  const fieldPage = await openDevice({ role: "field", path: "/more/subscription" })
  await expect(fieldPage.getByRole("heading", { name: "No plan" })).toBeVisible()
  await openApp("/more/subscription")

  await buyCrewPlan(page)

  await expect(fieldPage.getByRole("heading", { name: "Crew plan" })).toBeVisible()
})

for (const [mode, notice] of [
  ["cancel", "Purchase canceled"],
  ["fail", "The purchase didn’t finish"],
] as const) {
  test(`the store mode "${mode}" leaves the company without a plan`, async ({
    page,
    api,
    company,
    openApp,
  }) => {
    await setStoreMode(company.companyId, mode)
    await openApp("/more/subscription")

    await buyCrewPlan(page)

    await expect(page.getByText(notice)).toBeVisible()
    expect((await api.get("/subscription")).status).toBe("none")
  })
}

for (const [mode, badge] of [
  ["grace", "Grace period"],
  ["expired", "Expired"],
] as const) {
  test(`Manage shows the store's state "${mode}"`, async ({
    page,
    devConsole,
    company: { companyId },
    openApp,
  }) => {
    await devConsole.post("/store/plans", { companyId })
    await devConsole.post("/store/switches/state", { mode, scope: companyId })
    await openApp("/more/subscription")

    await page.getByRole("button", { name: "Manage subscription" }).click()

    await expect(page.getByText(badge, { exact: true })).toBeVisible()
  })
}

test("the operator's return link activates its receipt, which leaves the address", async ({
  page,
  company,
  openApp,
}) => {
  const purchase = await page.request.post("/dev/store/purchase", {
    headers: { Authorization: `Bearer ${company.logins.admin.token}` },
    data: { planCode: "pro" },
  })

  await openApp(`/more/subscription?receipt=${(await purchase.json()).receipt}`)

  await expect(page.getByRole("heading", { name: "Pro plan" })).toBeVisible()
  await expect(page).toHaveURL("/more/subscription")
})

test("the console's form sets a company's plan", async ({ page, api, company }) => {
  await page.goto(`${getServerEnvironment().consoleUrl}/store`)

  await page.getByRole("combobox", { name: /^Company/ }).selectOption(company.companyId)
  await page.getByRole("combobox", { name: /^Plan/ }).selectOption("pro")
  await page.getByRole("button", { name: "Set plan" }).click()

  await expect.poll(async () => (await api.get("/subscription")).scanPhotoLimit).toBe(50)
})
