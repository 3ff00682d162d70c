import { once } from "node:events"

import express from "express"

import type { Dependencies } from "../../src/dependencies"
import { createCompanyRouter } from "./company-router"

/** Starts the stand-in console on loopback and returns its URL. */
export async function startConsole(dependencies: Dependencies, port: number): Promise<string> {
  const app = express().use(express.json(), express.urlencoded(), createCompanyRouter(dependencies))
  await once(app.listen(port, "127.0.0.1"), "listening")
  return `http://127.0.0.1:${port}`
}
