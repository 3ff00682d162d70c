import { fireEvent, screen, waitFor } from "@testing-library/react-native"

import { buildLeadSummary } from "../../../test/builders"
import { FakeSharingService } from "../../../test/fakes/fake-sharing-service"
import { createLeadServer } from "../../../test/lead-server"
import { renderApp } from "../../../test/render-app"
import { fillField, pressButton, pressControl } from "../../../test/user-actions"
import { TOOLS } from "../../tools/catalog"

async function focusField(label) {
  fireEvent(await screen.findByLabelText(label), "focus")
}

async function pressKeys(...names) {
  for (const name of names) await pressButton(name)
}

test("opens a calculator from More", async () => {
  await renderApp({ url: "/more" })

  await pressButton(/^Tools/)
  await pressButton(/^Brick count/)

  expect(await screen.findByText("1,418 bricks")).toBeOnTheScreen()
})

test.each(TOOLS)("shows a result for the defaults of $id", async ({ id }) => {
  await renderApp({ url: `/tools/${id}` })

  expect(await screen.findByLabelText("Result")).toBeOnTheScreen()
})

test("updates the result when a choice changes", async () => {
  await renderApp({ url: "/tools/brick" })

  await pressControl("radio", "2")

  expect(screen.getByText("2,835 bricks")).toBeOnTheScreen()
})

test("replaces the result with a message for an ambiguous length", async () => {
  await renderApp({ url: "/tools/brick" })

  await fillField("Length", "12 6")

  expect(screen.getByRole("alert")).toHaveTextContent(/Mark the feet and inches/)
  expect(screen.queryByLabelText("Result")).toBeNull()
})

describe("keypad", () => {
  test("enters feet, inches and a fraction over the previous text", async () => {
    await renderApp({ url: "/tools/brick" })
    await focusField("Length")

    await pressKeys("9", "Feet", "6", "1/2", "Inch")

    expect(screen.getByLabelText("Length")).toHaveDisplayValue(`9' 6½"`)
  })

  test("edits the following field after Next", async () => {
    await renderApp({ url: "/tools/brick" })
    await focusField("Length")

    await pressKeys("Next", "8")

    expect(screen.getByLabelText("Height")).toHaveDisplayValue("8")
  })

  test("closes after the last field", async () => {
    await renderApp({ url: "/tools/brick" })
    await focusField("Waste")

    await pressButton("Done")

    expect(screen.queryByLabelText("Keypad")).toBeNull()
  })
})

test("remembers the inputs after a restart", async () => {
  const app = await renderApp({ url: "/tools/block" })
  await fillField("Length", "40")

  await app.restart()

  expect(await screen.findByLabelText("Length")).toHaveDisplayValue("40")
})

test("undoes a reset", async () => {
  await renderApp({ url: "/tools/block" })
  await fillField("Length", "40")
  await pressButton("Reset")
  expect(screen.getByLabelText("Length")).toHaveDisplayValue("20'")

  await pressButton("Undo")

  expect(screen.getByLabelText("Length")).toHaveDisplayValue("40")
})

test("shares the result with its inputs", async () => {
  const sharing = new FakeSharingService()
  await renderApp({ url: "/tools/block", services: { sharing } })

  await pressButton("Share result")

  expect(sharing.texts).toEqual([
    expect.stringMatching(
      /^Block count: 237 blocks.*Length: 20' · Height: 10' · Openings: None · Waste: 5%/s,
    ),
  ])
})

test("saves the result as a note on a lead", async () => {
  const server = createLeadServer({ leads: [buildLeadSummary({ name: "Priya Raman" })] })
  await renderApp({ server, url: "/tools/block" })

  await pressButton("Save to a lead")
  await pressButton(/Priya Raman/)

  await waitFor(() =>
    expect(server.listRequests("POST /api/leads/:id/activities")).toMatchObject([
      { body: { kind: "note", body: expect.stringContaining("237 blocks") } },
    ]),
  )
})

test("offers a reviewer no lead to save to", async () => {
  await renderApp({ url: "/tools/block", role: "reviewer" })

  await screen.findByRole("button", { name: "Share result" })

  expect(screen.queryByRole("button", { name: "Save to a lead" })).toBeNull()
})
