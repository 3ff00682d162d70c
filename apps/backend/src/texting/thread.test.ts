import { randomUUID } from "node:crypto"

import { describe, expect, test } from "vitest"

import { createLead, getLead, listActivityBodies } from "../../test/records"
import { createTextingCompany, LEAD_PHONE } from "../../test/texting"
import { runInCompany } from "../db/company-context"
import { receiveText as insertInboundText } from "./inbound-service"
import { TEXT_PAGE_SIZE } from "./thread-service"

describe("opt-out", () => {
  test.each(["stop", " Stop. ", "Opt-out", "Stop. Thank you"])(
    "the reply %j blocks sending",
    async (reply) => {
      const { receiveText, postText } = await createTextingCompany()

      await receiveText(reply)

      expect((await postText()).body.code).toBe("opted_out")
    },
  )

  test.each(["can you stop by Friday", "end of the driveway"])(
    "the reply %j does not block sending",
    async (reply) => {
      const { receiveText, postText } = await createTextingCompany()

      await receiveText(reply)

      expect((await postText()).status).toBe(200)
    },
  )

  test("START clears it", async () => {
    const { receiveText, postText } = await createTextingCompany()
    await receiveText("STOP")

    await receiveText("Start")

    expect((await postText()).status).toBe(200)
  })

  test("a repeated START callback does not clear a later STOP", async () => {
    const { receiveText, postText } = await createTextingCompany()
    await receiveText("START", { MessageSid: "SM1" })
    await receiveText("STOP")

    await receiveText("START", { MessageSid: "SM1" })

    expect((await postText()).body.code).toBe("opted_out")
  })

  test("blocks Retry", async () => {
    const { field, sendText, receiveText } = await createTextingCompany("refuse")
    const { id } = await sendText()
    await receiveText("STOP")

    expect((await field.post(`/texts/${id}/retry`)).body.code).toBe("opted_out")
  })

  test("the gateway's unsubscribed error sets it", async () => {
    const { sendText, getDetail } = await createTextingCompany("unsubscribed")

    await sendText()

    expect((await getDetail()).textOptOut.source).toBe("gateway")
  })

  test("a member records one given in person", async () => {
    const { field, lead, getDetail } = await createTextingCompany()

    await field.post(`/leads/${lead.id}/text-opt-out`)

    expect((await getDetail()).textOptOut).toMatchObject({
      source: "member",
      createdByName: "Maria Ortiz",
    })
  })

  test("survives a phone edit and back", async () => {
    const { field, lead, receiveText, postText } = await createTextingCompany()
    await receiveText("STOP")

    await field.patch(`/leads/${lead.id}`, { phone: "610 555 0199" })
    await field.patch(`/leads/${lead.id}`, { phone: LEAD_PHONE })

    expect((await postText()).body.code).toBe("opted_out")
  })

  test("survives a merge", async () => {
    const { field, receiveText, postText } = await createTextingCompany()
    await receiveText("STOP")

    await createLead(field, { name: "R. Whitcomb", phone: LEAD_PHONE })

    expect((await postText()).body.code).toBe("opted_out")
  })

  test.each(["csv", "link"])(
    "applies to a new lead from source %s after the first was deleted",
    async (source) => {
      const { server, field, lead, receiveText } = await createTextingCompany()
      await receiveText("STOP")
      await server.dependencies.database.$client.query("delete from leads where id = $1", [lead.id])

      const newLead = await createLead(field, { source, phone: LEAD_PHONE })

      expect((await getLead(field, newLead.id)).textOptOut.source).toBe("reply")
    },
  )

  test("does not reach another company", async () => {
    const otherCompany = await createTextingCompany()

    await (await createTextingCompany()).receiveText("STOP")

    expect((await otherCompany.postText()).status).toBe(200)
  })
})

test("marking a thread read leaves a later text unread", async () => {
  const { field, lead, receiveText, getLastText, getDetail } = await createTextingCompany()
  await receiveText("First")
  const seenText = await getLastText()
  await receiveText("Second")

  await field.post(`/leads/${lead.id}/texts/read`, { textId: seenText.id })

  expect((await getDetail()).unreadTextCount).toBe(1)
})

describe("a thread longer than a page", () => {
  async function createLongThread() {
    const company = await createTextingCompany()
    await runInCompany(company.server.dependencies.database, company.companyId, async (context) => {
      for (let index = 0; index <= TEXT_PAGE_SIZE; index++)
        await insertInboundText(context, {
          MessageSid: randomUUID(),
          From: LEAD_PHONE,
          Body: `Text ${index}`,
          NumMedia: 0,
        })
    })
    return company
  }

  test("the page before the detail's texts holds the rest", async () => {
    const { field, lead, getDetail } = await createLongThread()
    const detail = await getDetail()

    const { body } = await field.get(`/leads/${lead.id}/texts?beforeId=${detail.texts[0].id}`)

    expect(detail.hasEarlierTexts).toBe(true)
    expect(body).toMatchObject({ texts: [{ body: "Text 0" }], hasEarlierTexts: false })
  })

  test("the detail holds the activities of the latest 20 texts", async () => {
    const { field, lead } = await createLongThread()

    expect(await listActivityBodies(field, lead.id, "text")).toHaveLength(20)
  })
})
