import createClient from "openapi-fetch"

import type { HttpResponse, Uploader, UploadRequest } from "../services/sync-types"
import { createNetworkError, createTimeoutError } from "./errors"
import type { paths } from "./generated-schema"
import { assertSuccess } from "./response"
import type { ApiClient } from "./types"

const REQUEST_TIMEOUT_MS = 15_000
const UPLOAD_IDLE_TIMEOUT_MS = 60_000

export type ClientOptions = {
  serverUrl: string
  headers?: Record<string, string>
  timeoutMs?: number
  /** Aborts every request of the client. */
  signal?: AbortSignal
  /** Called after each request that was not aborted, with null for a success. */
  onSettled?: (error: unknown) => void
}

export type FileUpload = Pick<UploadRequest, "fields" | "file"> & {
  path: string
  onProgress?: UploadRequest["onProgress"]
}

type RequestTask<Result> = (signal: AbortSignal, restartTimeout: () => void) => Promise<Result>

/** Runs `task`, and converts its failure to an ApiError unless one of `signals` aborted it. */
export async function runWithTimeout<Result>(
  task: RequestTask<Result>,
  signals: (AbortSignal | undefined)[],
  timeoutMs: number = REQUEST_TIMEOUT_MS,
): Promise<Result> {
  const controller = new AbortController()
  const abort = (): void => controller.abort()
  const isAborted = (): boolean => signals.some((signal) => signal?.aborted)
  let timer: ReturnType<typeof setTimeout> | undefined
  function restartTimeout(): void {
    clearTimeout(timer)
    timer = setTimeout(abort, timeoutMs)
  }

  for (const signal of signals) signal?.addEventListener("abort", abort)
  restartTimeout()
  try {
    if (isAborted()) throw new Error("Request was aborted before it started")
    const result = await task(controller.signal, restartTimeout)
    if (isAborted()) throw new Error("Response arrived after the request was aborted")
    return result
  } catch (error) {
    if (isAborted()) throw error
    throw controller.signal.aborted ? createTimeoutError() : createNetworkError(error)
  } finally {
    clearTimeout(timer)
    for (const signal of signals) signal?.removeEventListener("abort", abort)
  }
}

async function sendRequest(
  options: ClientOptions,
  task: RequestTask<HttpResponse>,
  requestSignal?: AbortSignal,
): Promise<HttpResponse> {
  const signals = [options.signal, requestSignal]
  try {
    const response = await runWithTimeout(task, signals, options.timeoutMs)
    assertSuccess(response, options.headers?.["Idempotency-Key"])
    options.onSettled?.(null)
    return response
  } catch (error) {
    if (!signals.some((signal) => signal?.aborted)) options.onSettled?.(error)
    throw error
  }
}

/** Returns a client for the JSON routes, whose calls throw an ApiError on any failure. */
export function createApiClient(options: ClientOptions): ApiClient {
  return createClient<paths>({
    baseUrl: options.serverUrl,
    headers: options.headers,
    async fetch(request) {
      // The body is read here so that the timeout also covers a response that stalls halfway.
      const fetchResponse: RequestTask<HttpResponse> = async (signal) => {
        const response = await fetch(request, { signal })
        const body = await response.text()
        // On Android, expo/fetch resolves with the text it has when the connection drops mid-body.
        if (response.ok) JSON.parse(body)
        return { status: response.status, headers: response.headers, body }
      }
      const { status, body } = await sendRequest(options, fetchResponse, request.signal)
      return new Response(body, { status })
    },
  })
}

/** Posts a multipart form and returns the JSON response. It times out only when progress stops. */
export async function uploadFile(
  uploader: Uploader,
  options: ClientOptions,
  { path, fields, file, onProgress }: FileUpload,
): Promise<unknown> {
  const response = await sendRequest(
    { ...options, timeoutMs: UPLOAD_IDLE_TIMEOUT_MS },
    (signal, restartTimeout) =>
      uploader.upload({
        url: options.serverUrl + path,
        headers: options.headers ?? {},
        fields,
        file,
        signal,
        onProgress(sentRatio) {
          restartTimeout()
          onProgress?.(sentRatio)
        },
      }),
  )
  return JSON.parse(response.body)
}

/** Returns the response body of a call made with an ApiClient. */
export async function readData<Data>(call: Promise<{ data?: Data }>): Promise<Data> {
  const { data } = await call
  if (data === undefined) throw createNetworkError("Response has no body")
  return data
}
