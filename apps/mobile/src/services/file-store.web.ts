import { createPrefixRange, ENTRIES, openEntryDatabase } from "./indexed-db"
import type { FileStore } from "./sync-types"

export function createFileStore(baseDirectory: "document" | "cache"): FileStore {
  const database = openEntryDatabase<Blob>(`wythe-${baseDirectory}-files`)
  const objectUrlsByPath = new Map<string, string>()

  async function writeFile(path: string, bytes: BlobPart): Promise<{ byteCount: number }> {
    const blob = new Blob([bytes])
    await (await database).put(ENTRIES, blob, path)
    return { byteCount: blob.size }
  }

  return {
    async copyFrom(sourceUri, path) {
      // A picked File only refers to the file on disk, so its bytes are read before they are stored.
      const response = await fetch(sourceUri)
      return writeFile(path, await response.arrayBuffer())
    },
    async write(path, bytes) {
      await writeFile(path, bytes)
    },
    async getUri(path) {
      const blob = await (await database).get(ENTRIES, path)
      if (!blob) return null
      const objectUrl = objectUrlsByPath.get(path) ?? URL.createObjectURL(blob)
      objectUrlsByPath.set(path, objectUrl)
      return objectUrl
    },
    async removeDirectory(directoryPath) {
      await (await database).delete(ENTRIES, createPrefixRange(`${directoryPath}/`))
      for (const [path, objectUrl] of objectUrlsByPath) {
        if (!path.startsWith(`${directoryPath}/`)) continue
        URL.revokeObjectURL(objectUrl)
        objectUrlsByPath.delete(path)
      }
    },
  }
}
