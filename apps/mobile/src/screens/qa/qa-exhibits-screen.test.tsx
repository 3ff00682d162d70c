import { act, screen, waitFor } from "@testing-library/react-native"
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils"

import { buildUser, TIMESTAMP } from "../../../test/builders"
import { createPickedPhoto, FakePhotoPicker } from "../../../test/fakes/fake-photo-picker"
import { FakeSharingService } from "../../../test/fakes/fake-sharing-service"
import {
  buildAnswer,
  buildApprovedContent,
  buildDiscrepancy,
  createQaServer,
} from "../../../test/qa-server"
import { renderApp } from "../../../test/render-app"
import { fillField, pressButton, pressControl } from "../../../test/user-actions"

async function renderApprovals(fields = {}, options = {}) {
  const context = createQaServer(fields)
  const app = await renderApp({
    server: context.server,
    url: `/qa/${context.record.id}/exhibits`,
    ...options,
  })
  await screen.findByText("Signatures")
  return { ...context, app }
}

async function drawSignature() {
  await screen.findByLabelText("Signature box")
  const points = [20, 20, 120, 220].map((x) => ({ x, y: 80 }))
  act(() => fireGestureHandler(getByGestureTestId("signature-pad"), points))
}

describe("exhibits", () => {
  test("saves a prefilled Exhibit A entry with its photo", async () => {
    const photoPicker = new FakePhotoPicker()
    const { app, server, record } = await renderApprovals(
      { edits: [buildAnswer("II-40", "fail")] },
      { services: { photoPicker } },
    )
    server.handle("POST /api/attachments", ({ body }) => ({ id: body.id, byteCount: 5 }))
    photoPicker.nextFiles = [createPickedPhoto()]
    app.device.addFile(photoPicker.nextFiles[0].uri, "bytes")
    await pressButton("II-40 needs an Exhibit A entry")
    await pressButton("Take photo")
    await screen.findByRole("button", { name: "Remove photo 1" })

    await pressButton("Save entry")

    await waitFor(() => expect(server.listRequests("POST /api/attachments")).toHaveLength(1))
    expect(record.discrepancies).toMatchObject([
      {
        id: server.listRequests("POST /api/attachments")[0].body.groupId,
        description: expect.stringContaining("The wall is plumb"),
      },
    ])
  })

  test("resolves a discrepancy offline", async () => {
    const { app } = await renderApprovals({ discrepancies: [buildDiscrepancy("I-1")] })
    await app.setOnline(false)
    await pressControl("radio", "Exhibit B")
    await pressButton("Log action for A-1")
    await fillField("Action taken", "Printed revision C")

    await pressButton("Save entry")

    expect(await screen.findByText("Printed revision C")).toBeOnTheScreen()
    expect(screen.queryByText("To resolve")).toBeNull()
  })

  test("opens a discrepancy from its close blocker", async () => {
    await renderApprovals({ discrepancies: [buildDiscrepancy("I-1")] })

    await pressButton("A-1 is not resolved in Exhibit B")

    expect(await screen.findByText("Print revision C")).toBeOnTheScreen()
  })

  test("lists a changed answer in the history", async () => {
    await renderApprovals({ edits: [buildAnswer("I-1", "fail"), buildAnswer("I-1", "pass")] })
    await pressButton("More actions")

    await pressButton("History")

    expect(await screen.findByText("I-1: Fail")).toBeOnTheScreen()
  })
})

describe("approvals", () => {
  test("offers a field user no signature", async () => {
    await renderApprovals()

    expect(screen.queryByRole("button", { name: "Sign: QC approval" })).toBeNull()
  })

  test("sends a reviewer's drawn signature with the revision shown", async () => {
    const { record } = await renderApprovals({ revision: 7 }, { role: "reviewer" })
    await pressButton("Sign: QC approval")
    await drawSignature()

    await pressButton("Approve")

    await waitFor(() =>
      expect(record.approvals).toMatchObject([
        { kind: "qc", revision: 7, signature: expect.stringMatching(/L220 80$/) },
      ]),
    )
  })

  test("requires a signature", async () => {
    await renderApprovals({}, { role: "reviewer" })
    await pressButton("Sign: QC approval")

    await pressButton("Approve")

    expect(await screen.findByText("Sign in the box")).toBeOnTheScreen()
  })

  test("withholds Approve when the record changes during signing", async () => {
    const { publishRecord } = await renderApprovals({}, { role: "reviewer" })
    await pressButton("Sign: QC approval")
    await drawSignature()

    publishRecord({ revision: 2, edits: [buildAnswer("I-1", "fail", { revision: 2 })] })

    expect(await screen.findByText("I-1: Fail")).toBeOnTheScreen()
    expect(screen.queryByRole("button", { name: "Approve" })).toBeNull()
  })

  test("assigns a reviewer", async () => {
    const { server } = await renderApprovals()
    const reviewer = buildUser({ name: "Grace Lindqvist", role: "reviewer" })
    const route = "PUT /api/qa-records/:id/reviewers/:userId"
    server.handle("GET /api/members", () => ({ items: [reviewer] }))
    server.handle(route, () => ({}))
    await pressButton("Assign reviewers")

    await pressControl("switch", "Grace Lindqvist")

    await waitFor(() =>
      expect(server.listRequests(route)).toMatchObject([
        { params: { userId: reviewer.id }, body: { isAssigned: true } },
      ]),
    )
  })
})

describe("close and reopen", () => {
  const closedFields = { ...buildApprovedContent(), status: "closed", closedAt: TIMESTAMP }

  test("closes a record that has no blocker", async () => {
    await renderApprovals(buildApprovedContent())

    await pressButton("Close record")

    expect(await screen.findByText("This record is closed")).toBeOnTheScreen()
  })

  test("needs a connection to close", async () => {
    const { app } = await renderApprovals(buildApprovedContent())

    await app.setOnline(false)

    expect(screen.getByRole("button", { name: "Close record" })).toBeDisabled()
  })

  test("shows what changed since approval before it closes", async () => {
    const content = buildApprovedContent()
    const lateEdit = buildAnswer("I-2", "na", {
      revision: 2,
      createdAt: "2026-06-01T00:00:00.000Z",
    })
    await renderApprovals({ ...content, revision: 2, edits: [...content.edits, lateEdit] })

    await pressButton("Close record")

    expect(await screen.findByText("I-2: N/A (was Pass)")).toBeOnTheScreen()
  })

  test("reopens a closed record", async () => {
    await renderApprovals(closedFields)
    await pressButton("Reopen")

    await pressButton("Reopen record")

    expect(await screen.findByText("Ready to close")).toBeOnTheScreen()
  })

  test("shares a closed record's PDF", async () => {
    const sharing = new FakeSharingService()
    const { server } = await renderApprovals(closedFields, { services: { sharing } })
    server.handle("GET /api/qa-records/:id/pdf-url", () => ({
      url: "/api/files/reports/1",
      fileName: "QA.pdf",
    }))

    await pressButton("Share PDF")

    await waitFor(() => expect(sharing.remoteFiles).toMatchObject([{ fileName: "QA.pdf" }]))
  })
})
