import { generateKeyPairSync, randomUUID } from "node:crypto"

import { addDays } from "date-fns"
import { UnsecuredJWT } from "jose"
import { beforeAll, describe, expect, test } from "vitest"

import { FAKE_STORE_ENVIRONMENT, signFakeReceipt } from "../../dev/stand-ins/fake-store"
import { queryRows } from "../../test/accounts"
import {
  createAnonymousClient,
  createAuthenticatedClient,
  createTestCompany,
  type TestClient,
} from "../../test/client"
import { getTestServer, startTestServer } from "../../test/server"
import { runInCompany } from "../db/company-context"
import { type ReceiptClaims, signReceipt } from "./receipt"
import { requireScanPhotoLimit } from "./service"

beforeAll(() => getTestServer({ environment: FAKE_STORE_ENVIRONMENT }))

function getTimeInDays(dayCount: number) {
  return addDays(Date.now(), dayCount).toISOString()
}

function createClaims(overrides: Partial<ReceiptClaims> = {}): ReceiptClaims {
  return {
    transactionId: randomUUID(),
    planCode: "crew",
    issuedAt: getTimeInDays(0),
    renewsAt: getTimeInDays(30),
    ...overrides,
  }
}

async function submitReceipt(admin: TestClient, claims = createClaims()) {
  return admin.post("/subscription/receipts", { receipt: await signFakeReceipt(claims) })
}

function readPhotoLimit({ server, member }: TestClient) {
  return runInCompany(server.dependencies.database, member.companyId, requireScanPhotoLimit)
}

test("the default plans allow 10, 20 and 50 photos", async () => {
  const field = await createAuthenticatedClient("field")

  const { body } = await field.get("/billing/options")

  expect(body.plans).toMatchObject([
    { scanPhotoLimit: 10 },
    { scanPhotoLimit: 20 },
    { scanPhotoLimit: 50 },
  ])
})

test("the operator's pages are told the company", async () => {
  const environment = { BILLING_PURCHASE_URL: "https://pay.example/buy?lang=en" }
  const { admin, companyId } = await createTestCompany({
    server: await startTestServer({ environment }),
  })

  expect((await admin.get("/billing/options")).body).toMatchObject({
    purchaseUrl: `https://pay.example/buy?lang=en&companyId=${companyId}`,
    manageUrl: null,
  })
})

describe("the photo limit", () => {
  test("is refused without a plan", async () => {
    await expect(readPhotoLimit(await createAuthenticatedClient("admin"))).rejects.toThrow(
      "Plan required",
    )
  })

  test("holds during the grace period", async () => {
    const admin = await createAuthenticatedClient("admin")

    const { body } = await submitReceipt(
      admin,
      createClaims({ renewsAt: getTimeInDays(-1), graceEndsAt: getTimeInDays(6) }),
    )

    expect(body.status).toBe("grace")
    expect(await readPhotoLimit(admin)).toBe(20)
  })

  test("is refused once the server's clock passes the renewal date", async () => {
    const admin = await createAuthenticatedClient("admin")
    const claims = createClaims()
    await submitReceipt(admin, claims)

    await queryRows(
      admin,
      "update purchases set renews_at = now() - interval '1 minute' where transaction_id = $1",
      [claims.transactionId],
    )

    await expect(readPhotoLimit(admin)).rejects.toThrow("Plan required")
    expect((await admin.get("/me")).body.company).toMatchObject({
      planCode: null,
      scanPhotoLimit: 0,
    })
  })

  test("is the only thing that an expired plan blocks", async () => {
    const admin = await createAuthenticatedClient("admin")
    await submitReceipt(admin, createClaims({ renewsAt: getTimeInDays(-1) }))

    const { status } = await admin.post("/leads", {
      id: randomUUID(),
      source: "phone",
      name: "Ann",
    })

    expect(status).toBe(200)
  })
})

