import { randomUUID } from "node:crypto"

import { subMinutes } from "date-fns"
import { Webhook } from "standardwebhooks"
import { describe, expect, test } from "vitest"

import { uploadAttachment } from "../../test/attachments"
import { createCrmCompany } from "../../test/handoff"
import { addFinding, completeInspection, createInspection } from "../../test/inspections"
import { addNote, getLead, listActivityBodies } from "../../test/records"
import { createOutboundCompany } from "../../test/texting"
import { failInterruptedHandoffs } from "./dispatch-service"
import { handoffs } from "./tables"

/** The lead is not qualified, and its property has a report with one photographed finding. */
async function createCompanyWithReport(findingFields: object = {}) {
  const company = await createCrmCompany()
  const { field, lead } = company
  const inspection = await createInspection(field)
  const finding = await addFinding(field, inspection.id, findingFields)
  await uploadAttachment(field, {
    ownerType: "inspection",
    ownerId: inspection.id,
    groupId: finding.id,
  })
  const report = await completeInspection(field, inspection.id)
  await field.patch(`/leads/${lead.id}`, { qualified: false, propertyId: report.propertyId })
  return { ...company, report }
}

describe("a lead's handoff", () => {
  test("moves from pending to sent", async () => {
    const { field, lead, handOff } = await createCrmCompany()

    const handoff = await handOff()

    expect(handoff.handoffStatus).toBe("pending")
    expect((await getLead(field, lead.id)).handoffStatus).toBe("sent")
  })

  test("is signed as Standard Webhooks specifies", async () => {
    const { signingSecret, handOff, listWebhooks } = await createCrmCompany()

    await handOff()

    const events = listWebhooks().map(({ body, headers }) =>
      new Webhook(signingSecret).verify(body, headers as Record<string, string>),
    )
    expect(events).toMatchObject([{ type: "lead.handed_off" }])
  })

  test("holds the contact, notes, property and findings", async () => {
    const { field, lead, handOff, getLastEvent } = await createCompanyWithReport()
    await addNote(field, lead.id, "Gate code 4410")

    await handOff()

    expect(getLastEvent().data).toMatchObject({
      lead: {
        name: "Rachel Whitcomb",
        phoneE164: "+16105550142",
        workRequest: "Chimney",
        notes: [{ body: "Gate code 4410" }],
      },
      property: { address: "418 Orchard Lane, Media, PA 19063" },
      reports: [
        {
          sections: [
            {
              name: "Chimney A",
              findings: [{ repair: "Recast the crown.", quantity: 1, quantityUnit: "each" }],
            },
          ],
        },
      ],
    })
  })

  test("holds the materials estimate", async () => {
    const { handOff, getLastEvent } = await createCompanyWithReport({
      conditionCode: "joint_eroded",
      quantity: 40,
      quantityUnit: "sqft",
    })

    await handOff()

    expect(getLastEvent().data.reports[0].materialsEstimate.lines).toMatchObject([
      { material: "pointing_mortar", unit: "bag" },
    ])
  })

  test("links to the PDF and photos, which open without a session", async () => {
    const { handOff, getLastEvent } = await createCompanyWithReport()
    await handOff()
    const [report] = getLastEvent().data.reports

    const responses = await Promise.all(
      [report.pdfUrl, ...report.sections[0].findings[0].photoUrls].map((url) => fetch(url)),
    )

    expect(responses.map(({ headers }) => headers.get("content-type"))).toEqual([
      "application/pdf",
      "image/jpeg",
    ])
  })

  test("is refused for a lead that is not qualified and has no report", async () => {
    const { field, lead } = await createCrmCompany()
    await field.patch(`/leads/${lead.id}`, { qualified: false })

    expect((await field.post(`/leads/${lead.id}/handoff`)).body.code).toBe("handoff_not_ready")
  })

  test("is refused while handoff is off", async () => {
    const { admin, field, lead } = await createCrmCompany()
    await admin.patch("/crm", { isHandoffEnabled: false })

    expect((await field.post(`/leads/${lead.id}/handoff`)).body.code).toBe("handoff_off")
  })

  test.each([
    ["fail", "The CRM answered with error 500."],
    ["drop", "The CRM closed the connection without an answer."],
  ] as const)("fails with the cause in CRM mode %s", async (mode, failureReason) => {
    const { field, lead, handOff } = await createCrmCompany(mode)

    await handOff()

    expect(await getLead(field, lead.id)).toMatchObject({
      handoffStatus: "failed",
      handoff: { failureReason },
    })
  })

  test("keeps its message id on a retry", async () => {
    const { handOff, listWebhookIds } = await createCrmCompany("fail")
    const { id } = await handOff()

    await handOff()

    expect(listWebhookIds()).toEqual([id, id])
  })

  test("has each attempt in the timeline", async () => {
    const { field, lead, handOff, setMode } = await createCrmCompany("fail")
    await handOff()
    setMode("off")

    await handOff()

    expect(await listActivityBodies(field, lead.id, "handoff")).toEqual([
      "Lead sent on attempt 2.",
      "Lead not sent. The CRM answered with error 500.",
    ])
  })

  test("reaches the CRM once after a double tap and a late repeat", async () => {
    const { handOff, listWebhooks } = await createCrmCompany()

    await Promise.all([handOff(), handOff()])
    await handOff()

    expect(listWebhooks()).toHaveLength(1)
  })

  test("makes one attempt for two retries of the same failure", async () => {
    const { handOff, listWebhooks } = await createCrmCompany("fail")
    const previousAttempt = await handOff()

    await Promise.all([handOff({ previousAttempt }), handOff({ previousAttempt })])

    expect(listWebhooks()).toHaveLength(2)
  })

  test("gets a new message id when it is sent again on purpose", async () => {
    const { handOff, listWebhookIds } = await createCrmCompany()

    await handOff({ previousAttempt: await handOff() })

    expect(new Set(listWebhookIds()).size).toBe(2)
  })

  test("fails when its instance stopped while sending", async () => {
    const { server, companyId, field, lead } = await createCrmCompany()
    const dispatchedAt = subMinutes(Date.now(), 10).toISOString()
    await server.dependencies.database
      .insert(handoffs)
      .values({ companyId, leadId: lead.id, dispatchedAt })

    await failInterruptedHandoffs(server.dependencies)

    expect((await getLead(field, lead.id)).handoffStatus).toBe("failed")
  })
})

