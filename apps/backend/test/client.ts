import { randomUUID } from "node:crypto"

import type { Role } from "@wythe/domain/accounts"

import type { Login } from "../dev/seed/logins"
import { seedCompany } from "../dev/seed/seed-company"
import { getTestServer, type TestServer } from "./server"

type RequestHeaders = Record<string, string>

/** A client that sends JSON, or a form as is. Paths are below /api. */
export function createClient(server: TestServer, token?: string) {
  async function sendRequest(
    method: string,
    path: string,
    body?: unknown,
    headers?: RequestHeaders,
  ) {
    const isJson =
      body !== undefined && !(body instanceof FormData || body instanceof URLSearchParams)
    const response = await fetch(`${server.url}/api${path}`, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { "content-type": "application/json" }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    })
    const bytes = Buffer.from(await response.arrayBuffer())
    const hasJsonBody = response.headers.get("content-type")?.includes("json")
    return {
      status: response.status,
      headers: response.headers,
      bytes,
      body: hasJsonBody ? JSON.parse(bytes.toString()) : undefined,
    }
  }
  return {
    server,
    sendRequest,
    get: (path: string, headers?: RequestHeaders) => sendRequest("GET", path, undefined, headers),
    post: (path: string, body?: unknown, headers?: RequestHeaders) =>
      sendRequest("POST", path, body, headers),
    put: (path: string, body?: unknown, headers?: RequestHeaders) =>
      sendRequest("PUT", path, body, headers),
    patch: (path: string, body?: unknown, headers?: RequestHeaders) =>
      sendRequest("PATCH", path, body, headers),
    delete: (path: string, headers?: RequestHeaders) =>
      sendRequest("DELETE", path, undefined, headers),
  }
}

export type TestClient = ReturnType<typeof createClient> & Login

export async function createAnonymousClient() {
  return createClient(await getTestServer())
}

/** Creates a company with a signed-in client for each role. */
export async function createTestCompany(
  options: { seed?: "empty" | "sample"; server?: TestServer } = {},
) {
  const server = options.server ?? (await getTestServer())
  const { companyId, logins } = await seedCompany(server.dependencies, {
    seed: options.seed ?? "empty",
    emailDomain: `${randomUUID()}.example`,
  })
  const createMemberClient = (role: Role): TestClient => ({
    ...createClient(server, logins[role].token),
    ...logins[role],
  })
  return {
    companyId,
    server,
    admin: createMemberClient("admin"),
    field: createMemberClient("field"),
    reviewer: createMemberClient("reviewer"),
  }
}

/** A signed-in client in a new, empty company. */
export async function createAuthenticatedClient(role: Role) {
  return (await createTestCompany())[role]
}

/** Returns the body of a request that a test only arranges with, and throws when it was refused. */
export async function requireSuccess(request: ReturnType<TestClient["get"]>) {
  const response = await request
  if (response.status !== 200)
    throw new Error(
      `expected status 200, received ${response.status}: ${response.bytes.toString()}`,
    )
  return response.body
}