describe("POST /subscription/receipts", () => {
  test("takes the plan and the expiry only from the receipt", async () => {
    const admin = await createAuthenticatedClient("admin")
    const claims = createClaims({ planCode: "solo" })

    const { body } = await admin.post("/subscription/receipts", {
      receipt: await signFakeReceipt(claims),
      planCode: "pro",
      renewsAt: getTimeInDays(999),
    })

    expect(body).toMatchObject({ status: "active", scanPhotoLimit: 10, renewsAt: claims.renewsAt })
  })

  test("reads a code that a mail program wrapped", async () => {
    const admin = await createAuthenticatedClient("admin")
    const receipt = (await signFakeReceipt(createClaims())).replace(/.{72}/g, "$&\r\n ")

    expect((await admin.post("/subscription/receipts", { receipt })).body.status).toBe("active")
  })

  test("gives a receipt to one of two companies that send it at once", async () => {
    const admins = [
      await createAuthenticatedClient("admin"),
      await createAuthenticatedClient("admin"),
    ]
    const claims = createClaims()

    const responses = await Promise.all(admins.map((admin) => submitReceipt(admin, claims)))

    expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([200, 409]))
  })

  test("refuses a receipt that names another company", async () => {
    const admin = await createAuthenticatedClient("admin")

    expect((await submitReceipt(admin, createClaims({ companyId: randomUUID() }))).body.code).toBe(
      "receipt_taken",
    )
  })

  test("changes nothing when the stored receipt is restored", async () => {
    const admin = await createAuthenticatedClient("admin")
    const purchase = await submitReceipt(admin)

    const restore = await admin.post(
      "/subscription/receipts",
      (await admin.get("/subscription/receipt")).body,
    )

    expect(restore.body).toEqual(purchase.body)
  })

  test("does not let last month's receipt shorten the plan", async () => {
    const admin = await createAuthenticatedClient("admin")
    const claims = createClaims()
    const current = await submitReceipt(admin, claims)

    const replay = await submitReceipt(admin, {
      ...claims,
      issuedAt: getTimeInDays(-30),
      renewsAt: getTimeInDays(-1),
    })

    expect(replay.body).toEqual(current.body)
  })

  test("does not let an older receipt revive a refunded plan", async () => {
    const admin = await createAuthenticatedClient("admin")
    const claims = createClaims({ issuedAt: getTimeInDays(-5) })
    await submitReceipt(admin, {
      ...claims,
      issuedAt: getTimeInDays(-1),
      renewsAt: getTimeInDays(-1),
    })

    expect((await submitReceipt(admin, claims)).body.status).toBe("expired")
  })

  test("changes the plan with a newer receipt", async () => {
    const admin = await createAuthenticatedClient("admin")
    const claims = createClaims({ issuedAt: getTimeInDays(-5) })
    await submitReceipt(admin, claims)

    await submitReceipt(admin, { ...claims, planCode: "pro", issuedAt: getTimeInDays(0) })

    expect(await readPhotoLimit(admin)).toBe(50)
  })

  test("keeps a running purchase when another one ends", async () => {
    const admin = await createAuthenticatedClient("admin")
    await submitReceipt(admin, createClaims({ planCode: "pro", issuedAt: getTimeInDays(-5) }))

    await submitReceipt(admin, createClaims({ renewsAt: getTimeInDays(-1) }))

    expect(await readPhotoLimit(admin)).toBe(50)
  })

  test.each([
    [
      "signed with another key",
      () => signReceipt(createClaims(), generateKeyPairSync("ed25519").privateKey),
    ],
    [
      "with no signature",
      () => new UnsecuredJWT(createClaims()).setAudience("wythe-subscription").encode(),
    ],
    ["for an unknown plan", () => signFakeReceipt(createClaims({ planCode: "gold" }))],
    ["that is cut short", async () => (await signFakeReceipt(createClaims())).slice(0, 90)],
  ])("refuses a receipt %s", async (_description, createReceipt) => {
    const admin = await createAuthenticatedClient("admin")

    const { body } = await admin.post("/subscription/receipts", { receipt: await createReceipt() })

    expect(body.code).toBe("receipt_invalid")
  })

  test("trusts no receipt without BILLING_PUBLIC_KEY", async () => {
    const { admin } = await createTestCompany({ server: await startTestServer() })

    expect((await submitReceipt(admin)).body.code).toBe("billing_not_configured")
  })
})

describe("POST /billing/notifications", () => {
  async function sendNotification(claims: ReceiptClaims) {
    const receipt = await signFakeReceipt(claims)
    return (await createAnonymousClient()).post("/billing/notifications", { receipt })
  }

  test("applies a receipt to the company that it names", async () => {
    const { field, companyId } = await createTestCompany()

    await sendNotification(createClaims({ companyId }))

    expect((await field.get("/subscription")).body.status).toBe("active")
  })

  test("refuses a receipt that names no company", async () => {
    expect((await sendNotification(createClaims())).status).toBe(422)
  })

  test("answers not_found for an unknown company", async () => {
    expect((await sendNotification(createClaims({ companyId: randomUUID() }))).status).toBe(404)
  })
})
