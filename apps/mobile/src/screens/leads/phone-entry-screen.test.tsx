import { screen, waitFor } from "@testing-library/react-native"

import { buildLeadSummary } from "../../../test/builders"
import { createLeadServer, listRequestBodies } from "../../../test/lead-server"
import { renderApp } from "../../../test/render-app"
import { fillField, pressButton } from "../../../test/user-actions"

async function renderPhoneEntry(leads = []) {
  const server = createLeadServer({ leads })
  const app = await renderApp({ server, url: "/leads/new" })
  return { server, app }
}

test.each(["", "610555014"])("refuses the incomplete number %j", async (phone) => {
  const { server } = await renderPhoneEntry()

  await fillField("Phone number", phone)
  await pressButton("Create prospect")

  expect(await screen.findByText("Enter a complete number")).toBeOnTheScreen()
  expect(server.listRequests("POST /api/leads")).toEqual([])
})

test("formats appended digits", async () => {
  await renderPhoneEntry()

  await fillField("Phone number", "6105550")

  expect(screen.getByLabelText("Phone number")).toHaveDisplayValue("(610) 555-0")
})

test("lets the closing parenthesis be deleted", async () => {
  await renderPhoneEntry()
  await fillField("Phone number", "610")

  await fillField("Phone number", "(610")

  expect(screen.getByLabelText("Phone number")).toHaveDisplayValue("(610")
})

test("creates a prospect for a new number", async () => {
  const { server } = await renderPhoneEntry()

  await fillField("Phone number", "6105550142")
  await fillField("Name (optional)", "Rachel Whitcomb")
  await pressButton("Create prospect")

  await waitFor(() =>
    expect(listRequestBodies(server, "POST /api/leads")).toEqual([
      { id: expect.any(String), source: "phone", name: "Rachel Whitcomb", phone: "(610) 555-0142" },
    ]),
  )
})

test("opens the new prospect while offline", async () => {
  const { app } = await renderPhoneEntry()
  await app.setOnline(false)

  await fillField("Phone number", "+442079460123")
  await pressButton("Create prospect")

  expect(await screen.findByRole("heading", { name: "+44 20 7946 0123" })).toBeOnTheScreen()
})

test("opens the lead that already has the number", async () => {
  const lead = buildLeadSummary({ name: "Rachel Whitcomb", phoneE164: "+16105550142" })
  const { server } = await renderPhoneEntry([lead])

  await fillField("Phone number", "610.555.0142")
  await pressButton("Open lead")

  expect(await screen.findByRole("heading", { name: "Rachel Whitcomb" })).toBeOnTheScreen()
  expect(server.listRequests("POST /api/leads")).toEqual([])
})
