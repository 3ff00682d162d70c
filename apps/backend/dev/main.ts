import { createServer } from "node:http"

import cors from "cors"
import express, { type Express } from "express"

import { createApp } from "../src/app"
import { configSchema, parseConfig } from "../src/config"
import { migrateDatabase } from "../src/db/migrate"
import { createDependencies, type Dependencies } from "../src/dependencies"
import { createErrorHandler } from "../src/http/error-handler"
import { runEntryPoint } from "../src/run-entry-point"
import { startServer, stopOnSignal } from "../src/server"
import type { StandIn } from "./console/stand-in"
import { startConsole } from "./console/start-console"
import { createDatabaseIfMissing, dropDatabase } from "./databases"
import { createDevEnvironment, findLanAddress } from "./environment"
import { getDevPorts } from "./ports"
import { DEV_PASSWORD } from "./seed/logins"
import { DEV_LOGINS, seedDevCompanies } from "./seed/seed-dev-companies"
import { startStandIns } from "./stand-ins"

function createDevApp(dependencies: Dependencies, standIns: StandIn[]): Express {
  // Expo serves the web workspace from another origin. The API takes no cookies, so any origin is safe.
  const app = express().use(
    cors({ exposedHeaders: ["Idempotency-Key", "Content-Disposition"], maxAge: 600 }),
  )
  for (const { name, createAppRouter } of standIns) {
    if (createAppRouter) app.use(`/dev/${name}`, express.json(), createAppRouter(dependencies))
  }
  return app.use(createApp(dependencies), createErrorHandler(dependencies.logger))
}

runEntryPoint(async () => {
  const { PORT } = parseConfig(configSchema.pick({ PORT: true }), process.env)
  const standIns = await startStandIns(PORT)
  const environment = createDevEnvironment(PORT)
  for (const standIn of standIns) Object.assign(environment, standIn.environment)
  const config = parseConfig(configSchema, { ...environment, ...process.env })

  if (process.env.RESET_DATABASE === "true") await dropDatabase(config.DATABASE_URL)
  await createDatabaseIfMissing(config.DATABASE_URL)
  await migrateDatabase(config.DATABASE_URL)

  const dependencies = await createDependencies(config)
  for (const standIn of standIns) {
    Object.assign(dependencies, standIn.overrideDependencies?.({ ...dependencies }))
  }
  await seedDevCompanies(dependencies)
  const consoleUrl = await startConsole(dependencies, standIns, getDevPorts(PORT).console)
  const stopServer = await startServer(
    createServer(createDevApp(dependencies, standIns)),
    dependencies,
  )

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
