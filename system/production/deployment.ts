import { onTestFinished } from "vitest"

import {
  createServerProcess,
  type Installation,
  SOURCE_INSTALLATION,
} from "../support/server-process"
import { createTemporaryDirectory } from "../support/temporary-directory"
import { createTestDatabase } from "../support/test-database"

/** A database and a storage directory that last for the current test. */
export async function createDataStores() {
  const database = await createTestDatabase()
  onTestFinished(async () => {
    await database.drop()
  })
  const storageDirectory = await createTemporaryDirectory()
  return {
    database,
    storageDirectory,
    settings: { DATABASE_URL: database.url, STORAGE_DIRECTORY: storageDirectory },
  }
}

/** A server that runs until the end of the current test. */
export async function startInstance(
  settings: Record<string, string>,
  installation: Installation = SOURCE_INSTALLATION,
) {
  const server = await createServerProcess(installation, settings)
  onTestFinished(async () => {
    await server.stop()
  })
  await server.start()
  return server
}
