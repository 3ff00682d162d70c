import type { Page } from "@playwright/test"

import {
  downloadFile,
  drawWallPhoto,
  expect,
  expectAccessible,
  getServerEnvironment,
  pickFiles,
  signInWithPassword,
  test,
} from "./support"
import { createEmailAddress, openMail, runCreateCompany } from "./support/accounts"

const FIRST_PASSWORD = "running-bond-1"
const SECOND_PASSWORD = "flemish-bond-2"

test.use({ role: "admin" })

async function acceptMailedInvitation(page: Page, email: string, name: string) {
  await openMail(page, email, "Join Bond Beam Masonry")
  await page.getByRole("link", { name: "Accept the invitation" }).click()
  await page.getByLabel("Your name").fill(name)
  await page.getByLabel("Password", { exact: true }).fill(FIRST_PASSWORD)
  await page.getByRole("button", { name: "Accept invitation" }).click()
  await expect(page.getByText("No leads yet")).toBeVisible()
}

async function resetPasswordByMail(page: Page, email: string) {
  await openMail(page, email, "Reset your Wythe password")
  await page.getByRole("link", { name: "Choose a new password" }).click()
  await page.getByLabel("New password", { exact: true }).fill(SECOND_PASSWORD)
  await page.getByRole("button", { name: "Save and sign in" }).click()
}

test("goes from create-company through an invitation, a reset and a removal", async ({
  page: adminPage,
  browser,
  company,
}) => {
  test.slow()
  const adminEmail = createEmailAddress("ann")
  const crewEmail = createEmailAddress("luis")
  const crewContext = await browser.newContext()
  const crewPage = await crewContext.newPage()

  await test.step("the first admin joins by the mailed link", async () => {
    await runCreateCompany("Bond Beam Masonry", adminEmail)
    await acceptMailedInvitation(adminPage, adminEmail, "Ann Keller")
  })

  await test.step("an invited field user joins", async () => {
    await adminPage.getByRole("tab", { name: "More" }).click()
    await adminPage.getByRole("button", { name: "Team" }).click()
    await adminPage.getByRole("button", { name: "Invite someone" }).click()
    await adminPage.getByRole("textbox", { name: "Email" }).fill(crewEmail)
    await adminPage.getByRole("button", { name: "Send invitation" }).click()
    await adminPage.getByRole("button", { name: "Done" }).click()
    await acceptMailedInvitation(crewPage, crewEmail, "Luis Peña")
  })

  await test.step("they reset their password", async () => {
    await crewPage.getByRole("tab", { name: "More" }).click()
    await crewPage.getByRole("button", { name: "Sign out" }).click()
    await crewPage.getByRole("button", { name: "Sign out" }).last().click()
    await crewPage.getByRole("textbox", { name: "Email" }).fill(crewEmail)
    await crewPage.getByRole("button", { name: "Forgot password?" }).click()
    await crewPage.getByRole("button", { name: "Send reset link" }).click()
    await expect(crewPage.getByText("Check your email")).toBeVisible()
    await resetPasswordByMail(crewPage, crewEmail)
    await expect(crewPage.getByText("No leads yet")).toBeVisible()
  })

  await test.step("the admin removes them", async () => {
    await adminPage.getByRole("button", { name: /Luis Peña/ }).click()
    await adminPage.getByRole("button", { name: "Remove from team" }).click()
    await adminPage.getByRole("button", { name: "Remove", exact: true }).click()
    await expect(crewPage.getByText("Ask your admin for an invite")).toBeVisible()
  })

  await test.step("signing in again gives them no access", async () => {
    await crewPage.getByRole("button", { name: "Sign out" }).click()
    await expect(crewPage.getByRole("button", { name: "Sign in" })).toBeVisible()
    await signInWithPassword(crewPage, {
      ...company.logins.field,
      email: crewEmail,
      password: SECOND_PASSWORD,
    })
    await expect(crewPage.getByText("Ask your admin for an invite")).toBeVisible()
  })
  await crewContext.close()
})

test("a reset link works in a browser that is still signed in", async ({
  page,
  api,
  company,
  openApp,
}) => {
  const { email } = company.logins.admin
  await openApp()
  await api.post("/auth/request-reset", { email })

  await resetPasswordByMail(page, email)

  await expect(page.getByText("No leads yet")).toBeVisible()
})

test("offers the link when the mail server refuses an invitation", async ({
  page,
  devConsole,
  openApp,
}) => {
  const email = createEmailAddress("luis")
  await devConsole.post("/mail/switches/delivery", { mode: "refuse", scope: email })
  await openApp("/more/invite")

  await page.getByRole("textbox", { name: "Email" }).fill(email)
  await page.getByRole("button", { name: "Send invitation" }).click()

  await expect(page.getByText("The email didn’t go out")).toBeVisible()
})

test("shows the uploaded logo", async ({ page, openApp }) => {
  await openApp("/more/company")

  await pickFiles(page.getByRole("button", { name: "Add logo" }), [
    await drawWallPhoto(page, { seed: 1, width: 300, height: 200 }),
  ])

  await expect(page.getByRole("img", { name: "Company logo" })).toBeVisible()
})

test("downloads the export as one ZIP file", async ({ page, openApp }) => {
  await openApp("/more/export")

  const { name, buffer } = await downloadFile(page.getByRole("button", { name: "Download export" }))

  expect(name).toMatch(/^wythe-export-[\d-]+\.zip$/)
  expect(buffer.includes("members.csv")).toBe(true)
})

test("the only admin deletes the company, and its crew loses access", async ({
  page,
  company,
  openApp,
  openDevice,
}) => {
  const crewPage = await openDevice({ role: "field" })
  await openApp("/more/delete-account")

  await page.getByLabel("Company name").fill("Keystone Masonry")
  await page.getByLabel("Your password").fill(company.logins.admin.password)
  await page.getByRole("button", { name: "Delete company and account" }).click()
  await page.getByRole("button", { name: "Delete forever" }).click()

  await expect(page.getByRole("textbox", { name: "Email" })).toHaveValue("")
  await expect(crewPage.getByText("Ask your admin for an invite")).toBeVisible()
})

test("the stand-in console lists the mail that the server sent", async ({ page, api }) => {
  const email = createEmailAddress("luis")
  await api.post("/invitations", { email, role: "field" })

  await page.goto(getServerEnvironment().consoleUrl)

  await expect(page.getByText(`To ${email}`)).toBeVisible()
})

for (const [path, text] of [
  ["/more/team", "Maria Ortiz"],
  ["/more/invite", "Send invitation"],
  ["/more/company", "License number"],
  ["/more/subscription", "50 photos per scan"],
  ["/more/delete-account", "Export first"],
] as const) {
  test(`${path} has no serious accessibility violation`, async ({ page, openApp }) => {
    await openApp(path)
    await page.getByText(text, { exact: true }).waitFor()

    await expectAccessible(page)
  })
}
