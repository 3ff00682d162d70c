import { type ClientOptions, createApiClient, type FileUpload, uploadFile } from "../api/client"
import { ApiError, isConnectionError } from "../api/errors"
import type { ApiClient } from "../api/types"
import type { AccountContext } from "./account"
import { createStore, type Store } from "./store"

type RequestOptions = Pick<ClientOptions, "headers" | "timeoutMs">

export type Connection = {
  api: ApiClient
  /** False from a lost network or an unanswered request until the server answers again. */
  isOnline: Store<boolean>
  createClient: (options: RequestOptions) => ApiClient
  uploadFile: (upload: FileUpload, options?: RequestOptions) => Promise<unknown>
}

export function createConnection(
  { services, signal }: AccountContext,
  token: string,
  onProblem: (error: ApiError) => void,
): Connection {
  const isOnline = createStore(true)

  function buildClientOptions({ headers, timeoutMs }: RequestOptions): ClientOptions {
    return {
      serverUrl: services.serverUrl,
      headers: { ...headers, Authorization: `Bearer ${token}` },
      timeoutMs,
      signal,
      onSettled(error) {
        isOnline.set(!isConnectionError(error))
        if (error instanceof ApiError && error.kind === "problem") onProblem(error)
      },
    }
  }

  return {
    api: createApiClient(buildClientOptions({})),
    isOnline,
    createClient: (options) => createApiClient(buildClientOptions(options)),
    uploadFile: (upload, options = {}) =>
      uploadFile(services.uploader, buildClientOptions(options), upload),
  }
}
