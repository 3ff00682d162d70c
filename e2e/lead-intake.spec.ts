import { randomUUID } from "node:crypto"

import {
  downloadFile,
  drawWallPhoto,
  expect,
  expectAccessible,
  goOffline,
  goOnline,
  pickFiles,
  test,
} from "./support"
import { createCsvFile, openLead } from "./support/lead-intake"

const RACHEL = { source: "phone", name: "Rachel Whitcomb", phone: "6105550142" }

test.describe("admin", () => {
  test.use({ role: "admin" })

  test("acceptance 3: a CSV of 3 rows reports 1 created, 1 duplicate and 1 rejected", async ({
    page,
    openApp,
    api,
  }) => {
    await api.post("/leads", { id: randomUUID(), ...RACHEL })
    await openApp("/leads")
    await page.getByRole("button", { name: "Add lead" }).click()
    await page.getByRole("button", { name: "CSV Import" }).click()

    await pickFiles(page.getByRole("button", { name: "Choose a file" }), [
      createCsvFile(["Name,Phone", "Ana Peña,610-555-0101", "Rachel W,(610) 555-0142", "Bo Li,"]),
    ])
    await page.getByRole("button", { name: "Preview" }).click()
    await page.getByRole("button", { name: "Import 1 lead" }).click()

    await expect(page.getByText("Import finished")).toBeVisible()
    for (const name of ["1 created", "1 duplicate", "1 rejected"])
      await expect(page.getByRole("tab", { name })).toBeVisible()
    await expectAccessible(page)
    const { buffer } = await downloadFile(
      page.getByRole("button", { name: "Download rejected rows" }),
    )
    expect(buffer.toString()).toContain("Bo Li,,4,No phone number")
    await page.getByRole("button", { name: "Done" }).click()
    await expect(page.getByRole("button", { name: /Ana Peña/ })).toBeVisible()
  })

  test("a deleted lead leaves another member's list", async ({
    page,
    openApp,
    openDevice,
    api,
  }) => {
    const lead = await api.post("/leads", { id: randomUUID(), ...RACHEL })
    const otherDevice = await openDevice({ role: "field", path: "/leads" })
    await expect(otherDevice.getByText("Rachel Whitcomb")).toBeVisible()
    await openApp(`/leads/${lead.id}`)

    await page.getByRole("button", { name: "More actions" }).click()
    await page.getByRole("button", { name: "Delete lead" }).click()
    await page.getByRole("button", { name: "Delete", exact: true }).click()

    await expect(otherDevice.getByText("No leads yet")).toBeVisible()
  })
})

test("a quote request sent without JavaScript arrives with its photo", async ({
  page,
  browser,
  openApp,
}) => {
  await openApp("/leads/quote-link")
  const url = await page.getByText(/\/q\/\w+$/).innerText()
  const customer = await browser.newPage({ javaScriptEnabled: false })
  await customer.goto(url)

  await customer.getByLabel("Your name").fill("Nadia Brooks")
  await customer.getByLabel("Phone", { exact: true }).fill("610 555 0177")
  await customer.getByLabel("What needs doing?").fill("<b>Loose</b> front steps")
  await customer.getByLabel("Photos").setInputFiles(await drawWallPhoto(page, { seed: 1 }))
  await customer.getByRole("button", { name: "Send request" }).click()

  await expect(customer.getByRole("heading", { name: "Request sent" })).toBeVisible()
  await customer.close()
  await openApp("/leads")
  await expect(page.getByText("<b>Loose</b> front steps")).toBeVisible()
  await openLead(page, "Nadia Brooks", "Attachments")
  await expect(page.getByRole("button", { name: "Photo 1 of 1, lead" })).toBeVisible()
})

test("the quote form is accessible and needs only a name and a phone", async ({ page, api }) => {
  await page.goto((await api.get("/quote-link")).url)
  await expectAccessible(page)

  await page.getByLabel("Your name").fill("Nadia Brooks")
  await page.getByLabel("Phone", { exact: true }).fill("610 555 0177")
  await page.getByRole("button", { name: "Send request" }).click()

  await expect(page.getByRole("heading", { name: "Request sent" })).toBeVisible()
})

test("a document added offline uploads later and downloads unchanged", async ({
  page,
  openApp,
  api,
}) => {
  const lead = await api.post("/leads", { id: randomUUID(), ...RACHEL })
  const file = {
    name: "Gate code.txt",
    mimeType: "text/plain",
    buffer: Buffer.from("Gate code 4410"),
  }
  await openApp(`/leads/${lead.id}?tab=attachments`)
  await expect(page.getByText("No attachments yet")).toBeVisible()
  await goOffline(page)

  await pickFiles(page.getByRole("button", { name: "File or audio" }), [file])
  await expect(page.getByRole("button", { name: /Gate code.*pending sync/ })).toBeVisible()
  await goOnline(page)
  await page.getByRole("button", { name: /Gate code/ }).click()

  expect(await downloadFile(page.getByRole("button", { name: "Open", exact: true }))).toEqual({
    name: file.name,
    buffer: file.buffer,
  })
})

test("a note's follow-up shows in the list until it is marked done", async ({
  page,
  openApp,
  api,
}) => {
  const lead = await api.post("/leads", { id: randomUUID(), ...RACHEL })
  await openApp(`/leads/${lead.id}?tab=notes`)

  await page.getByLabel("Add a note").fill("Call about the quote")
  await page.getByRole("checkbox", { name: "Tomorrow" }).click()
  await page.getByRole("button", { name: "Save note" }).click()
  await page.getByRole("button", { name: "Back" }).click()
  await openLead(page, "Rachel Whitcomb.*Follow up tomorrow")
  await page.getByRole("button", { name: "Mark done" }).click()

  await expect
    .poll(async () => (await api.get(`/leads/${lead.id}`)).activities[0].body)
    .toBe("Follow-up done")
})

test.describe("sample company", () => {
  test.use({ seed: "sample" })

  test("Due starts with the longest overdue lead", async ({ page, openApp }) => {
    await openApp("/leads")

    await page.getByRole("radio", { name: /^Due \d/ }).click()

    await expect(page.getByRole("button", { name: /Prospect/ })).toHaveCount(2)
    const overdueBox = await page.getByText("Priya Raman").boundingBox()
    const todayBox = await page.getByText("Tom O’Rourke").boundingBox()
    expect(overdueBox?.y).toBeLessThan(todayBox?.y ?? 0)
  })

  test("a voicemail seeks and plays on from there", async ({ page, openApp }) => {
    await openApp("/leads")
    await openLead(page, "Rachel Whitcomb", "Attachments")
    await page.getByRole("button", { name: /Voicemail/ }).click()
    const seekBar = page.getByRole("slider", { name: "Playback position" })
    const getSeconds = async () => Number(await seekBar.getAttribute("aria-valuenow"))
    await expect(seekBar).toHaveAttribute("aria-valuemax", "24")

    await seekBar.click()
    await expect.poll(getSeconds).toBeGreaterThan(10)
    await page.getByRole("button", { name: "Play", exact: true }).click()

    await expect.poll(getSeconds).toBeGreaterThan(12)
  })
})
