import { stat } from "node:fs/promises"
import { Readable } from "node:stream"

import { GetObjectCommand, S3Client } from "@aws-sdk/client-s3"
import { Disk } from "flydrive"
import { S3Driver } from "flydrive/drivers/s3"
import { z } from "zod"

import { type Config, parseConfig } from "../config"
import type { FileStorage } from "./file-storage"

const s3ConfigSchema = z.object({
  S3_BUCKET: z.string(),
  S3_ENDPOINT: z.string("must be set when S3_BUCKET is set"),
  S3_REGION: z.string(),
  S3_ACCESS_KEY_ID: z.string("must be set when S3_BUCKET is set"),
  S3_SECRET_ACCESS_KEY: z.string("must be set when S3_BUCKET is set"),
})

export function createS3Storage({
  S3_BUCKET,
  S3_ENDPOINT,
  S3_REGION,
  S3_ACCESS_KEY_ID,
  S3_SECRET_ACCESS_KEY,
}: Config): FileStorage {
  const s3Config = parseConfig(s3ConfigSchema, {
    S3_BUCKET,
    S3_ENDPOINT,
    S3_REGION,
    S3_ACCESS_KEY_ID,
    S3_SECRET_ACCESS_KEY,
  })
  const bucket = s3Config.S3_BUCKET
  const client = new S3Client({
    endpoint: s3Config.S3_ENDPOINT,
    region: s3Config.S3_REGION,
    credentials: {
      accessKeyId: s3Config.S3_ACCESS_KEY_ID,
      secretAccessKey: s3Config.S3_SECRET_ACCESS_KEY,
    },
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
