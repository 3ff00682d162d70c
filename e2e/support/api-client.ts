import { randomUUID } from "node:crypto"

import type { TestFile } from "./files"
import { getServerEnvironment } from "./server-environment"

// oxlint-disable-next-line typescript/no-explicit-any -- a test asserts on the shape that it receives
type JsonObject = Record<string, any>

/** Calls a JSON API. Every method resolves to the parsed body, and throws on a status outside 2xx. */
export class ApiClient {
  constructor(
    private readonly baseUrl: string,
    private readonly token?: string,
  ) {}

  get<Body = JsonObject>(path: string): Promise<Body> {
    return this.send("GET", path)
  }

  post<Body = JsonObject>(path: string, body: object = {}): Promise<Body> {
    return this.send("POST", path, body)
  }

  put<Body = JsonObject>(path: string, body: object): Promise<Body> {
    return this.send("PUT", path, body)
  }

  patch<Body = JsonObject>(path: string, body: object): Promise<Body> {
    return this.send("PATCH", path, body)
  }

  delete<Body = JsonObject>(path: string): Promise<Body> {
    return this.send("DELETE", path)
  }

  /** Posts `fields`, then `file`, as multipart form data. */
  upload<Body = JsonObject>(
    path: string,
    fields: Record<string, string>,
    file: TestFile,
  ): Promise<Body> {
    const form = new FormData()
    for (const [name, value] of Object.entries(fields)) form.append(name, value)
    form.append("file", new Blob([new Uint8Array(file.buffer)], { type: file.mimeType }), file.name)
    return this.send("POST", path, form)
  }

  /** Fetches a signed, root-relative URL. */
  async download(signedUrl: string): Promise<Buffer> {
    const response = await fetch(new URL(signedUrl, this.baseUrl))
    if (!response.ok) throw new Error(`GET ${signedUrl} answered ${response.status}`)
    return Buffer.from(await response.arrayBuffer())
  }

  private async send<Body>(method: string, path: string, body?: object): Promise<Body> {
    const isJson = body !== undefined && !(body instanceof FormData)
    const headers = new Headers()
    if (this.token) headers.set("Authorization", `Bearer ${this.token}`)
    if (method !== "GET") headers.set("Idempotency-Key", randomUUID())
    if (isJson) headers.set("Content-Type", "application/json")

    const response = await fetch(this.baseUrl + path, {
      method,
      headers,
      body: isJson ? JSON.stringify(body) : body,
    })
    if (!response.ok) {
      throw new Error(`${method} ${path} answered ${response.status}: ${await response.text()}`)
    }
    return response.json()
  }
}

/** Paths are relative to `/api`. */
export function createApiClient(token?: string): ApiClient {
  return new ApiClient(`${getServerEnvironment().appUrl}/api`, token)
}

export function createDevConsoleClient(): ApiClient {
  return new ApiClient(getServerEnvironment().consoleUrl)
}
