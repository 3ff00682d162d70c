import { randomUUID } from "node:crypto"

import { captureScreen, expect, goOffline, goOnline, signInWithPassword, test } from "../support"
import { createInvitationPath, createLeadWithNotesPath, saveNote } from "../support/sync"

test("sign-in", async ({ page, company }) => {
  await page.goto("/")
  await expect(page.getByRole("button", { name: "Sign in" })).toBeVisible()
  await captureScreen(page, "sign-in", { allSizes: true })

  await signInWithPassword(page, { ...company.logins.field, password: "wrong password" })
  await expect(page.getByRole("alert")).toBeVisible()
  await captureScreen(page, "sign-in-refused")

  await page.route("**/api/me", async (route) => {
    const me = await (await route.fetch()).json()
    await route.fulfill({
      json: { user: { ...me.user, email: "sam@keystone.example" }, company: null },
    })
  })
  await signInWithPassword(page, company.logins.field)
  await expect(page.getByText("Ask your admin for an invite")).toBeVisible()
  await captureScreen(page, "no-company")
})

test("invitation", async ({ page }) => {
  await page.goto(
    await createInvitationPath(
      "Brandywine Stone",
      `sam.${randomUUID().slice(0, 4)}@brandywine.example`,
    ),
  )
  await expect(page.getByLabel("Your name")).toBeVisible()
  await captureScreen(page, "invitation")

  await page.goto("/invitation?token=expired")
  await expect(page.getByText("can’t be used")).toBeVisible()
  await captureScreen(page, "invitation-expired")
})

test("More and the sync sheet", async ({ page, api, openApp }) => {
  const lead = await createLeadWithNotesPath(api)
  await openApp("/more")
  await expect(page.getByText("All changes synced")).toBeVisible()
  await captureScreen(page, "more", { allSizes: true })

  await goOffline(page)
  await page.goto(lead.notesPath)
  await saveNote(page, "Owner wants the chimney done before the first frost.")
  await saveNote(page, "Gate code is 4180.")
  await page.getByRole("button", { name: /Offline/ }).click()
  await expect(page.getByRole("button", { name: "Sync now" })).toBeInViewport({ ratio: 1 })
  await captureScreen(page, "sync-sheet-offline")

  const detail = "Your role can’t add notes. Ask an admin."
  await page.route("**/activities", (route) =>
    route.request().postDataJSON().body.startsWith("Owner")
      ? route.fulfill({ status: 403, json: { code: "forbidden", detail } })
      : route.fulfill({
          status: 500,
          json: { code: "internal_error", detail: "The server had a problem." },
        }),
  )
  await goOnline(page)
  await expect(page.getByText(/Trying again soon/)).toBeVisible()
  await captureScreen(page, "sync-sheet-rejected", { allSizes: true })

  await page.getByRole("button", { name: "Close" }).click()
  await expect(page.getByRole("dialog")).toHaveCount(0)
  await captureScreen(page, "rejected-row")

  await page.goto("/more")
  await page.getByRole("button", { name: "Sign out" }).click()
  await expect(page.getByRole("button", { name: "Discard changes" })).toBeInViewport({ ratio: 1 })
  await captureScreen(page, "sign-out-unsent")
})
