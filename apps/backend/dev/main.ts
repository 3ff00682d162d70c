import { createServer } from "node:http"

import cors from "cors"
import express from "express"

import { createApp } from "../src/app"
import { configSchema, parseConfig } from "../src/config"
import { migrateDatabase } from "../src/db/migrate"
import { createDependencies } from "../src/dependencies"
import { runEntryPoint } from "../src/run-entry-point"
import { startServer, stopOnSignal } from "../src/server"
import { startConsole } from "./console/start-console"
import { createDatabaseIfMissing, dropDatabase } from "./databases"
import { createDevEnvironment, findLanAddress } from "./environment"
import { DEV_PASSWORD } from "./seed/logins"
import { DEV_LOGINS, seedDevCompanies } from "./seed/seed-dev-companies"

runEntryPoint(async () => {
  const { PORT } = parseConfig(configSchema.pick({ PORT: true }), process.env)
  const config = parseConfig(configSchema, { ...createDevEnvironment(PORT), ...process.env })
  if (process.env.RESET_DATABASE === "true") await dropDatabase(config.DATABASE_URL)
  await createDatabaseIfMissing(config.DATABASE_URL)
  await migrateDatabase(config.DATABASE_URL)

  const dependencies = await createDependencies(config)
  await seedDevCompanies(dependencies)
  const consoleUrl = await startConsole(dependencies, PORT + 1)

  // Expo serves the web workspace from another origin. The API takes no cookies, so any origin is safe.
  const devApp = express().use(
    cors({ exposedHeaders: ["Idempotency-Key", "Content-Disposition"], maxAge: 600 }),
    createApp(dependencies),
  )
  const stopServer = await startServer(createServer(devApp), dependencies)

  const lanAddress = findLanAddress()
  console.log(
    `API      http://localhost:${PORT}/api${lanAddress ? ` (from a phone: http://${lanAddress}:${PORT}/api)` : ""}`,
  )
  console.log(`Console  ${consoleUrl}`)
  console.log(`Logins   password ${DEV_PASSWORD}`)
  for (const { email, description } of DEV_LOGINS)
    console.log(`         ${email.padEnd(28)}${description}`)
  await stopOnSignal(stopServer)
})
