import { captureScreen, expect, goOffline, test } from "../support"

test.use({ seed: "sample" })

test("street mode", async ({ page, openApp }) => {
  await openApp("/canvass")
  await expect(page.getByRole("button", { name: /^Orchard Lane/ })).toBeVisible()
  await captureScreen(page, "canvass-street")
  await page.getByRole("button", { name: /^Orchard Lane/ }).tap()
  await captureScreen(page, "canvass-no-number")

  await goOffline(page)
  await page.getByRole("textbox", { name: "House number" }).fill("416")
  for (const label of ["No answer", "Interested", "Not interested"]) {
    const houseNumber = await page.getByRole("textbox", { name: "House number" }).inputValue()
    await page.getByRole("button", { name: label, exact: true }).tap()
    await expect(page.getByRole("textbox", { name: "House number" })).not.toHaveValue(houseNumber)
  }
  await captureScreen(page, "canvass-offline", { allSizes: true })
  await page.getByRole("button", { name: "Create lead" }).tap()
  await captureScreen(page, "canvass-lead")
})

test("visit from a property", async ({ page, openApp }) => {
  await openApp("/properties")
  await page.getByRole("button", { name: /^418 Orchard Lane/ }).tap()
  await expect(page.getByText("Canvass visit · Lead created")).toBeVisible()
  await captureScreen(page, "property-history")
  await page.getByRole("button", { name: "Log canvass visit" }).tap()
  await captureScreen(page, "canvass-visit")
})
