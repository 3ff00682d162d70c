import { stat } from "node:fs/promises"
import { Readable } from "node:stream"

import { GetObjectCommand, S3Client } from "@aws-sdk/client-s3"
import { Disk } from "flydrive"
import { S3Driver } from "flydrive/drivers/s3"

import type { FileStorage } from "./file-storage"

export type S3Settings = {
  endpoint: string
  region: string
  bucket: string
  accessKeyId: string
  secretAccessKey: string
}

export function createS3Storage({
  endpoint,
  region,
  bucket,
  accessKeyId,
  secretAccessKey,
}: S3Settings): FileStorage {
  const client = new S3Client({
    endpoint,
    region,
    credentials: { accessKeyId, secretAccessKey },
    forcePathStyle: true,
    // The default sends a stream in chunks with a trailing checksum, which many stores refuse.
    requestChecksumCalculation: "WHEN_REQUIRED",
  })
  const disk = new Disk(new S3Driver({ client, bucket, visibility: "private", supportsACL: false }))
  return {
    disk,
    write: async (key, content) => {
      if (typeof content !== "string") return disk.put(key, content)
      return disk.copyFromFs(content, key, { contentLength: (await stat(content)).size })
    },
    // flydrive's getStream takes no byte range.
    openStream: async (key, range) => {
      const { Body } = await client.send(
        new GetObjectCommand({
          Bucket: bucket,
          Key: key,
          Range: range && `bytes=${range.start}-${range.end}`,
        }),
      )
      if (!(Body instanceof Readable))
        throw new Error(`GetObject returned no stream for key ${key}`)
      return Body
    },
  }
}
