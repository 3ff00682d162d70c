import type { Me } from "../src/api/types"
import { buildCompany, buildUser } from "./builders"
import { addCleanup } from "./cleanup"
import { SERVER_URL } from "./server-url"
import { type Changes, StubFeed } from "./stub-feed"

export { SERVER_URL }
export const PASSWORD = "correct-password"

const PUBLIC_PATH_PATTERN = /^\/api\/(auth\/(?!sign-out)|invitations\/(preview|accept)|files\/)/

export type StubRequest = {
  method: string
  path: string
  params: Record<string, string>
  query: Record<string, string>
  // oxlint-disable-next-line typescript/no-explicit-any -- tests read bodies of every route
  body: any
  headers: Record<string, string>
}

/** Returns a Response, or a value to send as JSON with status 200. Throwing drops the connection. */
type Handler = (request: StubRequest) => unknown

export function createProblem(
  status: number,
  code: string,
  detail: string,
  errors?: { path: string; message: string }[],
) {
  const headers = { "Content-Type": "application/problem+json" }
  return new Response(JSON.stringify({ status, code, title: code, detail, errors }), {
    status,
    headers,
  })
}

function matchRoute(route: string, { method, path }: StubRequest) {
  const pattern = route.replace(/:(\w+)/g, "(?<$1>[^/]+)")
  const match = new RegExp(`^${pattern}$`).exec(`${method} ${path}`)
  return match ? { ...match.groups } : undefined
}

async function parseRequest(request: Request): Promise<StubRequest> {
  const url = new URL(request.url)
  const text = await request.text()
  return {
    method: request.method,
    path: url.pathname,
    params: {},
    query: Object.fromEntries(url.searchParams),
    body: text ? JSON.parse(text) : undefined,
    headers: Object.fromEntries(request.headers),
  }
}

/** Answers the global fetch in process, with sessions, idempotency and the change feed built in. */
export class StubServer {
  /** The default account. Change it before the app starts, or publish a company invalidation. */
  me: Me = { user: buildUser(), company: buildCompany() }
  /** Further accounts that can sign in. */
  readonly otherAccounts: Me[] = []
  isReachable = true
  /** The next this many writes take effect, and then lose their response. */
  lostResponseCount = 0
  private readonly feed = new StubFeed()
  private readonly handlers: [route: string, handler: Handler][] = []
  private readonly requests: StubRequest[] = []
  private readonly resultsByKey = new Map<string, unknown>()
  private readonly userIdsByToken = new Map<string, string>()
  private tokenCount = 0

  constructor() {
    this.handle("GET /api/me", (request) => this.findAccount(request))
    this.handle("GET /api/sync/changes", ({ query }) => this.feed.readPage(query))
    this.handle("POST /api/auth/sign-out", () => ({}))
    this.handle("POST /api/auth/sign-in", ({ body }) => {
      const account = this.listAccounts().find(({ user }) => user.email === body.email)
      if (account && body.password === PASSWORD) return { token: this.issueToken(account) }
      return createProblem(401, "invalid_credentials", "The email or password is wrong.")
    })
  }

  /** `route` is like "GET /api/leads/:id". The last handler that matches a request answers it. */
  handle(route: string, handler: Handler) {
    this.handlers.unshift([route, handler])
  }

  publish(changes: Changes) {
    this.feed.publish(changes)
  }

  /** Includes replays, which do not reach the handler. Header names are in lower case. */
  listRequests(route: string): StubRequest[] {
    return this.requests.flatMap((request) => {
      const params = matchRoute(route, request)
      return params ? [{ ...request, params }] : []
    })
  }

  issueToken(account = this.me) {
    const token = `token-${++this.tokenCount}`
    this.userIdsByToken.set(token, account.user.id)
    return token
  }

  revokeTokens() {
    this.userIdsByToken.clear()
  }

  readonly fetch = (input: RequestInfo | URL, init?: RequestInit) =>
    new Promise<Response>((resolve, reject) => {
      const abort = () => reject(new Error("The request was aborted"))
      if (init?.signal?.aborted) return abort()
      init?.signal?.addEventListener("abort", abort)
      this.respond(new Request(input, { ...init, signal: null })).then(resolve, reject)
    })

  private listAccounts() {
    return [this.me, ...this.otherAccounts]
  }

  private findAccount({ headers }: StubRequest) {
    const userId = this.userIdsByToken.get(headers.authorization?.replace("Bearer ", "") ?? "")
    return this.listAccounts().find(({ user }) => user.id === userId)
  }

  private runHandler(request: StubRequest): unknown {
    for (const [route, handler] of this.handlers) {
      const params = matchRoute(route, request)
      if (params) return handler({ ...request, params })
    }
    return createProblem(404, "not_found", "This record no longer exists.")
  }

  private async respond(fetchRequest: Request): Promise<Response> {
    if (!this.isReachable) throw new TypeError("Network request failed")
    const request = await parseRequest(fetchRequest)
    this.requests.push(request)
    if (!PUBLIC_PATH_PATTERN.test(request.path) && !this.findAccount(request)) {
      return createProblem(401, "unauthenticated", "Sign in again.")
    }

    const key = request.headers["idempotency-key"]
    const result = (key && this.resultsByKey.get(key)) || (await this.runHandler(request)) || {}
    if (key && !(result instanceof Response)) this.resultsByKey.set(key, result)
    if (!this.isReachable || (key && this.lostResponseCount-- > 0))
      throw new TypeError("Connection lost")
    if (result instanceof Response) return result
    const headers = { "Content-Type": "application/json", ...(key && { "Idempotency-Key": key }) }
    return new Response(JSON.stringify(result), { headers })
  }
}

/** Replaces the global fetch until the current test ends. */
export function createStubServer() {
  const server = new StubServer()
  const originalFetch = globalThis.fetch
  globalThis.fetch = server.fetch
  addCleanup(() => (globalThis.fetch = originalFetch))
  return server
}
