import { randomUUID } from "node:crypto"

import { expect, expectAccessible, goOffline, goOnline, test } from "./support"
import {
  fillFields,
  getField,
  getKeypadKey,
  getResultCard,
  selectOption,
  tapKeys,
} from "./support/tools"

const TOOL_CASES: {
  title: string
  inputs: Record<string, string>
  choice?: [field: string, option: string]
  expected: string
}[] = [
  { title: "Brick count", inputs: { Length: "20’ 0”", Openings: "21" }, expected: "1,269" },
  { title: "Block count", inputs: { Length: "40 ft", Height: "8" }, expected: "378" },
  {
    title: "Mortar Bags",
    inputs: { "Units to lay": "360" },
    choice: ["Unit", "Block"],
    expected: "28bags",
  },
  { title: "Grout fill", inputs: { Length: "40", Height: `96"` }, expected: "1.08cu yd" },
  { title: "Repointing", inputs: { Area: "200" }, expected: "1,158 ft" },
  { title: "Unit converter", inputs: { Amount: `12' 6"` }, expected: "3.81m" },
  { title: "Coursing", inputs: { "Wall height": "4" }, expected: "18courses" },
  { title: "Mortar type", inputs: {}, choice: ["Building", "Steps or paving"], expected: "Type S" },
  { title: "Weather", inputs: { "Air now": "18" }, expected: "enclosure" },
  { title: "Chimney height", inputs: { "Run to the ridge": "6" }, expected: "5 ft" },
  { title: "Step layout", inputs: { "Total rise": "35" }, expected: "5risers" },
  { title: "Crack width", inputs: { Width: "3/8" }, expected: "Category 3" },
]

test("uses every tool offline", async ({ page, openApp }) => {
  test.slow()
  await openApp("/more")
  await page.getByRole("button", { name: /^Tools/ }).waitFor()
  await goOffline(page)
  await page.getByRole("button", { name: /^Tools/ }).tap()

  for (const { title, inputs, choice, expected } of TOOL_CASES) {
    await test.step(title, async () => {
      await page.getByRole("button", { name: title }).tap()
      await fillFields(page, inputs)
      if (choice) await selectOption(page, ...choice)
      await expect(getResultCard(page)).toContainText(expected)
      await page.getByRole("button", { name: "Back", exact: true }).tap()
    })
  }
})

test("finds and opens an article offline", async ({ page, openApp }) => {
  await openApp("/more")
  await page.getByRole("button", { name: /^Tools/ }).waitFor()
  await goOffline(page)

  await page.getByRole("button", { name: /^Reference library/ }).tap()
  await page.getByRole("searchbox").fill("cricket")
  await page.getByRole("button", { name: /^Chimneys/ }).tap()

  await expect(page.getByRole("cell", { name: "1/3 the width" })).toBeVisible()
  await expectAccessible(page)
})

test("enters feet, inches and a fraction on the keypad", async ({ page, openApp }) => {
  await openApp("/tools/brick")

  await getField(page, "Length").tap()
  await tapKeys(page, "1", "2", "Feet", "6", "3/8", "Inch")

  await expect(getField(page, "Length")).toHaveValue(`12' 6⅜"`)
  await expect(getField(page, "Length")).toBeFocused()
  await expectAccessible(page)
})

test("scrolls the edited field clear of the keypad on a small phone", async ({ page, openApp }) => {
  await page.setViewportSize({ width: 360, height: 640 })
  await openApp("/tools/grout")

  await getField(page, "Bond beams").tap()
  await getKeypadKey(page, "Next").tap()

  await expect(getField(page, "Extra waste")).toBeInViewport({ ratio: 1 })
})

test("delivers a result that was saved to a lead offline", async ({ page, api, openApp }) => {
  const lead = await api.post("/leads", { id: randomUUID(), source: "phone", name: "Priya Raman" })
  await openApp("/tools/block")
  await page.getByRole("button", { name: "Save to a lead" }).tap()
  await expect(page.getByRole("button", { name: /Priya Raman/ })).toBeVisible()
  await goOffline(page)

  await page.getByRole("button", { name: /Priya Raman/ }).tap()
  await expect(page.getByText("Saved as a note")).toBeVisible()
  await goOnline(page)

  await expect
    .poll(async () => JSON.stringify(await api.get(`/leads/${lead.id}`)))
    .toContain("Block count: 237 blocks")
})
