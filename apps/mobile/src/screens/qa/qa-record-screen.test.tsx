import { fireEvent, screen, waitFor, within } from "@testing-library/react-native"
import { CURRENT_QA_TEMPLATE } from "@wythe/domain/qa"

import { buildAnswer, createQaServer } from "../../../test/qa-server"
import { renderApp } from "../../../test/render-app"
import { fillField, pressButton, pressControl } from "../../../test/user-actions"
import { findArticle } from "../../library/catalog"

async function renderRecord(fields = {}, options = {}) {
  const context = createQaServer(fields)
  const app = await renderApp({
    server: context.server,
    url: `/qa/${context.record.id}`,
    ...options,
  })
  await screen.findByRole("tab", { name: /^Part I,/ })
  return { ...context, app }
}

async function findAnswer(itemCode, name) {
  const group = await screen.findByLabelText(new RegExp(`^${itemCode} `))
  return within(group).getByRole("radio", { name })
}

async function searchItems(query) {
  await pressButton("Search and filter")
  await fillField("Search all parts", query)
}

const listChanges = (record) => record.edits.map(({ itemCode, change }) => [itemCode, change.value])

describe("list and new record", () => {
  test("shows a record's project, status and percentage", async () => {
    const { server } = createQaServer({
      edits: [buildAnswer("I-1", "pass"), buildAnswer("I-2", "na")],
    })

    await renderApp({ server, url: "/qa" })

    expect(await screen.findByRole("button", { name: /Millrace parapet/ })).toHaveTextContent(
      /Open.*1%/,
    )
  })

  test("creates a record offline, with the job type's sections marked N/A", async () => {
    const { server, property } = createQaServer()
    const app = await renderApp({ server, url: "/qa" })
    await screen.findByText("Millrace parapet")
    await app.setOnline(false)
    await pressButton("New QA")
    await fillField("Project name", "East chimney")
    await pressButton(/Property/)
    await pressButton(new RegExp(`^${property.address.split(",")[0]}`))
    await pressControl("radio", "Chimney")

    await pressButton("Start checklist")

    expect(await screen.findByText("Open · 53 of 219 · 24%")).toBeOnTheScreen()
  })

  test("lists the record in its property's history", async () => {
    const { server, property } = createQaServer()

    await renderApp({ server, url: `/properties/${property.id}` })

    expect(await screen.findByText("QA · Millrace parapet")).toBeOnTheScreen()
  })

  test("asks for an update when the checklist is newer than the app", async () => {
    const { server, record } = createQaServer({ templateVersion: 99 })

    await renderApp({ server, url: `/qa/${record.id}` })

    expect(await screen.findByText("Update Wythe")).toBeOnTheScreen()
  })
})

describe("answers", () => {
  test("sends the answers made offline in one request", async () => {
    const { app, server, record } = await renderRecord()
    await app.setOnline(false)
    fireEvent.press(await findAnswer("I-1", "Pass"))
    fireEvent.press(await findAnswer("I-2", "Fail"))
    await screen.findByText("Open · 2 of 219 · 1%")

    await app.setOnline(true)

    await waitFor(() =>
      expect(listChanges(record)).toEqual([
        ["I-1", "pass"],
        ["I-2", "fail"],
      ]),
    )
    expect(server.listRequests("POST /api/qa-records/:id/responses")).toHaveLength(1)
  })

  test("shows an offline answer over one with a later time, as on a slow clock", async () => {
    const { app } = await renderRecord({
      edits: [buildAnswer("I-1", "pass", { createdAt: "2099-01-01T00:00:00.000Z" })],
    })
    await app.setOnline(false)

    fireEvent.press(await findAnswer("I-1", "Fail"))

    expect(await screen.findByText("Needs an Exhibit A entry")).toBeOnTheScreen()
  })

  test("does not render another row again", async () => {
    await renderRecord()
    const groupProps = (await screen.findByLabelText(/^I-2 /)).props

    fireEvent.press(await findAnswer("I-1", "Pass"))
    await screen.findByText("Open · 1 of 219 · 0%")

    expect(screen.getByLabelText(/^I-2 /).props.children).toBe(groupProps.children)
  })

  test("shows another device's answer live", async () => {
    const { publishRecord } = await renderRecord()

    publishRecord({ edits: [buildAnswer("I-1", "fail")] })

    expect(await screen.findByText("Needs an Exhibit A entry")).toBeOnTheScreen()
  })

  test("tells the author when a later edit replaced their answer", async () => {
    const { server, publishRecord } = await renderRecord()
    const ownEdit = buildAnswer("I-1", "fail", {
      createdBy: server.me.user.id,
      createdAt: "2026-01-01T00:00:00.000Z",
    })

    publishRecord({ edits: [ownEdit, buildAnswer("I-1", "pass")] })

    expect(await screen.findByText("Your answer on I-1 was replaced")).toBeOnTheScreen()
  })

  test("marks only the unanswered items of a section N/A", async () => {
    const { record } = await renderRecord({ edits: [buildAnswer("I-1", "fail")] })

    await pressButton("Mark section N/A: Documents")

    await waitFor(() =>
      expect(listChanges(record).filter(([, value]) => value === "na")).toHaveLength(8),
    )
  })

  test("undoes Mark section N/A", async () => {
    await renderRecord()
    await pressButton("Mark section N/A: Documents")
    await screen.findByText("Open · 9 of 219 · 4%")

    await pressButton("Undo")

    expect(await screen.findByText("Open · 0 of 219 · 0%")).toBeOnTheScreen()
  })

  test.each([
    ["a closed record", { status: "closed" }, "field"],
    ["a reviewer", {}, "reviewer"],
  ])("disables the answers for %s", async (_description, fields, role) => {
    await renderRecord(fields, { role })

    expect(await findAnswer("I-1", "Pass")).toBeDisabled()
  })
})

