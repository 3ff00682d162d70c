import { writeFile } from "node:fs/promises"
import path from "node:path"

import { captureScreen, downloadFile, expect, test } from "../support"
import { OUTPUT_DIRECTORY } from "../support/paths"
import { drawSignature, getAnswer, getButton } from "../support/qa"

test("empty list and new record", async ({ page, openApp }) => {
  await openApp("/qa")
  await expect(page.getByText("No QA records yet")).toBeVisible()
  await captureScreen(page, "qa-list-empty")
  await getButton(page, "New QA").click()
  await page.getByRole("radio", { name: "Chimney" }).click()
  await captureScreen(page, "qa-new")
})

test.describe("sample company", () => {
  test.use({ seed: "sample", role: "admin" })

  test("checklist", async ({ page, openApp }) => {
    await openApp("/qa")
    await expect(getButton(page, /Millrace parapet/)).toBeVisible()
    await captureScreen(page, "qa-list")
    await getButton(page, /Millrace parapet/).click()
    await expect(getAnswer(page, "I-1", "Pass")).toBeVisible()
    await page.goto(`${page.url()}?itemCode=II-35`)
    await expect(getAnswer(page, "II-36", "Fail")).toBeInViewport()
    await captureScreen(page, "qa-checklist", { allSizes: true })
    await getButton(page, /^Head joints are within/).click()
    await getButton(page, "Decrease").dblclick()
    await captureScreen(page, "qa-item")
    await page.keyboard.press("Escape")
    await getButton(page, "Search and filter").click()
    await page.getByRole("radio", { name: "Failed" }).click()
    await captureScreen(page, "qa-search")
    await getButton(page, "Needs an Exhibit A entry").click()
    await captureScreen(page, "qa-discrepancy-form")
  })

  test("exhibits and approvals", async ({ page, openApp }) => {
    await openApp("/qa")
    await getButton(page, /Orchard Lane chimney/).click()
    await getButton(page, "Exhibits & approvals").click()
    await captureScreen(page, "qa-approvals")
    await getButton(page, "QC approval is missing").click()
    await drawSignature(page)
    await captureScreen(page, "qa-signature")
    await getButton(page, /^Approve$/).click()
    await page.getByRole("radio", { name: "Exhibit B" }).click()
    await captureScreen(page, "qa-exhibit-b")
    await page.getByRole("radio", { name: "Exhibit A" }).click()
    await captureScreen(page, "qa-exhibit-a")
    await getButton(page, /^A-2 ·/).click()
    await captureScreen(page, "qa-discrepancy")
    await getButton(page, "Log action").click()
    await captureScreen(page, "qa-resolution-form")
  })

  test("closed record", async ({ page, openApp }) => {
    await openApp("/qa")
    await getButton(page, /Keswick garage lintel/).click()
    await getButton(page, "Exhibits & approvals").click()
    await captureScreen(page, "qa-closed")
    const { buffer } = await downloadFile(getButton(page, "Share PDF"))
    await writeFile(path.join(OUTPUT_DIRECTORY, "screenshots", "qa-record.pdf"), buffer)
    await getButton(page, "Signed report").click()
    await expect(page.getByText("Resolved discrepancies")).toBeVisible()
    await captureScreen(page, "qa-report")
    await getButton(page, "Back").click()
    await getButton(page, "More actions").click()
    await getButton(page, "History").click()
    await expect(page.getByText("Record created")).toBeVisible()
    await captureScreen(page, "qa-history")
  })
})
