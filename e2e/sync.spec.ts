import { expect, goOffline, goOnline, signInWithPassword, test } from "./support"
import { createLeadWithNotesPath, saveNote } from "./support/sync"

const NOTE_URL_PATTERN = /\/api\/leads\/.+\/activities$/

async function listNoteBodies(api, leadId) {
  const { activities } = await api.get(`/leads/${leadId}`)
  return activities.filter(({ kind }) => kind === "note").map(({ body }) => body)
}

test("two tabs share one outbox and never send a change twice", async ({
  page,
  context,
  api,
  openApp,
}) => {
  const lead = await createLeadWithNotesPath(api)
  await openApp(lead.notesPath)
  await expect(page.getByRole("textbox", { name: "Add a note" })).toBeVisible()
  await goOffline(page)
  const secondTab = await context.newPage()
  await secondTab.goto(lead.notesPath)
  await saveNote(page, "From the first tab")
  await saveNote(secondTab, "From the second tab")
  await expect(page.getByText("From the second tab")).toBeVisible()
  const sentBodies = []
  context.on("request", (request) => {
    if (NOTE_URL_PATTERN.test(request.url())) sentBodies.push(request.postDataJSON().body)
  })

  await Promise.all([goOnline(page), goOnline(secondTab)])

  for (const tab of [page, secondTab]) await expect(tab.getByText("pending sync")).toHaveCount(0)
  expect(sentBodies).toEqual(["From the first tab", "From the second tab"])
})

test("a note whose response is lost is saved once", async ({ page, api, openApp }) => {
  const lead = await createLeadWithNotesPath(api)
  await openApp(lead.notesPath)
  await page.route(
    NOTE_URL_PATTERN,
    async (route) => {
      await route.fetch()
      await route.abort("connectionreset")
    },
    { times: 1 },
  )
  const replayResponse = page.waitForResponse(NOTE_URL_PATTERN)

  await saveNote(page, "Chimney leans")
  await replayResponse

  await expect(page.getByText("pending sync")).toHaveCount(0)
  expect(await listNoteBodies(api, lead.id)).toEqual(["Chimney leans"])
})

test("a note survives signing out, and is sent after signing in again", async ({
  page,
  api,
  company,
}) => {
  const lead = await createLeadWithNotesPath(api)
  await signInWithPassword(page, company.logins.admin)
  await expect(page.getByText("Priya Raman")).toBeVisible()
  await goOffline(page)
  await page.goto(lead.notesPath)
  await saveNote(page, "Chimney leans")
  await page.goto("/more")
  await page.getByRole("button", { name: "Sign out" }).click()
  await page.getByRole("button", { name: "Sign out and keep changes" }).click()
  await expect(page.getByRole("button", { name: "Sign in" })).toBeVisible()

  await goOnline(page)
  await signInWithPassword(page, company.logins.admin)

  await expect.poll(() => listNoteBodies(api, lead.id)).toEqual(["Chimney leans"])
})
