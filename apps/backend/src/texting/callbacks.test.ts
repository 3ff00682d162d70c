import { describe, expect, test } from "vitest"

import { GATEWAY_SECRET, postCallback, reportStatus } from "../../dev/stand-ins/stub-gateway-server"
import { getLead, readChanges } from "../../test/records"
import { waitForJobs } from "../../test/server"
import { createTextingCompany } from "../../test/texting"
import { calculateCallbackSignature } from "./signature"

describe("status callbacks", () => {
  test.each([
    ["response", "sent", "delivered"],
    ["response", "delivered", "sent"],
    ["sent", "response", "delivered"],
    ["sent", "delivered", "response"],
    ["delivered", "response", "sent"],
    ["delivered", "sent", "response"],
  ])("the order %s, %s, %s ends at delivered, with each callback doubled", async (...events) => {
    const { server, postText, waitForGatewayText, getLastText } =
      await createTextingCompany("stall")
    await postText()
    const gatewayText = await waitForGatewayText()

    for (const event of events) {
      if (event === "response") {
        gatewayText.respond()
        await waitForJobs(server)
      } else {
        await Promise.all([reportStatus(gatewayText, event), reportStatus(gatewayText, event)])
      }
    }

    expect((await getLastText()).status).toBe("delivered")
  })

  test("a late sent does not hide a failure", async () => {
    const { sendText, waitForGatewayText, getLastText } = await createTextingCompany()
    await sendText()
    await reportStatus(await waitForGatewayText(), "undelivered", "30099")

    await reportStatus(await waitForGatewayText(), "sent")

    expect(await getLastText()).toMatchObject({
      status: "failed",
      failureReason: "The carrier didn’t deliver it (error 30099).",
    })
  })

  test("a callback settles an unconfirmed text", async () => {
    const { sendText, waitForGatewayText, getLastText } = await createTextingCompany("drop")
    await sendText()

    await reportStatus(await waitForGatewayText(), "sent")

    expect(await getLastText()).toMatchObject({ status: "sent", failureReason: null })
  })

  test("a callback without a query finds its text by MessageSid", async () => {
    const { settings, sendText, waitForGatewayText, getLastText } = await createTextingCompany()
    await sendText()

    await postCallback(settings.statusUrl, {
      MessageSid: (await waitForGatewayText()).sid,
      MessageStatus: "delivered",
    })

    expect((await getLastText()).status).toBe("delivered")
  })

  test("a callback puts the lead in the change feed", async () => {
    const { field, lead, sendText, waitForGatewayText } = await createTextingCompany()
    await sendText()
    const { cursor } = await readChanges(field)

    await reportStatus(await waitForGatewayText(), "sent")

    expect((await readChanges(field, cursor)).summaries.lead).toMatchObject([{ id: lead.id }])
  })

  test("an unsigned callback changes nothing", async () => {
    const { settings, sendText, waitForGatewayText, getLastText } = await createTextingCompany()
    await sendText()
    const body = new URLSearchParams({
      MessageSid: (await waitForGatewayText()).sid,
      MessageStatus: "delivered",
    })

    const response = await fetch(settings.statusUrl, { method: "POST", body })

    expect(response.status).toBe(403)
    expect((await getLastText()).status).toBe("queued")
  })

  test("another company's line cannot change a text", async () => {
    const company = await createTextingCompany()
    const otherCompany = await createTextingCompany()
    const { id } = await company.sendText()

    await postCallback(`${otherCompany.settings.statusUrl}?text=${id}&attempt=1`, {
      MessageSid: "SM1",
      MessageStatus: "delivered",
    })

    expect((await company.getLastText()).status).toBe("queued")
  })
})

describe("inbound texts", () => {
  test("a text joins its lead's thread, unread and untrimmed", async () => {
    const { receiveText, getDetail } = await createTextingCompany()

    await receiveText(" Thursday works 👍\n")

    expect(await getDetail()).toMatchObject({
      unreadTextCount: 1,
      texts: [{ direction: "in", status: "received", body: " Thursday works 👍\n" }],
    })
  })

  test("a repeated callback adds one text", async () => {
    const { receiveText, getDetail } = await createTextingCompany()

    await Promise.all([1, 2, 3].map(() => receiveText("Hello", { MessageSid: "SM1" })))

    expect(await getDetail()).toMatchObject({ unreadTextCount: 1, texts: [{ body: "Hello" }] })
  })

  test("a text from an unknown number creates a prospect", async () => {
    const { field, receiveText } = await createTextingCompany()

    await receiveText("Do you repair chimneys?", { From: "+14845550199" })

    const [newestLead] = (await field.get("/leads")).body.items
    expect(await getLead(field, newestLead.id)).toMatchObject({
      phoneE164: "+14845550199",
      type: "prospect",
      source: "text",
      texts: [{ body: "Do you repair chimneys?" }],
    })
  })

  test("a text from a short code creates no lead", async () => {
    const { field, receiveText } = await createTextingCompany()

    expect(await receiveText("Your code is 1234", { From: "22395" })).toBe(200)

    expect((await field.get("/leads")).body.items).toHaveLength(1)
  })

  test("a text restores an archived lead", async () => {
    const { field, lead, receiveText, getDetail } = await createTextingCompany()
    await field.patch(`/leads/${lead.id}`, { isArchived: true })

    await receiveText("Still interested")

    expect((await getDetail()).isArchived).toBe(false)
  })

  test("a text arrives while sending is off", async () => {
    const { admin, receiveText, getLastText } = await createTextingCompany()
    await admin.patch("/texting", { isSendingEnabled: false })

    await receiveText("", { NumMedia: "2" })

    expect((await getLastText()).mediaCount).toBe(2)
  })

  test.each([
    ["signing-key", 200],
    [GATEWAY_SECRET, 403],
  ])("with a signing key, a text signed with %s answers %i", async (key, status) => {
    const { receiveText } = await createTextingCompany("hold", { signingKey: "signing-key" })

    expect(await receiveText("Hello", {}, key)).toBe(status)
  })

  test("answers X-SignalWire-Signature with empty TwiML", async () => {
    const { inboundUrl } = (await createTextingCompany()).settings
    const fields = { MessageSid: "SM1", From: "+16105550142", Body: "Hello", AddedLater: "x" }

    const response = await fetch(inboundUrl, {
      method: "POST",
      headers: {
        "X-SignalWire-Signature": calculateCallbackSignature(GATEWAY_SECRET, inboundUrl, fields),
      },
      body: new URLSearchParams(fields),
    })

    expect(await response.text()).toContain("<Response/>")
  })
})