describe("finding items", () => {
  test("searches every part", async () => {
    await renderRecord()

    await searchItems("cricket")

    expect(await screen.findByText("A wide chimney has a cricket")).toBeOnTheScreen()
  })

  test("filters the failed items", async () => {
    await renderRecord({ edits: [buildAnswer("IV-2", "fail")] })
    await pressButton("Search and filter")

    await pressControl("radio", "Failed")

    expect(
      (await screen.findAllByLabelText(/^[IV]+-\d+ /)).map((group) => group.props["aria-label"]),
    ).toEqual([expect.stringMatching(/^IV-2 /)])
  })

  test("resumes in the part of the last answer after a restart", async () => {
    const { app } = await renderRecord()
    await pressControl("tab", /^Part III,/)
    fireEvent.press(await findAnswer("III-1", "Pass"))
    await screen.findByText("1/71")

    await app.restart()

    expect(await screen.findByRole("tab", { name: /^Part III,/ })).toBeSelected()
  })
})

describe("item sheet", () => {
  async function openHeadJoints() {
    const context = await renderRecord()
    await searchItems("II-36")
    await pressButton(/Head joints are within tolerance/)
    return context
  }

  test("proposes Fail for a measurement outside the limit", async () => {
    const { record } = await openHeadJoints()
    await fillField("Head joint", "7/8")

    await pressButton("Save as Fail")

    await waitFor(() =>
      expect(listChanges(record)).toEqual([
        ["II-36", 0.875],
        ["II-36", "fail"],
      ]),
    )
  })

  test("explains a measurement that it cannot read", async () => {
    await openHeadJoints()

    await fillField("Head joint", "75/8")

    expect(await screen.findByText(/Check the fraction/)).toBeOnTheScreen()
  })

  test("steps a joint by sixteenths from its limit", async () => {
    await openHeadJoints()

    await pressButton("Increase")
    await pressButton("Increase")

    expect(screen.getByDisplayValue("13/16 in.")).toBeOnTheScreen()
  })

  test("opens the reference article behind a hint", async () => {
    await openHeadJoints()

    await pressButton(/^Read: /)

    expect(await screen.findByText(/Project documents and local code govern/)).toBeOnTheScreen()
  })

  test("has an article for every slug in the checklist", () => {
    const slugs = CURRENT_QA_TEMPLATE.items.flatMap((item) => item.articleSlug ?? [])

    expect(slugs.filter((slug) => !findArticle(slug))).toEqual([])
  })

  test("saves a note when the sheet is dismissed", async () => {
    const { record } = await openHeadJoints()
    await fillField("Note", "North wall")

    await pressButton("Close")

    await waitFor(() => expect(listChanges(record)).toEqual([["II-36", "North wall"]]))
  })
})
