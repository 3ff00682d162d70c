import { DEFAULT_TEXT_TEMPLATES } from "@wythe/domain/texting"
import { expect, test } from "vitest"

import { GATEWAY_SECRET } from "../../dev/stand-ins/stub-gateway-server"
import { createOutboundCompany, createTextingCompany, LEAD_PHONE } from "../../test/texting"
import { textingLines } from "./tables"

const SECRET_PATTERN = new RegExp(`${GATEWAY_SECRET}|signing-key`)

test("returns the line without its secrets", async () => {
  const { admin, gateway, companyId } = await createTextingCompany("hold", {
    signingKey: "signing-key",
  })

  const { body } = await admin.get("/texting")

  expect(body.line).toEqual({
    baseUrl: gateway.url,
    accountSid: companyId,
    phoneE164: "+12155550101",
    hasSigningKey: true,
  })
})

test("stores the secrets encrypted", async () => {
  const { server } = await createTextingCompany("hold", { signingKey: "signing-key" })

  const rows = await server.dependencies.database.select().from(textingLines)

  expect(JSON.stringify(rows)).not.toMatch(SECRET_PATTERN)
})

test.each(["/", "/2010-04-01", "/2010-04-01/Accounts/AC1/Messages.json"])(
  "drops %s from the base URL",
  async (suffix) => {
    const { admin, gateway, line } = await createTextingCompany()

    const { body } = await admin.put("/texting/line", { ...line, baseUrl: gateway.url + suffix })

    expect(body.line.baseUrl).toBe(gateway.url)
  },
)

test("refuses to turn sending on without a line", async () => {
  const { admin } = await createOutboundCompany()

  const response = await admin.patch("/texting", { isSendingEnabled: true })

  expect(response.body.code).toBe("line_missing")
  expect((await admin.get("/me")).body.company.textingConfigured).toBe(false)
})

test("disconnecting turns sending off and keeps the history", async () => {
  const { admin, sendText, getDetail } = await createTextingCompany()
  await sendText()

  await admin.delete("/texting/line")

  expect((await admin.get("/me")).body.company.textingConfigured).toBe(false)
  expect((await getDetail()).texts).toHaveLength(1)
})

test("sends a test while sending is off", async () => {
  const { admin, listGatewayTexts } = await createTextingCompany()
  await admin.patch("/texting", { isSendingEnabled: false })

  await admin.post("/texting/test", { phone: "215 555 0100" })

  expect(listGatewayTexts()).toMatchObject([{ To: "+12155550100" }])
})

test("a test with a wrong secret names the cause", async () => {
  const { admin } = await createTextingCompany("hold", { secret: "wrong" })

  const { body } = await admin.post("/texting/test", { phone: "215 555 0100" })

  expect(body.detail).toBe("The gateway rejected the line’s account ID or secret.")
})

test("refuses a test to a number that opted out", async () => {
  const { admin, receiveText } = await createTextingCompany()
  await receiveText("STOP")

  expect((await admin.post("/texting/test", { phone: LEAD_PHONE })).body.code).toBe("opted_out")
})

test("a new company has the default templates", async () => {
  const { field } = await createOutboundCompany()

  expect((await field.get("/texting/templates")).body.items).toEqual(DEFAULT_TEXT_TEMPLATES)
})

test("members read the templates that an admin saved", async () => {
  const { admin, field } = await createOutboundCompany()
  const items = [{ name: "Rain", body: "Hi {first name}, rain moves us to tomorrow." }]

  await admin.put("/texting/templates", { items })

  expect((await field.get("/texting/templates")).body).toEqual({ items })
})
