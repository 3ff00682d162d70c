import { createServer } from "node:http"

import { createApp } from "./app"
import { configSchema, parseConfig } from "./config"
import { migrateDatabase } from "./db/migrate"
import { createDependencies } from "./dependencies"
import { runEntryPoint } from "./run-entry-point"
import { startServer, stopOnSignal } from "./server"

runEntryPoint(async () => {
  const config = parseConfig(configSchema, process.env)
  await migrateDatabase(config.DATABASE_URL)
  const dependencies = await createDependencies(config)
  const stopServer = await startServer(createServer(createApp(dependencies)), dependencies)
  dependencies.logger.info({ port: config.PORT, publicUrl: config.PUBLIC_URL }, "server listening")
  await stopOnSignal(stopServer)
})
