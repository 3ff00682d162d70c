import type { Config } from "../config"
import { createDiskStorage } from "./disk-storage"
import type { FileStorage } from "./file-storage"

export async function createStorage(config: Config): Promise<FileStorage> {
  if (config.S3_BUCKET === undefined) return createDiskStorage(config.STORAGE_DIRECTORY)
  // The AWS SDK is slow to load, so a server that stores on disk never imports it.
  const { createS3Storage } = await import("./s3-storage")
  return createS3Storage(config)
}
