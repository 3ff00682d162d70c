import { randomUUID } from "node:crypto"
import { writeFile } from "node:fs/promises"
import { join } from "node:path"

import { DrizzleQueryError } from "drizzle-orm"
import { pino } from "pino"
import { expect, test } from "vitest"

import {
  createAnonymousClient,
  createAuthenticatedClient,
  createClient,
  createTestCompany,
} from "../test/client"
import {
  createTemporaryDirectory,
  startTestServer,
  type TestServer,
  waitUntil,
} from "../test/server"
import { serializeError } from "./logger"

test("answers the health check", async () => {
  const client = await createAnonymousClient()

  expect((await client.get("/health")).status).toBe(200)
})

test("answers an unknown API path with problem details", async () => {
  const client = await createAnonymousClient()

  const response = await client.get("/nothing")

  expect(response.headers.get("content-type")).toContain("application/problem+json")
  expect(response.body).toMatchObject({ status: 404, code: "not_found" })
})

test("refuses a JSON body over 1 MB and names the limit", async () => {
  const client = await createAuthenticatedClient("field")

  const response = await client.post("/leads", { name: "x".repeat(1024 * 1024) })

  expect(response.body).toMatchObject({ status: 413, detail: expect.stringContaining("1 MB") })
})

test.each([
  ["truncated", '{"name":'],
  ["nested 200,000 deep", "[".repeat(200_000) + "]".repeat(200_000)],
])("refuses JSON that is %s", async (_name, body) => {
  const { server, token } = await createAuthenticatedClient("field")

  const response = await fetch(`${server.url}/api/leads`, {
    method: "POST",
    headers: { authorization: `Bearer ${token}`, "content-type": "application/json" },
    body,
  })

  expect(await response.json()).toMatchObject({ status: 400, code: "malformed_request" })
})

test("serves the web workspace at a screen's URL, with a content security policy", async () => {
  const webDirectory = await createTemporaryDirectory()
  await writeFile(join(webDirectory, "index.html"), "<title>Wythe</title>")
  const server = await startTestServer({ environment: { WEB_DIRECTORY: webDirectory } })

  const response = await fetch(`${server.url}/leads/${randomUUID()}`)

  expect(await response.text()).toBe("<title>Wythe</title>")
  expect(response.headers.get("content-security-policy")).toContain("script-src 'self'")
})

test("logs a request by its id, without its token, query or body", async () => {
  const lines: string[] = []
  const server = await startTestServer({
    dependencies: { logger: pino({}, { write: (line) => lines.push(line) }) },
  })
  const { field } = await createTestCompany({ server })

  const response = await field.post("/leads?private=query", {
    id: randomUUID(),
    source: "phone",
    name: "private name",
  })

  await waitUntil(() => expect(lines.join("")).toContain(response.headers.get("x-request-id")))
  expect(lines.join("")).not.toContain("private")
  expect(lines.join("")).not.toContain(field.token)
})

test("leaves a failed query's parameters out of the log", () => {
  const error = new DrizzleQueryError(
    "insert into notes values ($1)",
    ["private note"],
    new Error("disk full"),
  )

  expect(JSON.stringify(serializeError(error))).not.toContain("private note")
})

async function guessTokensFromManyAddresses(server: TestServer) {
  const statuses = new Set<number>()
  for (let index = 0; index < 60; index += 1) {
    const response = await createClient(server).post(
      "/invitations/preview",
      { token: "guess" },
      { "X-Forwarded-For": `203.0.113.${index}` },
    )
    statuses.add(response.status)
  }
  return statuses
}

test("ignores X-Forwarded-For when no proxy is trusted", async () => {
  expect(await guessTokensFromManyAddresses(await startTestServer())).toContain(429)
})

test("takes the client's address from a trusted proxy", async () => {
  const server = await startTestServer({ environment: { TRUSTED_PROXIES: "loopback" } })

  expect(await guessTokensFromManyAddresses(server)).not.toContain(429)
})
