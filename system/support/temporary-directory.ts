import { mkdtemp, rm } from "node:fs/promises"
import { tmpdir } from "node:os"
import path from "node:path"

import { onTestFinished } from "vitest"

/** A directory that is deleted after the current test. */
export async function createTemporaryDirectory() {
  const directory = await mkdtemp(path.join(tmpdir(), "wythe-system-"))
  onTestFinished(() => rm(directory, { recursive: true, force: true }))
  return directory
}
