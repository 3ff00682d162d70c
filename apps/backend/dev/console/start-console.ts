import { once } from "node:events"

import express from "express"

import type { Dependencies } from "../../src/dependencies"
import { createErrorHandler } from "../../src/http/error-handler"
import { resolveResourcePath } from "../../src/resource-path"
import { createCompanyRouter } from "./company-router"
import type { StandIn } from "./stand-in"
import { createStandInRouter } from "./stand-in-router"

/** Starts the stand-in console on loopback and returns its URL. */
export async function startConsole(
  dependencies: Dependencies,
  standIns: StandIn[],
  port: number,
): Promise<string> {
  const app = express().use(express.json(), createCompanyRouter(dependencies))
  app.use("/assets", express.static(resolveResourcePath("dev/console/assets")))
  app.use("/fonts", express.static(resolveResourcePath("node_modules/@expo-google-fonts/inter")))
  app.get("/", (_request, response) => response.redirect(`/${standIns[0]?.name}`))
  for (const standIn of standIns) {
    app.use(`/${standIn.name}`, createStandInRouter(standIn, standIns, dependencies))
  }
  app.use(createErrorHandler(dependencies.logger))
  await once(app.listen(port, "127.0.0.1"), "listening")
  return `http://127.0.0.1:${port}`
}
