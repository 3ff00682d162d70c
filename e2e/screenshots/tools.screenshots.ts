import { captureScreen, expect, test } from "../support"
import { completeInspection, createDraftInspection } from "../support/inspections"
import { fillFields, getField, getResultCard, selectOption, tapKeys } from "../support/tools"

const TOOL_NAMES = {
  block: "Block count",
  mortar: "Mortar Bags",
  grout: "Grout fill",
  repointing: "Repointing",
  converter: "Unit converter",
  coursing: "Coursing",
  "mortar-type": "Mortar type",
  weather: "Weather",
  chimney: "Chimney height",
  steps: "Step layout",
  crack: "Crack width",
}

test("tools", async ({ page, openApp }) => {
  test.slow()
  await openApp("/tools")
  await expect(page.getByRole("button", { name: "Brick count" })).toBeVisible()
  await captureScreen(page, "tools")

  for (const [id, name] of Object.entries(TOOL_NAMES)) {
    await page.getByRole("button", { name }).tap()
    await expect(getResultCard(page)).toBeVisible()
    await captureScreen(page, `tool-${id}`)
    await page.getByRole("button", { name: "Back", exact: true }).tap()
  }
})

test("brick count", async ({ page, openApp }) => {
  await openApp("/tools/brick")
  await fillFields(page, { Openings: "21" })
  await page.getByRole("button", { name: "Hide keypad" }).tap()
  await captureScreen(page, "tool-brick", { allSizes: true })

  await selectOption(page, "Bond", "Flemish")
  await getField(page, "Length").tap()
  await tapKeys(page, "2", "4", "Feet", "6", "1/2", "Inch")
  await captureScreen(page, "tool-keypad")

  await fillFields(page, { Height: "9 6" })
  await captureScreen(page, "tool-error")
})

test("library", async ({ page, openApp }) => {
  await openApp("/library")
  await expect(page.getByRole("searchbox")).toBeVisible()
  await captureScreen(page, "library")

  await page.getByRole("button", { name: /^Mortar types/ }).tap()
  await expect(page.getByRole("table")).toBeVisible()
  await captureScreen(page, "article")

  await page.getByRole("button", { name: "Back", exact: true }).tap()
  await page.getByRole("button", { name: /^Silica dust/ }).tap()
  await page.getByRole("heading", { name: "Standards" }).scrollIntoViewIfNeeded()
  await captureScreen(page, "article-end")
})

test("materials estimate", async ({ page, api, openApp }) => {
  const wall = { assemblyKind: "wall", assembly: "Front Wall" } as const
  const { inspectionId } = await createDraftInspection(api, [
    { ...wall, conditionCode: "joint_eroded", quantity: 140 },
    { ...wall, conditionCode: "unit_spalled", quantity: 24 },
    { ...wall, conditionCode: "surface_moss", quantity: 30 },
  ])
  await completeInspection(api, inspectionId)
  await openApp(`/inspections/${inspectionId}`)
  await page.getByText(/^Assumes one wythe/).scrollIntoViewIfNeeded()
  await captureScreen(page, "materials-estimate")
})
