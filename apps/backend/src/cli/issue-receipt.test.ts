import { expect, test } from "vitest"

import { FAKE_STORE_ENVIRONMENT, fakeStoreKeys } from "../../dev/stand-ins/fake-store"
import { runCli } from "../../test/cli"
import { createTestCompany } from "../../test/client"
import { startTestServer } from "../../test/server"

const BILLING_PRIVATE_KEY = fakeStoreKeys.privateKey
  .export({ type: "pkcs8", format: "pem" })
  .toString()

test("prints a code that activates the plan", async () => {
  const server = await startTestServer({ environment: FAKE_STORE_ENVIRONMENT })
  const { admin } = await createTestCompany({ server })
  const { stdout } = await runCli(["issue-receipt", "--plan", "pro"], { BILLING_PRIVATE_KEY })
  const { receipt, renewsAt } = JSON.parse(stdout)

  const { body } = await admin.post("/subscription/receipts", { receipt })

  expect(body).toMatchObject({ status: "active", scanPhotoLimit: 50, renewsAt })
})

test("lists the plans when --plan is unknown", async () => {
  const result = await runCli(["issue-receipt", "--plan", "gold"], { BILLING_PRIVATE_KEY })

  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining("solo, crew, pro") })
})

test("names BILLING_PRIVATE_KEY when it is unset", async () => {
  const result = await runCli(["issue-receipt", "--plan", "pro"])

  expect(result).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining("BILLING_PRIVATE_KEY: must be an Ed25519"),
  })
})
