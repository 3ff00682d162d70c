import { randomUUID } from "node:crypto"

import { DEV_PASSWORD } from "../dev/seed/logins"
import { startStubSmtpServer, type StubSmtpServer } from "../dev/stand-ins/stub-smtp-server"
import { addCleanup } from "./cleanups"
import { createClient, requireSuccess, type TestClient } from "./client"
import { getTestServer, waitUntil } from "./server"

export const NEW_PASSWORD = "lime-putty-and-sand"
export const UNDELIVERABLE_DOMAIN = "undeliverable.example"

/** Starts the file's shared server with an SMTP server that refuses UNDELIVERABLE_DOMAIN. */
export async function startServerWithMail() {
  const smtpServer = await startStubSmtpServer(0, (to) => to.endsWith(UNDELIVERABLE_DOMAIN))
  addCleanup(smtpServer.close)
  await getTestServer({ environment: { SMTP_URL: smtpServer.url } })
  return smtpServer
}

export function createEmailAddress(domain = "crew.example") {
  return `${randomUUID()}@${domain}`
}

export function getLinkToken(link: string | null | undefined) {
  return new URL(link ?? "").searchParams.get("token")
}

/** Waits until `recipient` has `mailCount` messages, and returns the newest. */
export function waitForMail(smtpServer: StubSmtpServer, recipient: string, mailCount = 1) {
  return waitUntil(() => {
    const [newestMail, ...olderMail] = smtpServer.listMail(recipient)
    if (!newestMail || olderMail.length + 1 < mailCount) {
      throw new Error(`${recipient} has fewer than ${mailCount} messages`)
    }
    return newestMail
  })
}

export function attemptSignIn({ server, email }: TestClient, password = DEV_PASSWORD) {
  return createClient(server).post("/auth/sign-in", { email, password })
}

/** Signs the same user in on another device. */
export async function openSecondSession(client: TestClient) {
  return createClient(client.server, (await requireSuccess(attemptSignIn(client))).token)
}

export async function inviteMember(
  admin: TestClient,
  email = createEmailAddress(),
  role = "field",
) {
  const { invitation, url } = await requireSuccess(admin.post("/invitations", { email, role }))
  return { ...invitation, url, token: getLinkToken(url) }
}

export async function acceptInvitation(token: string | null, fields: object = {}) {
  return createClient(await getTestServer()).post("/invitations/accept", {
    token,
    name: "Luis Peña",
    password: NEW_PASSWORD,
    ...fields,
  })
}

export async function queryRows(
  { server }: Pick<TestClient, "server">,
  text: string,
  values: unknown[] = [],
) {
  return (await server.dependencies.database.$client.query(text, values)).rows
}