describe("a report's handoff", () => {
  test("has its own status", async () => {
    const { field, lead, report, handOff } = await createCompanyWithReport()

    await handOff({}, `/reports/${report.id}`)

    expect((await field.get(`/reports/${report.id}`)).body.handoffStatus).toBe("sent")
    expect((await getLead(field, lead.id)).handoffStatus).toBe("none")
  })

  test("holds the report and the property's contacts", async () => {
    const { report, handOff, getLastEvent } = await createCompanyWithReport()

    await handOff({}, `/reports/${report.id}`)

    expect(getLastEvent()).toMatchObject({
      type: "report.handed_off",
      data: {
        lead: null,
        reports: [{ id: report.id }],
        property: { contacts: [{ name: "Rachel Whitcomb" }] },
      },
    })
  })

  test("is in the history of the property and its leads", async () => {
    const { field, lead, report, handOff } = await createCompanyWithReport()

    await handOff({}, `/reports/${report.id}`)

    expect((await field.get(`/properties/${report.propertyId}`)).body.reportHandoffs).toMatchObject(
      [{ reportId: report.id }],
    )
    expect(await listActivityBodies(field, lead.id, "handoff")).toEqual([
      "Masonry Inspection Report sent.",
    ])
  })
})

describe("the CRM connection", () => {
  test("keeps its signing secret, and does not return it, when the URL changes", async () => {
    const { admin, webhookUrl } = await createCrmCompany()

    const { body } = await admin.put("/crm/connection", { webhookUrl: `${webhookUrl}?v=2` })

    expect(body).toEqual({ signingSecret: null })
  })

  test("stores no signing secret in plain text, in an idempotency record either", async () => {
    const { server, admin } = await createCrmCompany()

    const { body } = await admin.post(
      "/crm/signing-secret",
      {},
      { "Idempotency-Key": randomUUID() },
    )

    const { rows } = await server.dependencies.database.$client.query(
      "select c::text from crm_connections c union all select i::text from idempotency_records i",
    )
    expect(JSON.stringify(rows)).not.toContain(body.signingSecret)
  })

  test("signs a test with the replaced secret", async () => {
    const { admin, listWebhooks } = await createCrmCompany()
    const { signingSecret } = (await admin.post("/crm/signing-secret")).body

    await admin.post("/crm/test")

    const events = listWebhooks().map(({ body, headers }) =>
      new Webhook(signingSecret).verify(body, headers as Record<string, string>),
    )
    expect(events).toMatchObject([{ type: "connection.tested" }])
  })

  test("a failed test names the cause", async () => {
    const { admin } = await createCrmCompany("fail")

    expect((await admin.post("/crm/test")).body.detail).toBe("The CRM answered with error 500.")
  })

  test("cannot be turned on without a URL", async () => {
    const { admin } = await createOutboundCompany()

    expect((await admin.patch("/crm", { isHandoffEnabled: true })).body.code).toBe("crm_missing")
  })

  test("disconnecting turns handoff off", async () => {
    const { admin } = await createCrmCompany()

    expect((await admin.delete("/crm/connection")).body).toEqual({
      webhookUrl: null,
      isHandoffEnabled: false,
    })
  })
})
