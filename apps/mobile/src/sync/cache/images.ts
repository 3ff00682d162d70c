import { readData, runWithTimeout } from "../../api/client"
import { UserFacingError } from "../../api/errors"
import type { AccountContext } from "../account"
import type { Connection } from "../connection"
import type { Operation } from "../outbox/operation"
import type { ReadonlyStore } from "../store"

export type ImageVariant = "thumbnail" | "display" | "original"

const FALLBACK_VARIANTS: ImageVariant[] = ["display", "original", "thumbnail"]
const DOWNLOAD_TIMEOUT_MS = 120_000

export type Images = {
  /** Resolves to a local URI: the queued file, cached bytes, or bytes downloaded now. */
  getUri: (attachmentId: string, variant: ImageVariant) => Promise<string>
  /** Copies an uploaded image to the cache, so that it stays visible offline. */
  cacheUpload: (operation: Operation) => Promise<void>
}

type Download = { status: number; contentType: string; bytes: Uint8Array<ArrayBuffer> }

/** Caches bytes by attachment id and variant. Signed URLs expire, so none is stored. */
export function createImages(
  { namespace, services, signal }: AccountContext,
  connection: Connection,
  operations: ReadonlyStore<readonly Operation[]>,
): Images {
  const { imageFileStore, outboxFileStore, serverUrl } = services
  const getPath = (id: string, variant: ImageVariant): string =>
    `${namespace}/images/${id}-${variant}`

  async function signAndDownload(id: string, variant: ImageVariant): Promise<Download> {
    const params = { path: { id }, query: { variant } }
    const { url } = await readData(connection.api.GET("/api/attachments/{id}/url", { params }))
    const download = async (requestSignal: AbortSignal): Promise<Download> => {
      const response = await fetch(serverUrl + url, { signal: requestSignal })
      const contentType = response.headers.get("Content-Type") ?? ""
      const bytes = new Uint8Array(await response.arrayBuffer())
      // On Android, expo/fetch resolves with the bytes it has when the connection drops mid-body.
      const contentLength = Number(response.headers.get("Content-Length"))
      if (bytes.length < contentLength) {
        throw new Error(`Download ended after ${bytes.length} of ${contentLength} bytes`)
      }
      return { status: response.status, contentType, bytes }
    }
    return runWithTimeout(download, [signal], DOWNLOAD_TIMEOUT_MS)
  }

  async function downloadToCache(id: string, variant: ImageVariant): Promise<void> {
    let download = await signAndDownload(id, variant)
    if (download.status === 403) download = await signAndDownload(id, variant)
    if (download.status !== 200 || !download.contentType.startsWith("image/")) {
      const cause = `Download has status ${download.status} and Content-Type "${download.contentType}"`
      throw new UserFacingError("The photo could not be loaded. Try again.", { cause })
    }
    await imageFileStore.write(getPath(id, variant), download.bytes)
  }

  async function findCachedUri(id: string, variants: ImageVariant[]): Promise<string | null> {
    for (const variant of variants) {
      const uri = await imageFileStore.getUri(getPath(id, variant))
      if (uri) return uri
    }
    return null
  }

  return {
    async getUri(id, variant) {
      const queuedFile = operations
        .get()
        .find(({ subjectId, file }) => file && subjectId === id)?.file
      const localUri =
        (queuedFile && (await outboxFileStore.getUri(queuedFile.path))) ??
        (await findCachedUri(id, [variant]))
      if (localUri) return localUri

      let downloadError: unknown
      try {
        await downloadToCache(id, variant)
      } catch (error) {
        downloadError = error
      }
      const uri = await findCachedUri(id, [variant, ...FALLBACK_VARIANTS])
      if (!uri) throw downloadError ?? new Error(`Cached file of attachment ${id} is missing`)
      return uri
    },

    async cacheUpload({ file, subjectId }) {
      if (!file?.mimeType.startsWith("image/")) return
      const uri = await outboxFileStore.getUri(file.path)
      if (uri) await imageFileStore.copyFrom(uri, getPath(subjectId, "original"))
    },
  }
}
