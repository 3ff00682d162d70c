import { act, render, screen } from "@testing-library/react-native"
import { Dimensions, Text } from "react-native"

import { buildLeadSummary, buildPropertySummary } from "../../test/builders"
import { createLeadServer } from "../../test/lead-server"
import { renderApp } from "../../test/render-app"
import { PASSWORD } from "../../test/stub-server"
import { fillField, pressButton, pressControl } from "../../test/user-actions"
import { ScreenBoundary } from "./screen-boundary"

const initialWindow = Dimensions.get("window")
const rachel = buildLeadSummary({ name: "Rachel Whitcomb" })
const priya = buildLeadSummary({ name: "Priya Raman" })
const property = buildPropertySummary({ address: "418 Orchard Lane, Media, PA 19063" })

function renderAt(url, options = {}) {
  const server = createLeadServer({ leads: [rachel, priya], properties: [property] })
  return renderApp({ server, url, ...options })
}

function setWindowWidth(width) {
  return act(async () => Dimensions.set({ window: { ...initialWindow, width } }))
}

beforeEach(() => setWindowWidth(390))

test("returns from a linked screen to the list of its tab", async () => {
  await renderAt(`/properties/${property.id}`)

  await pressButton("Back")

  expect(await screen.findByRole("tab", { name: "Properties" })).toBeSelected()
})

test("continues to a linked screen after signing in", async () => {
  const { server } = await renderAt(`/leads/${rachel.id}`, { isSignedIn: false })

  await fillField("Email", server.me.user.email)
  await fillField("Password", PASSWORD)
  await pressButton("Sign in")

  expect(await screen.findByRole("heading", { name: "Rachel Whitcomb" })).toBeOnTheScreen()
})

test("keeps a reviewer out of the field tabs, also through a link", async () => {
  await renderAt(`/leads/${rachel.id}`, { role: "reviewer" })

  expect(await screen.findByRole("tab", { name: "More" })).toBeOnTheScreen()
  expect(screen.queryByRole("tab", { name: "Leads" })).toBeNull()
  expect(screen.queryByRole("tab", { name: "Properties" })).toBeNull()
})

test("keeps the open screen when a tablet rotates into the split view", async () => {
  await setWindowWidth(820)
  await renderAt(`/leads/${rachel.id}/edit`)
  await fillField("Name", "Rachel Moore")

  await setWindowWidth(1180)

  expect(await screen.findByText("Priya Raman")).toBeOnTheScreen()
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Rachel Moore")
})

test("replaces the right pane's screens when the split view's list opens a record", async () => {
  await setWindowWidth(1180)
  await renderAt(`/leads/${rachel.id}`)
  await pressButton("Edit lead")

  await pressButton(/Priya Raman/)

  expect(await screen.findByRole("heading", { name: "Priya Raman" })).toBeOnTheScreen()
  expect(screen.queryByLabelText("Name", { includeHiddenElements: true })).toBeNull()
})

test("opens another tab from the drawer while a record is open", async () => {
  await setWindowWidth(1180)
  await renderAt(`/leads/${rachel.id}`)

  await pressControl("tab", "Properties")

  expect(await screen.findByText("No property selected")).toBeOnTheScreen()
})

test("renders a crashed screen again on Retry", async () => {
  const consoleError = jest.spyOn(console, "error").mockImplementation(() => {})
  const readText = jest.fn(() => {
    throw new Error("Render failed")
  })
  const Content = () => <Text>{readText()}</Text>
  render(
    <ScreenBoundary>
      <Content />
    </ScreenBoundary>,
  )
  readText.mockReturnValue("Recovered")

  await pressButton("Retry")

  expect(screen.getByText("Recovered")).toBeOnTheScreen()
  consoleError.mockRestore()
})
