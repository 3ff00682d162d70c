import { randomUUID } from "node:crypto"

import { subMinutes } from "date-fns"
import { describe, expect, test } from "vitest"

import { reportStatus } from "../../dev/stand-ins/stub-gateway-server"
import { listActivityBodies } from "../../test/records"
import { waitForJobs, waitUntil } from "../../test/server"
import { createTextingCompany, LEAD_PHONE } from "../../test/texting"
import { dispatchText, settleInterruptedTexts } from "./dispatch-service"
import { texts } from "./tables"

/** Inserts a queued text that has no job, as a stopped instance leaves it. */
async function insertQueuedText(
  { server, companyId, lead }: Awaited<ReturnType<typeof createTextingCompany>>,
  values: object = {},
) {
  const id = randomUUID()
  await server.dependencies.database.insert(texts).values({
    companyId,
    id,
    leadId: lead.id,
    direction: "out",
    status: "queued",
    phoneE164: LEAD_PHONE,
    body: "Hello",
    ...values,
  })
  return { companyId, id, attemptNumber: 1 }
}

test("posts the text to the gateway from the company's number", async () => {
  const { postText, waitForGatewayText } = await createTextingCompany()

  await postText({ body: "⅜″ joints & 100% lime +1" })

  expect(await waitForGatewayText()).toMatchObject({
    To: LEAD_PHONE,
    From: "+12155550101",
    Body: "⅜″ joints & 100% lime +1",
  })
})

test("moves a text from queued to delivered", async () => {
  const { postText, getLastText } = await createTextingCompany("off")

  const response = await postText()

  expect(response.body.status).toBe("queued")
  await waitUntil(async () => expect((await getLastText()).status).toBe("delivered"))
})

test("adds the text to the lead's history", async () => {
  const { sendText, field, lead } = await createTextingCompany()

  await sendText()

  expect(await listActivityBodies(field, lead.id, "text")).toEqual(["We wrote: See you Thursday"])
})

test.each([
  ["refuse", "failed", "The gateway refused it: Account suspended"],
  ["undelivered", "failed", "The phone is off or out of service."],
  ["drop", "unconfirmed", "The gateway closed the connection without an answer."],
] as const)(
  "in gateway mode %s, the text is %s with its reason",
  async (mode, status, failureReason) => {
    const { sendText, getLastText } = await createTextingCompany(mode)

    await sendText()

    await waitUntil(async () =>
      expect(await getLastText()).toMatchObject({ status, failureReason }),
    )
  },
)

describe("refusals", () => {
  test("refuses while sending is off", async () => {
    const { admin, postText } = await createTextingCompany()
    await admin.patch("/texting", { isSendingEnabled: false })

    expect((await postText()).body.code).toBe("texting_off")
  })

  test("refuses a member without canSendTexts", async () => {
    const { admin, field, postText } = await createTextingCompany()
    await admin.patch(`/members/${field.userId}`, { canSendTexts: false })

    expect((await postText()).body.code).toBe("texting_not_permitted")
  })

  test("refuses a lead without a phone number", async () => {
    const { field, lead, postText } = await createTextingCompany()
    await field.patch(`/leads/${lead.id}`, { phone: "" })

    expect((await postText()).body.code).toBe("phone_missing")
  })

  test.each([
    ["blank", " "],
    ["1,601-character", "a".repeat(1601)],
  ])("refuses a %s body", async (_title, body) => {
    const { postText } = await createTextingCompany()

    expect((await postText({ body })).body.code).toBe("validation_failed")
  })

  test("refuses a known id with another body", async () => {
    const { sendText, postText } = await createTextingCompany()
    const { id } = await sendText()

    expect((await postText({ id, body: "Something else" })).body.code).toBe("text_id_reused")
  })

  test("sends nothing when the number opted out after the text was queued", async () => {
    const company = await createTextingCompany()
    const attempt = await insertQueuedText(company)
    await company.receiveText("STOP")

    await dispatchText(company.server.dependencies, attempt)

    expect(company.listGatewayTexts()).toEqual([])
    expect((await company.getDetail()).texts[0].status).toBe("failed")
  })
})

describe("at most once", () => {
  test("a double tap reaches the gateway once", async () => {
    const { server, postText, listGatewayTexts } = await createTextingCompany()
    const id = randomUUID()

    const responses = await Promise.all([postText({ id }), postText({ id })])
    await waitForJobs(server)

    expect(responses.map(({ status }) => status)).toEqual([200, 200])
    expect(listGatewayTexts()).toHaveLength(1)
  })

  test("a request repeated after a lost response reaches the gateway once", async () => {
    const { server, sendText, postText, listGatewayTexts } = await createTextingCompany()
    const { id } = await sendText()

    await postText({ id })
    await waitForJobs(server)

    expect(listGatewayTexts()).toHaveLength(1)
  })

  test("a job that runs twice reaches the gateway once", async () => {
    const company = await createTextingCompany()
    const attempt = await insertQueuedText(company)

    await Promise.all([1, 2].map(() => dispatchText(company.server.dependencies, attempt)))

    expect(company.listGatewayTexts()).toHaveLength(1)
  })

  test("two simultaneous retries reach the gateway once", async () => {
    const { server, field, admin, sendText, listGatewayTexts } =
      await createTextingCompany("refuse")
    const { id } = await sendText()

    await Promise.all(
      [field, admin].map((client) => client.post(`/texts/${id}/retry`, { attemptNumber: 1 })),
    )
    await waitForJobs(server)

    expect(listGatewayTexts()).toHaveLength(2)
  })

  test("a retry of a text that has not failed sends nothing", async () => {
    const { server, field, sendText, listGatewayTexts } = await createTextingCompany()
    const { id } = await sendText()

    await field.post(`/texts/${id}/retry`)
    await waitForJobs(server)

    expect(listGatewayTexts()).toHaveLength(1)
  })

  test("a late failure of attempt 1 does not change attempt 2", async () => {
    const { field, sendText, setMode, waitForGatewayText, getLastText } =
      await createTextingCompany("drop")
    const { id } = await sendText()
    const firstAttempt = await waitForGatewayText()
    setMode("hold")
    await field.post(`/texts/${id}/retry`)

    await reportStatus(firstAttempt, "failed")

    expect(await getLastText()).toMatchObject({
      status: "queued",
      attemptNumber: 2,
      failureReason: null,
    })
  })

  test("a retry goes to the lead's corrected number", async () => {
    const { server, field, lead, sendText, listGatewayTexts } = await createTextingCompany("refuse")
    const { id } = await sendText()
    await field.patch(`/leads/${lead.id}`, { phone: "610 555 0199" })

    await field.post(`/texts/${id}/retry`)
    await waitForJobs(server)

    expect(listGatewayTexts()[0]?.To).toBe("+16105550199")
  })
})

const longAgo = subMinutes(Date.now(), 10).toISOString()

test.each([
  ["was being sent", "unconfirmed", { queuedAt: longAgo, dispatchedAt: longAgo }],
  ["was never dispatched", "failed", { queuedAt: longAgo }],
  [
    "the gateway accepted",
    "queued",
    { queuedAt: longAgo, dispatchedAt: longAgo, providerId: "SM1" },
  ],
  ["is being sent now", "queued", { queuedAt: longAgo, dispatchedAt: new Date().toISOString() }],
])("after an interruption, a text that %s is %s", async (_title, expectedStatus, values) => {
  const company = await createTextingCompany()
  await insertQueuedText(company, values)

  await settleInterruptedTexts(company.server.dependencies)

  expect((await company.getLastText()).status).toBe(expectedStatus)
})
