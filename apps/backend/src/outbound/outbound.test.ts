import type { RequestListener } from "node:http"

import { describe, expect, test, vi } from "vitest"

import { listenOnLoopback } from "../../dev/stand-ins/listen-on-loopback"
import { addCleanup } from "../../test/cleanups"
import { MAX_RESPONSE_BYTE_COUNT, postRequest } from "./post-request"
import { decryptSecret, encryptSecret } from "./secrets"

const DEFAULT_CONFIG = { OUTBOUND_ALLOWED_ADDRESSES: [] }
const LOOPBACK_CONFIG = { OUTBOUND_ALLOWED_ADDRESSES: ["127.0.0.1"] }
const REQUEST = { headers: {}, body: "{}" }

async function startStub(listener: RequestListener = (_request, response) => response.end("ok")) {
  const onRequest = vi.fn(listener)
  const server = await listenOnLoopback(onRequest, 0)
  addCleanup(server.close)
  return { ...server, onRequest }
}

describe("postRequest", () => {
  // Each origin is a spelling of the stub's own address.
  test.each([
    "http://127.0.0.1",
    "https://127.0.0.1",
    "http://localhost",
    "http://2130706433",
    "http://[::ffff:127.0.0.1]",
  ])("does not reach a loopback server at %s", async (origin) => {
    const stub = await startStub()

    const result = await postRequest(DEFAULT_CONFIG, {
      ...REQUEST,
      url: `${origin}:${new URL(stub.url).port}`,
    })

    expect(result).toEqual({
      outcome: "notSent",
      cause: expect.stringContaining("may not call it"),
    })
    expect(stub.onRequest).not.toHaveBeenCalled()
  })

  test("reaches an address that the operator allows", async () => {
    const { url } = await startStub()

    expect(await postRequest(LOOPBACK_CONFIG, { ...REQUEST, url })).toEqual({
      outcome: "answered",
      status: 200,
      body: "ok",
    })
  })

  test("follows no redirect", async () => {
    const target = await startStub()
    const { url } = await startStub((_request, response) =>
      response.writeHead(307, { Location: target.url }).end(),
    )

    expect(await postRequest(LOOPBACK_CONFIG, { ...REQUEST, url })).toMatchObject({ status: 307 })
    expect(target.onRequest).not.toHaveBeenCalled()
  })

  test("reports a timeout as unanswered", async () => {
    const { url } = await startStub(() => {})

    const result = await postRequest(LOOPBACK_CONFIG, { ...REQUEST, url, timeoutMs: 50 })

    expect(result).toEqual({ outcome: "unanswered", cause: "didn’t answer in time" })
  })

  test("stops reading a response past the size cap", async () => {
    const { url } = await startStub((_request, response) =>
      response.end("a".repeat(MAX_RESPONSE_BYTE_COUNT + 1)),
    )

    const result = await postRequest(LOOPBACK_CONFIG, { ...REQUEST, url })

    expect(result).toEqual({ outcome: "unanswered", cause: "sent an answer that was too large" })
  })

  test("reports a failed TLS handshake as not sent", async () => {
    const { url } = await startStub()

    const result = await postRequest(LOOPBACK_CONFIG, {
      ...REQUEST,
      url: url.replace("http:", "https:"),
    })

    expect(result.outcome).toBe("notSent")
  })
})

describe("stored secrets", () => {
  const config = { APP_SECRET: "first-app-secret" }
  const encryptedSecret = encryptSecret(config, "company-a", "töken")

  test("decrypts what it encrypted", () => {
    expect(decryptSecret(config, "company-a", encryptedSecret)).toBe("töken")
  })

  test("refuses another company's secret", () => {
    expect(() => decryptSecret(config, "company-b", encryptedSecret)).toThrow("can’t be read")
  })

  test("refuses after APP_SECRET changed", () => {
    expect(() =>
      decryptSecret({ APP_SECRET: "second-app-secret" }, "company-a", encryptedSecret),
    ).toThrow("can’t be read")
  })
})
