import { screen } from "@testing-library/react-native"

import { buildFinding, createInspectionServer } from "../../../test/inspection-server"
import { renderApp } from "../../../test/render-app"
import { fillField, pressButton } from "../../../test/user-actions"

test("opens an article found by a word in its body", async () => {
  await renderApp({ url: "/library" })

  await fillField("Search articles", "slump")
  await pressButton(/Grouting/)

  expect(await screen.findByText("8 to 11 in.")).toBeOnTheScreen()
})

test("says when a search has no matches", async () => {
  await renderApp({ url: "/library" })

  await fillField("Search articles", "drywall")

  expect(screen.getByText("No matches")).toBeOnTheScreen()
})

test("shows a reviewer an article's standards and what governs", async () => {
  await renderApp({ url: "/library/tolerances", role: "reviewer" })

  expect(await screen.findByText("TMS 602")).toBeOnTheScreen()
  expect(screen.getByText(/Project documents and local code govern/)).toBeOnTheScreen()
})

test("offers the library for an unknown slug", async () => {
  await renderApp({ url: "/library/unknown" })

  await pressButton("Open the library")

  expect(await screen.findByLabelText("Search articles")).toBeOnTheScreen()
})

test("opens a condition's article from its finding", async () => {
  const finding = buildFinding()
  const { server, inspection } = createInspectionServer({ findings: [finding] })
  await renderApp({ server, url: `/inspections/${inspection.id}/findings/${finding.id}` })

  await pressButton("Reference: Chimneys")

  expect(await screen.findByRole("heading", { name: "Height: 3-2-10" })).toBeOnTheScreen()
})
