import { open } from "node:fs/promises"
import { join } from "node:path"

import { Disk } from "flydrive"
import { FSDriver } from "flydrive/drivers/fs"

import type { FileStorage } from "./file-storage"

/** A device deletes its copy when the upload is acknowledged, so the file must survive a crash. */
async function flushFile(path: string): Promise<void> {
  const handle = await open(path, "r+")
  try {
    await handle.sync()
  } finally {
    await handle.close()
  }
}

export function createDiskStorage(directory: string): FileStorage {
  const disk = new Disk(new FSDriver({ location: directory, visibility: "private" }))
  return {
    disk,
    write: async (key, content) => {
      await (typeof content === "string" ? disk.copyFromFs(content, key) : disk.put(key, content))
      await flushFile(join(directory, key))
    },
    // flydrive's getStream takes no byte range.
    openStream: async (key, range) => (await open(join(directory, key))).createReadStream(range),
  }
}
