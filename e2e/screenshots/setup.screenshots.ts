import { captureScreen, expect, test } from "../support"

test.use({ role: "admin" })

test("setup guide of a new company", async ({ page, openApp }) => {
  await openApp("/leads")
  const banner = page.getByRole("button", { name: /Finish setting up/ })
  await expect(banner).toBeVisible()
  await captureScreen(page, "setup-banner", { allSizes: true })
  await banner.click()
  await expect(page.getByText("Hide this guide")).toBeInViewport()
  await captureScreen(page, "setup-steps")
})
