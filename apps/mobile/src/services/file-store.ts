import { Directory, File, Paths } from "expo-file-system"

import type { FileStore } from "./sync-types"

/** The system may purge the `cache` directory, and never the `document` directory. */
export function createFileStore(baseDirectory: "document" | "cache"): FileStore {
  function prepareFile(path: string): File {
    const file = new File(Paths[baseDirectory], path)
    file.parentDirectory.create({ intermediates: true, idempotent: true })
    return file
  }

  return {
    async copyFrom(sourceUri, path) {
      const file = prepareFile(path)
      await new File(sourceUri).copy(file, { overwrite: true })
      return { byteCount: file.size }
    },
    async write(path, bytes) {
      prepareFile(path).write(bytes)
    },
    async getUri(path) {
      const file = new File(Paths[baseDirectory], path)
      return file.exists ? file.uri : null
    },
    async removeDirectory(path) {
      const directory = new Directory(Paths[baseDirectory], path)
      if (directory.exists) directory.delete()
    },
  }
}
