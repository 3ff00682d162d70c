import { randomUUID } from "node:crypto"

import { expect, expectAccessible, signInWithPassword, test } from "./support"
import { createInvitationPath } from "./support/sync"

test("signs in with a password, and stays signed in after a reload", async ({ page, company }) => {
  await signInWithPassword(page, company.logins.field)
  await expect(page.getByText("No leads yet")).toBeVisible()

  await page.reload()

  await expect(page.getByText("No leads yet")).toBeVisible()
})

test("names a wrong password on an accessible form", async ({ page, company }) => {
  await signInWithPassword(page, { ...company.logins.field, password: "wrong password" })

  await expect(page.getByText("That email and password do not match.")).toBeVisible()
  await expectAccessible(page)
})

test("returns to Sign-in when the token is revoked", async ({ page, api, openApp }) => {
  await openApp()
  await expect(page.getByText("No leads yet")).toBeVisible()

  await api.post("/auth/sign-out", {})
  await page.reload()

  await expect(page.getByText("You were signed out")).toBeVisible()
})

test("the first admin accepts the invitation from create-company", async ({ page }) => {
  await page.goto(
    await createInvitationPath("Brandywine Stone", `${randomUUID()}@brandywine.example`),
  )
  await expect(page.getByRole("heading", { name: "Join Brandywine Stone" })).toBeVisible()

  await page.getByLabel("Your name").fill("Sam Reed")
  await page.getByLabel("Password", { exact: true }).fill("a long password")
  await page.getByRole("button", { name: "Accept invitation" }).click()

  await expect(page.getByText("No leads yet")).toBeVisible()
})
