import { spawn } from "node:child_process"
import { randomBytes } from "node:crypto"
import { once } from "node:events"

import { onTestFinished } from "vitest"

import { findFreePort, stopProcess } from "../support/server-process"
import { createTemporaryDirectory } from "../support/temporary-directory"
import { waitUntil } from "../support/wait-until"

const BUCKET = "wythe"
const SERVICE_NAMES = ["master", "volume", "filer", "s3"]

/** Runs SeaweedFS (`weed` on PATH) on loopback for the current test, and returns its S3 settings. */
export async function startObjectStore() {
  const directory = await createTemporaryDirectory()
  const ports: Record<string, number> = {}
  for (const name of SERVICE_NAMES) {
    ports[`${name}.port`] = await findFreePort()
    ports[`${name}.port.grpc`] = await findFreePort()
  }
  const credentials = {
    AWS_ACCESS_KEY_ID: "wythe",
    AWS_SECRET_ACCESS_KEY: randomBytes(16).toString("hex"),
  }
  const portArguments = Object.entries(ports).map(([name, port]) => `-${name}=${port}`)
  const store = spawn(
    "weed",
    [
      "server",
      "-s3",
      "-ip=127.0.0.1",
      `-dir=${directory}`,
      "-master.volumeSizeLimitMB=64",
      // Each collection takes several volumes at once, and the default allows only 8.
      "-volume.max=64",
      "-s3.port.iceberg=0",
      ...portArguments,
    ],
    {
      cwd: directory,
      env: { PATH: process.env.PATH, ...credentials },
      stdio: "ignore",
    },
  )
  await once(store, "spawn")
  onTestFinished(async () => {
    await stopProcess(store, "SIGKILL")
  })

  // A bucket is a directory of the filer. Storing a file in it proves that a volume is ready.
  await waitUntil(async () => {
    const response = await fetch(
      `http://127.0.0.1:${ports["filer.port"]}/buckets/${BUCKET}/ready`,
      { method: "PUT", body: randomBytes(4096) },
    )
    if (!response.ok) throw new Error(`the filer answered ${response.status}`)
    await fetch(`http://127.0.0.1:${ports["s3.port"]}`)
  })
  return {
    S3_BUCKET: BUCKET,
    S3_ENDPOINT: `http://127.0.0.1:${ports["s3.port"]}`,
    S3_ACCESS_KEY_ID: credentials.AWS_ACCESS_KEY_ID,
    S3_SECRET_ACCESS_KEY: credentials.AWS_SECRET_ACCESS_KEY,
  }
}
