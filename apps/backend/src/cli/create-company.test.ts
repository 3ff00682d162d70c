import { beforeAll, expect, test } from "vitest"

import type { StubSmtpServer } from "../../dev/stand-ins/stub-smtp-server"
import {
  acceptInvitation,
  createEmailAddress,
  getLinkToken,
  startServerWithMail,
  UNDELIVERABLE_DOMAIN,
} from "../../test/accounts"
import { runCli } from "../../test/cli"
import { createClient } from "../../test/client"
import { getTestServer } from "../../test/server"

let smtpServer: StubSmtpServer

beforeAll(async () => {
  smtpServer = await startServerWithMail()
})

async function runCreateCompany(adminEmail: string, environment = {}) {
  const { DATABASE_URL } = (await getTestServer()).dependencies.config
  return runCli(["create-company", "--name", "Bond Beam Masonry", "--admin-email", adminEmail], {
    DATABASE_URL,
    ...environment,
  })
}

test("prints a link that makes the first admin, with DATABASE_URL alone", async () => {
  const { companyId, invitationUrl } = JSON.parse(
    (await runCreateCompany(createEmailAddress())).stdout,
  )

  const { body } = await acceptInvitation(getLinkToken(invitationUrl))

  expect((await createClient(await getTestServer(), body.token).get("/me")).body).toMatchObject({
    user: { role: "admin" },
    company: { id: companyId, name: "Bond Beam Masonry" },
  })
})

test("mails the link when SMTP_URL is set", async () => {
  const email = createEmailAddress()

  const { stdout } = await runCreateCompany(email, { SMTP_URL: smtpServer.url })

  expect(smtpServer.listMail(email)).toMatchObject([{ link: JSON.parse(stdout).invitationUrl }])
})

test("prints the link and a warning when the mail is refused", async () => {
  const { stdout, stderr } = await runCreateCompany(createEmailAddress(UNDELIVERABLE_DOMAIN), {
    SMTP_URL: smtpServer.url,
  })

  expect(JSON.parse(stdout)).toHaveProperty("invitationUrl")
  expect(stderr).toContain("mail delivery failed")
})

test("exits with 1 and names a malformed email", async () => {
  expect(await runCreateCompany("dan")).toMatchObject({
    exitCode: 1,
    stdout: "",
    stderr: expect.stringContaining("adminEmail"),
  })
})
